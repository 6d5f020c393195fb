import fc from "fast-check";

/** Seeded, damaged copies of a file: a few bytes changed within its first `reach`, and every fourth cut short. */
export function mutationsOf(file: Uint8Array, count: number, reach = file.length) {
  const change = fc.tuple(fc.nat(reach - 1), fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0x80, 0xff)));
  const damage = fc.tuple(fc.array(change, { minLength: 1, maxLength: 3 }), fc.nat(file.length - 1));
  return fc.sample(fc.noBias(damage), { numRuns: count, seed: 1 }).map(([changes, length], index) => {
    const copy = Buffer.from(file);
    if (index % 4 === 0) return copy.subarray(0, length);
    for (const [offset, byte] of changes) copy[offset] = byte;
    return copy;
  });
}

const ODD_NUMBERS = ["0", "-1", "1", "31", "99", "360", "9999", "65536", "4294967296", "1e21", "1e999", "1e-9", ""];
const ODD_TEXTS = ["\0", "\n", '"', ",", ";", "<", "&#0;", "\\u0000", "\\ud800", "null", "__proto__", "constructor"];

/** Seeded copies of a text file that mostly stay well-formed: a number or word replaced, or a line lost or repeated. */
export function editsOf(file: Uint8Array, count: number) {
  const replacing = (pattern: RegExp, replacements: string[]) =>
    fc.tuple(fc.constant(pattern), fc.nat(), fc.constantFrom(...replacements));
  const edit = fc.oneof(
    { arbitrary: replacing(/\d+(\.\d+)?/g, ODD_NUMBERS), weight: 3 },
    replacing(/[a-z_]+/gi, [...ODD_TEXTS, ...ODD_NUMBERS]),
    replacing(/.+\n?/g, ["", "$&$&"]),
  );
  const samples = fc.sample(fc.noBias(fc.array(edit, { minLength: 1, maxLength: 2 })), { numRuns: count, seed: 1 });
  return samples.map((edits) => {
    let text = Buffer.from(file).toString("latin1");
    for (const [pattern, choice, replacement] of edits) {
      const matches = [...text.matchAll(pattern)];
      const { 0: found = "", index = 0 } = matches[choice % matches.length] ?? {};
      text = text.slice(0, index) + found.replace(found, replacement) + text.slice(index + found.length);
    }
    return Buffer.from(text, "latin1");
  });
}
