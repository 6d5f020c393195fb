const SPELLED_OUT: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l" };
const MARKS = /[\u0300-\u036f]/g;
// All but digits and letters, of any script.
const SEPARATORS = /[^0-9a-z\u00df-\u1fff\u3040-\ud7ff]+/;

/** The words of a name, spelled so that Hütte, Huette and HUTTE are the same. */
export function foldWords(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(/[ßæœøđł]/g, (letter) => SPELLED_OUT[letter]!)
    .replace(/([aou])e+/g, "$1")
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Without spaces, since nobody knows whether it is Pfälzerhütte, Pfälzer Hütte or Pfälzer-Hütte. */
export function foldName(text: string): string {
  return foldWords(text).join("");
}
