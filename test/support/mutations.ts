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
