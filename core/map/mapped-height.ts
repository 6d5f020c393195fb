import type { Tags } from "./tags";

const PLAUSIBLE_M = { min: -450, max: 8850 };
const METRES_PER_FOOT = 0.3048;
// As in 2'599, 2 599, 2.599 and 2,599: nobody maps a height of two metres to the millimetre.
const THOUSANDS_MARK = /^(\d)[\s'’.,](?=\d{3}(\D|$))/;
const HEIGHT = /^(-?\d+(?:[.,]\d+)?)\s*(ft|feet)?/;

/** The `ele` tag in whole metres, or null where it is missing or junk. */
export function readMappedHeight({ ele = "" }: Tags): number | null {
  const [, number, feet] = HEIGHT.exec(ele.trim().replace(THOUSANDS_MARK, "$1")) ?? [];
  const metres = Number(number?.replace(",", ".")) * (feet ? METRES_PER_FOOT : 1);
  return metres >= PLAUSIBLE_M.min && metres <= PLAUSIBLE_M.max ? Math.round(metres) : null;
}
