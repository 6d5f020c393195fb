import type { Stretch } from "@gratweg/core/contract/planning";

export interface Share<Key> {
  key: Key;
  lengthM: number;
}

/** The length of each kind that occurs, in the order of `keys`. */
export function sharesOf<Part extends Pick<Stretch, "lengthM">, Key>(
  parts: readonly Part[],
  keys: readonly Key[],
  keyOf: (part: Part) => Key,
): Share<Key>[] {
  const lengths = new Map<Key, number>();
  for (const part of parts) lengths.set(keyOf(part), (lengths.get(keyOf(part)) ?? 0) + part.lengthM);
  return keys.filter((key) => lengths.has(key)).map((key) => ({ key, lengthM: lengths.get(key)! }));
}
