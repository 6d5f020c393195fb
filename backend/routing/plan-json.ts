import type { RoutePlan } from "@gratweg/core/contract/planning";

const MAX_POINT_BYTES = '{"lat":-89.1234567,"lon":-179.1234567,"ele":-1234.5},'.length;
const [MINUS, DOT, ZERO] = [0x2d, 0x2e, 0x30];

/**
 * The JSON of a plan from the graph, whose points are whole steps of 1e-7 degrees and 0.1 m. `JSON.stringify` searches
 * for the shortest digits of each number, which takes several times as long as all of the routing.
 */
export function writePlanJson({ geometry, ...rest }: RoutePlan): Uint8Array {
  const head = JSON.stringify({ ...rest, geometry: [] }).slice(0, -"]}".length);
  const bytes = Buffer.allocUnsafe(Buffer.byteLength(head) + (geometry.length + 1) * MAX_POINT_BYTES);
  let end = bytes.write(head);
  for (let index = 0; index < geometry.length; index++) {
    const { lat, lon, ele } = geometry[index]!;
    end = writeDecimal(bytes, writeAscii(bytes, end, index > 0 ? '},{"lat":' : '{"lat":'), Math.round(lat * 1e7), 7);
    end = writeDecimal(bytes, writeAscii(bytes, end, ',"lon":'), Math.round(lon * 1e7), 7);
    end = writeDecimal(bytes, writeAscii(bytes, end, ',"ele":'), Math.round(ele * 10), 1);
  }
  return bytes.subarray(0, writeAscii(bytes, end, "}]}"));
}

function writeAscii(bytes: Uint8Array, start: number, text: string): number {
  for (let index = 0; index < text.length; index++) bytes[start + index] = text.charCodeAt(index);
  return start + text.length;
}

/** Writes `units` ÷ 10 ** `decimals` without trailing zeros, and returns where it ends. */
function writeDecimal(bytes: Uint8Array, start: number, units: number, decimals: number): number {
  if (units < 0) bytes[start++] = MINUS;
  let rest = Math.abs(units) | 0;
  let digits = 1;
  for (let bound = 10; rest >= bound; bound *= 10) digits++;
  const dot = start + Math.max(1, digits - decimals);
  for (let at = dot + decimals; at >= start; at--) {
    if (at === dot) continue;
    bytes[at] = ZERO + (rest % 10);
    rest = (rest / 10) | 0;
  }
  bytes[dot] = DOT;
  let last = dot + decimals;
  while (bytes[last] === ZERO) last--;
  return last === dot ? dot : last + 1;
}
