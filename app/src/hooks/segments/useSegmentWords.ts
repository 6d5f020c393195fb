import type { Attempt, Segment } from "@gratweg/core/contract/efforts";
import { isClimb } from "@gratweg/core/segments/listing";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { stopwatch } from "@/utils/format/stopwatch";

interface SegmentWords {
  name(segment: Segment): string;
  /** "1.2 km · 310 m up" */
  extent(segment: Segment): string;
  /** "142 bpm · efficiency 3.4", or nothing without a heart rate. */
  strain(segment: Segment, attempt: Pick<Attempt, "avgHr" | "climbEfficiency">): string;
  /** "1:24 ahead" */
  lead(seconds: number): string;
}

export function useSegmentWords(): SegmentWords {
  const { t } = useTranslation(["segments", "activities"]);
  const format = useFormat();
  return {
    name({ fromName: from, toName: to, nearName, wayName, wayType }) {
      if (from && to && from !== to) return `${from} – ${to}`;
      if (to) return t("name.to", { to });
      if (from) return t("name.from", { from });
      // A signed route often has only a number.
      if (wayName && /\p{L}{3}/u.test(wayName)) return wayName;
      const way = `${t(`way.${wayType}`)} ${wayName ?? ""}`.trim();
      return nearName ? t("name.near", { way, place: nearName }) : way;
    },
    extent({ lengthM, gainM, lossM }) {
      const height = format.height(Math.max(gainM, lossM));
      return `${format.distance(lengthM)} · ${t(gainM >= lossM ? "up" : "down", { height })}`;
    },
    strain(segment, { avgHr, climbEfficiency }) {
      if (avgHr === null) return "";
      const bpm = t("activities:bpm", { rate: avgHr });
      if (climbEfficiency === null || !isClimb(segment)) return bpm;
      return `${bpm} · ${t("efficiencyOf", { value: format.number(climbEfficiency, 2) })}`;
    },
    lead(seconds) {
      if (Math.round(seconds) === 0) return t("replay.level");
      return t(seconds > 0 ? "replay.ahead" : "replay.behind", { time: stopwatch(seconds) });
    },
  };
}
