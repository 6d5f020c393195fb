import type { Language, Units } from "@gratweg/core/contract/account";
import type { TFunction } from "i18next";
import { i18n } from "@/i18n/i18n";
import { createFormat, type Format } from "../format/format";
import { UNITS } from "../format/units";

/** In metres or feet. Up to `below`, a distance is rounded to `step`: no fix is more exact, and round figures stick. */
const ROUNDING = [
  { below: 200, step: 10 },
  { below: 975, step: 50 },
];

export interface Voice {
  language: Language;
  units: Units;
  isMuted: boolean;
}

export interface Wording {
  t: TFunction<"guidance">;
  language: Language;
  manner: "spoken" | "written";
  /** For speech, with its units spelled out: voices read "m" as a letter, or as miles. */
  format: Format;
}

export function createWording({ language, units }: Omit<Voice, "isMuted">, manner: Wording["manner"]): Wording {
  const t = i18n.getFixedT(language, "guidance");
  const written = createFormat(language, units);
  const { short, long } = UNITS[units];

  function inShortUnits(metres: number): number | undefined {
    const value = metres * short.perMetric;
    const step = ROUNDING.find(({ below }) => value < below)?.step;
    return step && Math.max(step, Math.round(value / step) * step);
  }

  if (manner === "written") {
    const distance = (metres: number): string =>
      written.distance((inShortUnits(metres) ?? metres * short.perMetric) / short.perMetric);
    return { t, language, manner, format: { ...written, distance } };
  }

  function distance(metres: number): string {
    const count = inShortUnits(metres);
    if (count) return t(`units.${units}.short`, { count });
    const far = Math.round(metres * long.perMetric * 10) / 10;
    return t(`units.${units}.long`, { count: far, value: written.number(far, Number.isInteger(far) ? 0 : 1) });
  }

  function duration(minutes: number): string {
    const whole = Math.max(1, Math.round(minutes));
    const [hours, rest] = [Math.floor(whole / 60), whole % 60];
    return [hours && t("units.hours", { count: hours }), rest && t("units.minutes", { count: rest })]
      .filter(Boolean)
      .join(" ");
  }

  const height = (metres: number): string => t(`units.${units}.short`, { count: Math.round(metres * short.perMetric) });
  return { t, language, manner, format: { ...written, distance, duration, height } };
}
