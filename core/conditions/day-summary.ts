import type { Condition, WeatherDay, WeatherHour } from "../contract/weather";
import { roundTo } from "../math/round";
import { WET_CONDITIONS } from "./condition";

const SKIES: readonly Condition[] = ["clear", "partlyCloudy", "cloudy"];

export type HoursSummary = Pick<WeatherDay, "condition" | "minC" | "maxC" | "rainMm" | "gustKmh" | "freezingLevelM">;

/** Of at least one hour. */
export function summariseHours(hours: readonly WeatherHour[]): HoursSummary {
  const known = (field: "tempC" | "rainMm" | "gustKmh" | "freezingLevelM"): number[] =>
    hours.flatMap((hour) => hour[field] ?? []);
  const [temperatures, rain, gusts, levels] = [
    known("tempC"),
    known("rainMm"),
    known("gustKmh"),
    known("freezingLevelM"),
  ];
  return {
    condition: prevailingCondition(hours),
    minC: Math.min(...temperatures),
    maxC: Math.max(...temperatures),
    rainMm:
      rain.length > 0
        ? roundTo(
            rain.reduce((sum, mm) => sum + mm),
            1,
          )
        : null,
    gustKmh: gusts.length > 0 ? Math.max(...gusts) : null,
    freezingLevelM: [Math.min(...levels), Math.max(...levels)],
  };
}

/** One hour of thunder or rain names the whole span. A dry one is named by its sky in daylight. */
function prevailingCondition(hours: readonly WeatherHour[]): Condition {
  const count = (condition: Condition, among: readonly WeatherHour[] = hours): number =>
    among.filter((hour) => hour.condition === condition).length;
  if (count("thunder") > 0) return "thunder";
  const wettest = WET_CONDITIONS.reduce((most, condition) => (count(condition) > count(most) ? condition : most));
  if (count(wettest) > 0) return wettest;

  const daylight = hours.filter(({ isDaylight }) => isDaylight);
  const seen = daylight.length > 0 ? daylight : hours;
  if (count("unknown", seen) > 0) return "unknown";
  if (count("fog", seen) > seen.length / 2) return "fog";
  const cover = count("partlyCloudy", seen) + 2 * (count("cloudy", seen) + count("fog", seen));
  return SKIES[Math.round(cover / seen.length)]!;
}
