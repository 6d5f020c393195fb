import { judgeReturn, returnDayOf, walkEndSeenAt } from "@gratweg/core/transit/way-home";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { SheetRow } from "@/components/routes/planner/sheet-row";
import { useOpenJourney } from "@/hooks/transit/useOpenJourney";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useWayHome } from "@/hooks/transit/useWayHome";
import { useNow } from "@/hooks/useNow";

export function JourneyRow({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation("transit");
  const words = useTransitWords();
  const now = useNow();
  const endAt = walkEndSeenAt(timeline.endAt, now);
  const openJourney = useOpenJourney();
  const options = useWayHome(plan.geometry.at(-1)!, returnDayOf(endAt)).data;

  function gist(): string {
    if (!options) return t("journey.thereAndBack");
    const verdict = judgeReturn(options, endAt);
    if (verdict.state === "inTime") return t("gist.last", { time: words.dayAndClock(verdict.last.depart, now) });
    if (verdict.state === "unknown" || verdict.state === "withinWalk") return t(`gist.${verdict.state}`);
    return options.firstNextDay ? t("gist.first", { time: words.boarding(options.firstNextDay, now) }) : t("gist.none");
  }
  const doubtful = options?.timetables.find(({ kind }) => kind !== "published");

  return (
    <SheetRow
      icon="bus"
      title={t("journey.title")}
      summary={doubtful ? `${gist()}\n${t(`kind.${doubtful.kind}`)}` : gist()}
      onPress={() => openJourney(plan)}
    />
  );
}
