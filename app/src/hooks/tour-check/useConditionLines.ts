import { arrivalAfter } from "@gratweg/core/places/reach-in-time";
import type { Finding } from "@gratweg/core/tour-check/finding";
import { useTranslation } from "react-i18next";
import { dotted, doubtIfSample, type FindingLine } from "@/utils/tour-check/finding-line";
import { useConditionWords } from "../conditions/useConditionWords";
import { useClockOrDay } from "../routes/useClockOrDay";
import { useCheckWording } from "./useCheckWording";

export type LinesFor<T extends Finding["topic"]> = { [K in T]: (finding: Finding<K>) => FindingLine };

export function useConditionLines(): LinesFor<"daylight" | "weather" | "snow" | "avalanche"> {
  const { t, format } = useCheckWording();
  const { t: tc } = useTranslation("conditions");
  const words = useConditionWords();
  const clockOrDay = useClockOrDay();

  function weatherTitle({ level, hazard, thunderSoon, day: { weather } }: Finding<"weather">): string {
    if (thunderSoon) return t("weather.thunderSoon", { time: format.clock(thunderSoon.deadline.time) });
    if (hazard) return t("weather.from", { what: words.hazard(hazard), time: format.clock(hazard.time) });
    if (weather && weather.status !== "current") return tc(`gap.${weather.status}`);
    return t(level === "ok" ? "weather.calm" : level === "caution" ? "weather.hot" : "weather.incomplete");
  }

  return {
    daylight({ state, day: { daylight, walk, toStopMin } }) {
      const { startAt, endAt } = walk.timeline;
      const [start, end, dawn, dusk] = [startAt, arrivalAfter(endAt, 0), daylight.dawn, daylight.dusk].map(
        format.clock,
      );
      return {
        title: t(`daylight.${state}`),
        reason: dotted(
          t("daylight.reason", { start, end, dawn, dusk }),
          toStopMin > 0 && t("daylight.toStop", { span: format.duration(toStopMin) }),
        ),
        basis: t("daylight.basis", { day: format.day(startAt) }),
      };
    },

    weather(finding) {
      if (!finding.day.weather) return { title: t("weather.missing"), reason: t("notLoaded") };
      const { highest, source, status } = finding.day.weather;
      const title = weatherTitle(finding);
      const gap = status !== "current" && tc(`gap.${status}`);
      const onTop =
        highest.weather &&
        t("weather.onTop", {
          time: format.clock(highest.time),
          weather: words.weather(highest.weather),
        });
      const basis = source ? t("weather.basis", { time: clockOrDay(new Date(source.issuedAt)) }) : undefined;
      return { title, reason: dotted(onTop, gap !== title && gap), basis, doubt: doubtIfSample(source) };
    },

    snow({ snow }) {
      if (!snow) return { title: t("snow.missing"), reason: t("notLoaded") };
      const reason = tc(`snow.why.${snow.status}`, { date: snow.seenOn && format.day(snow.seenOn) });
      return { title: words.snow(snow), reason, doubt: doubtIfSample(snow) };
    },

    avalanche({ avalanche, level: concern }) {
      if (!avalanche) return { title: t("avalanche.missing"), reason: t("notLoaded") };
      const { level, bulletin } = avalanche;
      return {
        title:
          !level && concern === "caution"
            ? t("avalanche.lastWas", { level: bulletin?.level })
            : words.danger(avalanche),
        reason: tc(level ? "danger.summerPaths" : "danger.notLow"),
        basis: bulletin ? t("avalanche.basis", { time: clockOrDay(new Date(bulletin.issuedAt)) }) : undefined,
        doubt: doubtIfSample(bulletin),
      };
    },
  };
}
