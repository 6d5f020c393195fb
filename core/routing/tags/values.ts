/** The parts of a tag that may hold a list, such as "agricultural;forestry". */
export function valuesOf(tag: string | undefined): string[] {
  if (!tag) return [];
  return tag
    .toLowerCase()
    .split(/[;,]/)
    .map((value) => value.trim());
}

/** For tags such as `tunnel`, where every value but "no" names a kind of the thing. */
export function isSet(tag: string | undefined): boolean {
  return tag !== undefined && tag !== "no";
}
