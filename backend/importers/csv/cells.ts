import { foldName } from "@gratweg/core/places/search/fold";

/** Reads a trimmed cell that is not empty. `column` holds all of its column, which can settle an ambiguous spelling. */
export type CellReader<Value> = (text: string, column: readonly string[]) => Value;

/** Its message follows the quoted value: `"1.234" could be …`. */
export class BadCell extends Error {}

export const textCell: CellReader<string> = (text) => text;

/** With a decimal point or comma, and no thousands separator. */
export function decimalCell(min: number, max: number): CellReader<number> {
  return (text) => {
    const plain = text.replace("−", "-").replace(",", ".").replace(/ ?°$/, "");
    if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain)) throw new BadCell("is not a number.");
    return inRange(Number(plain), min, max);
  };
}

export const latCell = decimalCell(-90, 90);
export const lonCell = decimalCell(-180, 180);

export function wholeNumberCell(min: number, max: number): CellReader<number> {
  return (text, column) => {
    const isGrouped = /^[1-9]\d{0,2}([.,'’ ]\d{3})+$/.test(text);
    if (isGrouped && /^\d+[.,]000$/.test(text)) {
      throw new BadCell(`could be ${parseInt(text)} or ${parseInt(text)}000. Write it without a separator.`);
    }
    const value = decimalCell(min, max)(isGrouped ? text.replace(/\D/g, "") : text, column);
    if (!Number.isInteger(value)) throw new BadCell("is not a whole number.");
    return value;
  };
}

function inRange(value: number, min: number, max: number): number {
  if (value < min || value > max) throw new BadCell(`is not between ${min} and ${max}.`);
  return value;
}

/** Takes each value and its other spellings, in any letter case. */
export function choiceCell<Value extends string>(spellings: Record<Value, string[]>): CellReader<Value> {
  const values = Object.keys(spellings) as Value[];
  const bySpelling = new Map(
    values.flatMap((value) => [value, ...spellings[value]].map((spelling) => [foldName(spelling), value] as const)),
  );
  return (text) => {
    const value = bySpelling.get(foldName(text));
    if (!value) throw new BadCell(`is not one of: ${values.join(", ")}.`);
    return value;
  };
}
