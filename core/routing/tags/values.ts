/** The parts of a tag that may hold a list, such as "agricultural;forestry". */
export function valuesOf(tag: string | undefined): string[] {
  if (!tag) return [];
  return tag
    .toLowerCase()
    .split(/[;,/]/)
    .map((value) => value.trim());
}

/** For tags such as `tunnel`, where every value but "no" names a kind of the thing. */
export function isSet(tag: string | undefined): boolean {
  return tag !== undefined && tag !== "no";
}

/** Turns a table of meanings, each with its tag values set apart by spaces, into a look-up by value. */
export function byValue<Meaning extends string>(
  table: Partial<Record<Meaning, string>>,
): ReadonlyMap<string | undefined, Meaning> {
  const entries = Object.entries(table) as [Meaning, string][];
  return new Map(entries.flatMap(([meaning, values]) => values.split(/\s+/).map((value) => [value, meaning] as const)));
}

/** The worst meaning among a tag's values, by an order that starts with the best. */
export function worstOf<Meaning>(
  order: readonly Meaning[],
  meanings: readonly (Meaning | undefined)[],
): Meaning | undefined {
  return order[Math.max(-1, ...meanings.map((meaning) => order.indexOf(meaning as Meaning)))];
}
