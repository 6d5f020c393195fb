import type { WeatherChange } from "@gratweg/core/conditions/weather-changes";
import type { IconName } from "@/components/display/icon";
import type { Tone } from "@/constants/theme";

const LOOKS = {
  thunder: { begins: "flash", ends: "flash-off", tone: "danger" },
  gusts: { begins: "weather-windy", ends: "windsock", tone: "caution" },
  rain: { begins: "weather-pouring", ends: "water-off", tone: "info" },
  frost: { begins: "thermometer-minus", ends: "thermometer-plus", tone: "info" },
} as const;

export function lookOf({ hazard, begins, weather }: WeatherChange): { icon: IconName; tone: Tone } {
  const look = LOOKS[hazard];
  if (!begins) return { icon: look.ends, tone: "neutral" };
  return {
    icon: hazard === "rain" && weather.condition === "snow" ? "weather-snowy-heavy" : look.begins,
    tone: look.tone,
  };
}
