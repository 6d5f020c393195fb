import type { Danger } from "@gratweg/core/conditions/avalanche";
import type { SnowVerdict } from "@gratweg/core/conditions/snow";
import type { WeatherChange } from "@gratweg/core/conditions/weather-changes";
import type { BulletinHead, DangerScope } from "@gratweg/core/contract/avalanche";
import type { Weather, WeatherWindow } from "@gratweg/core/contract/weather";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";

interface ConditionWords {
  /** "−4 °C, cloudy" */
  weather(weather: Pick<Weather, "tempC" | "condition">): string;
  /** "Snowfall" */
  hazard(change: WeatherChange): string;
  change(change: WeatherChange): string;
  /** "11:00–14:00" */
  window(window: WeatherWindow): string;
  snow(verdict: SnowVerdict): string;
  danger(danger: Danger<BulletinHead> & { isPartial?: boolean }): string;
  validity(bulletin: BulletinHead, now: Date): string;
  /** "above 2,000 m, later in the day" */
  scope(scope: DangerScope): string;
}

export function useConditionWords(): ConditionWords {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const limit = (height: number | "treeline"): string =>
    height === "treeline" ? t("scope.treeline") : format.height(height);
  const hazardName = ({ hazard, weather }: WeatherChange): string =>
    t(`hazard.${hazard === "rain" && weather.condition === "snow" ? "snowfall" : hazard}`);

  return {
    weather: ({ tempC, condition }) => `${format.temperature(tempC)}, ${t(`condition.${condition}`)}`,
    hazard: hazardName,
    change(change) {
      const { hazard, begins, spot } = change;
      const what = hazardName(change);
      if (!begins) return hazard === "rain" ? t("route.turnsDry") : t("route.ends", { what });
      return t(spot.atM === 0 ? "route.fromStart" : "route.begins", { what });
    },
    window: ({ start, end }) => `${format.clock(start)}–${format.clock(end)}`,
    snow({ status, snowShare }) {
      const key = status === "clear" && snowShare > 0 ? "patches" : status;
      // Rounded up, so that a warning never reads 10 %, nor a patch 0 %.
      return t(`snow.${key}`, { percent: Math.ceil(Number((snowShare * 100).toFixed(3))) });
    },
    danger({ status, level, isPartial }) {
      if (level === null) return t(`danger.${status === "rated" ? "unrated" : status}`);
      return t(isPartial ? "danger.atLeast" : "danger.rated", { level, name: t(`level.${level}`) });
    },
    validity({ validFrom, validTo }, now) {
      if (new Date(validFrom) > now) return t("danger.validFrom", { time: format.dayAndClock(validFrom) });
      if (new Date(validTo) > now) return t("danger.validUntil", { time: format.dayAndClock(validTo) });
      return t("danger.expiredOn", { date: format.date(validTo), time: format.clock(validTo) });
    },
    scope({ above, below, dayPart }) {
      const parts = [
        above !== null && t("scope.above", { height: limit(above) }),
        below !== null && t("scope.below", { height: limit(below) }),
        above === null && below === null && t("scope.anyHeight"),
        dayPart !== "all_day" && t(`scope.${dayPart}`),
      ];
      return parts.filter(Boolean).join(", ");
    },
  };
}
