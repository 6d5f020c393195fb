import type { RoutePlan } from "@gratweg/core/contract/planning";

const MAX_POINT_BYTES = '{"lat":-89.1234567,"lon":-179.1234567,"ele":-1234.5},'.length;
const [MINUS, DOT, ZERO] = [0x2d, 0x2e, 0x30];

/** Four characters as one number, so that they are written at once. */
const wordOf = (text: string): number => Buffer.from(text).readInt32LE();
const FOUR_DIGITS = Int32Array.from({ length: 10_000 }, (_, value) => wordOf(String(value).padStart(4, "0")));
const [LAT, LON, ELE] = [wordOf('"lat'), wordOf('"lon'), wordOf('"ele')];
const [QUOTE, COLON, COMMA, OPEN, CLOSE] = [0x22, 0x3a, 0x2c, 0x7b, 0x7d];

/**
 * The JSON of a plan from the graph, whose points are whole steps of 1e-7 degrees and 0.1 m. `JSON.stringify` searches
 * for the shortest digits of each number, which takes several times as long as all of the routing.
 */
export function writePlanJson({ geometry, ...rest }: RoutePlan): Uint8Array {
  const head = JSON.stringify({ ...rest, geometry: [] }).slice(0, -"]}".length);
  const bytes = Buffer.allocUnsafe(Buffer.byteLength(head) + (geometry.length + 1) * MAX_POINT_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let end = bytes.write(head);
  for (let index = 0; index < geometry.length; index++) {
    const { lat, lon, ele } = geometry[index]!;
    if (index > 0) bytes[end++] = COMMA;
    end = writeDegrees(view, writeKey(view, end, OPEN, LAT), Math.round(lat * 1e7) | 0);
    end = writeDegrees(view, writeKey(view, end, COMMA, LON), Math.round(lon * 1e7) | 0);
    end = writeHeight(view, writeKey(view, end, COMMA, ELE), Math.round(ele * 10) | 0);
    bytes[end++] = CLOSE;
  }
  return bytes.subarray(0, end + bytes.write("]}", end));
}

// Each of these returns where it has ended.

function writeKey(view: DataView, start: number, before: number, key: number): number {
  view.setUint8(start, before);
  view.setInt32(start + 1, key, true);
  view.setUint16(start + 5, QUOTE | (COLON << 8), true);
  return start + 7;
}

function writeDegrees(view: DataView, start: number, units: number): number {
  const dot = writeWholePart(view, start, units, 10_000_000);
  const decimals = Math.abs(units) % 10_000_000;
  view.setInt32(dot, FOUR_DIGITS[(decimals / 10_000) | 0]! - ZERO + DOT, true);
  view.setInt32(dot + 4, FOUR_DIGITS[decimals % 10_000]!, true);
  let last = dot + 7;
  while (view.getUint8(last) === ZERO) last--;
  return last === dot ? dot : last + 1;
}

function writeHeight(view: DataView, start: number, units: number): number {
  const dot = writeWholePart(view, start, units, 10);
  const decimal = Math.abs(units) % 10;
  view.setUint16(dot, DOT | ((ZERO + decimal) << 8), true);
  return decimal === 0 ? dot : dot + 2;
}

function writeWholePart(view: DataView, start: number, units: number, unitsInOne: number): number {
  if (units < 0) view.setUint8(start++, MINUS);
  const whole = (Math.abs(units) / unitsInOne) | 0;
  const digits = whole < 10 ? 1 : whole < 100 ? 2 : whole < 1000 ? 3 : 4;
  view.setInt32(start, FOUR_DIGITS[whole]! >> (8 * (4 - digits)), true);
  return start + digits;
}
