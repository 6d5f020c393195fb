/** Any text as one line of at most this length. */
export function oneLine(text: string, maxLength: number): string {
  const words = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  // Cutting can leave half of an emoji.
  return words.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, "");
}
