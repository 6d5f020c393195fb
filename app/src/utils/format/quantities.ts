import type { Language, Units } from "@gratweg/core/contract/account";
import { type Unit, UNITS } from "./units";

export interface QuantityFormat {
  number(value: number, decimals?: number): string;
  /** "850 m", "8.0 km", "124 km" */
  distance(metres: number): string;
  /** Heights, ascent and descent: "2,108 m" */
  height(metres: number): string;
  speed(kmh: number, decimals?: number): string;
  /** A runner's speed: "5:30 /km" */
  pace(kmh: number): string;
  climbRate(metresPerHour: number): string;
  temperature(celsius: number): string;
  /** "−4°", where there is no room for the unit. */
  degrees(celsius: number): string;
  /** To the hundred, for a height that is only estimated. */
  roughHeight(metres: number): string;
  rain(millimetres: number): string;
  /** "4 h 00 min", "45 min" */
  duration(minutes: number): string;
}

const SHORT_UNIT_BELOW = 999.5;
const DECIMAL_BELOW = 99.95;

/** Finds a number with its unit, which a line must not break: "4 h" alone would read as a shorter time. */
export const QUANTITY = /(\d+ h \d\d min|\d[\d.,]{0,9} (?:(?:min|k?m|mi|ft|mph|bpm)(?:\/h)?(?![\wäöü])|%))/;

function duration(minutes: number): string {
  const whole = Math.round(Math.abs(minutes));
  const sign = minutes < 0 && whole > 0 ? "−" : "";
  if (whole < 60) return `${sign}${whole} min`;
  return `${sign}${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, "0")} min`;
}

export function quantityFormat(language: Language, units: Units): QuantityFormat {
  const { short, long, speed, climbRate } = UNITS[units];
  const byDecimals: Intl.NumberFormat[] = [];

  function number(value: number, decimals = 0): string {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const format = (byDecimals[decimals] ??= new Intl.NumberFormat(language, digits));
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimals;
    return format.format(roundsToZero ? 0 : value).replace("-", "−");
  }

  const degrees = (celsius: number): number => (units === "metric" ? celsius : celsius * 1.8 + 32);
  const inUnit = (value: number, unit: Unit, decimals = 0): string =>
    `${number(value * unit.perMetric, decimals)} ${unit.symbol}`;

  return {
    number,
    duration,
    distance: (metres) =>
      metres * short.perMetric < SHORT_UNIT_BELOW
        ? inUnit(metres, short)
        : inUnit(metres, long, metres * long.perMetric < DECIMAL_BELOW ? 1 : 0),
    height: (metres) => inUnit(metres, short),
    speed: (kmh, decimals = 1) => inUnit(kmh, speed, decimals),
    pace(kmh) {
      if (!(kmh > 0)) return "–";
      const seconds = Math.round(3600 / (kmh * speed.perMetric));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")} /${long.symbol}`;
    },
    climbRate: (metresPerHour) => inUnit(metresPerHour, climbRate),
    degrees: (celsius) => `${number(degrees(celsius))}°`,
    temperature: (celsius) => `${number(degrees(celsius))} °${units === "metric" ? "C" : "F"}`,
    roughHeight: (metres) => `${number(Math.round((metres * short.perMetric) / 100) * 100)} ${short.symbol}`,
    rain: (mm) => (units === "metric" ? `${number(mm, mm < 10 ? 1 : 0)} mm` : `${number(mm / 25.4, 2)} in`),
  };
}
