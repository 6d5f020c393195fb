const MAX_STEM_CHARACTERS = 50;

/** A user's title as a file name that is harmless in every system, header and shell: its words, joined by hyphens. */
export function fileNameFor(title: string, extension: string): string {
  const words = title.normalize("NFC").match(/[\p{L}\p{N}]+/gu) ?? ["Gratweg"];
  return `${Array.from(words.join("-")).slice(0, MAX_STEM_CHARACTERS).join("")}.${extension}`;
}
