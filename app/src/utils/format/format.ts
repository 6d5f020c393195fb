import type { Language, Units } from "@gratweg/core/contract/account";
import { quantityFormat, type QuantityFormat } from "./quantities";
import { timeFormat, type TimeFormat } from "./times";

export type Format = QuantityFormat & TimeFormat & { inZone(timeZone?: string): TimeFormat };

export function createFormat(language: Language, units: Units): Format {
  return {
    ...quantityFormat(language, units),
    ...timeFormat(language),
    inZone: (timeZone) => timeFormat(language, timeZone),
  };
}
