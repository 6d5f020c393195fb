/** Many strings as two typed arrays, the form in which a pack holds them. */
export interface TextColumn {
  /** UTF-16 code units. Each string ends with a 0. */
  units: Uint16Array;
  /** Where each string starts, and then the length of `units`. */
  starts: Uint32Array;
}

export function packTexts(texts: readonly string[]): TextColumn {
  const starts = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => (starts[index + 1] = starts[index]! + text.length + 1));
  const units = new Uint16Array(starts[texts.length]!);
  texts.forEach((text, index) => {
    for (let offset = 0; offset < text.length; offset++) units[starts[index]! + offset] = text.charCodeAt(offset);
  });
  return { units, starts };
}

export function textAt({ units, starts }: TextColumn, index: number): string {
  // Spreading a typed array would step through its iterator, at several times the cost.
  return Reflect.apply(String.fromCharCode, null, units.subarray(starts[index], starts[index + 1]! - 1)) as string;
}
