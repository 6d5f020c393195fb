import type { Language } from "@/i18n/i18n";
import { quantityFormat, type QuantityFormat } from "./quantities";
import { timeFormat, type TimeFormat } from "./times";
import type { Units } from "./units";

export type Format = QuantityFormat & TimeFormat;

export function createFormat(language: Language, units: Units): Format {
  return { ...quantityFormat(language, units), ...timeFormat(language) };
}
