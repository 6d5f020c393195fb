import type { RoutePlan } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import type { DayCheck } from "@gratweg/core/tour-check/check-day";
import type { Finding, Topic } from "@gratweg/core/tour-check/finding";
import { useTranslation } from "react-i18next";
import { dotted, doubtIfSample, type FindingLine } from "@/utils/tour-check/finding-line";
import { onDay } from "@/utils/tour-check/turn-back-words";
import { useMapInfo } from "../map/useMapInfo";
import { usePlanWarnings } from "../routes/usePlanWarnings";
import { useCheckWording } from "./useCheckWording";
import { useConditionLines, type LinesFor } from "./useConditionLines";
import { useHutLines } from "./useHutLines";
import { useJourneyLines } from "./useJourneyLines";

export type FindingWords = (finding: Finding, days: readonly DayCheck[]) => FindingLine;

export function useFindingLines(plan: RoutePlan): FindingWords {
  const wording = useCheckWording();
  const { t, format } = wording;
  const { t: tp } = useTranslation(["planner", "common"]);
  const warnings = usePlanWarnings(plan);
  const region = useMapInfo().data?.region;

  function ways({ level, endsOnSummit }: Finding<"ways">): FindingLine {
    const { maxGrade, ungradedM } = plan;
    const grade = maxGrade && (ungradedM > 0 ? tp("common:grade.atLeast", { grade: maxGrade }) : maxGrade);
    const [title = t(level === "ok" ? "ways.bike" : "ways.noGrade"), ...rest] = [
      ...warnings,
      ...(endsOnSummit ? [t("ways.endsOnSummit")] : []),
      ...(grade && isOnFoot(plan.profile) ? [t("ways.grade", { grade }), tp(`common:grade.${maxGrade}`)] : []),
    ];
    return {
      title,
      reason: dotted(...rest, ungradedM > 0 && tp("summary.ungraded", { length: format.distance(ungradedM) })),
      basis: dotted(t("ways.basis"), region?.dataAt && format.date(region.dataAt)),
      doubt: doubtIfSample(region),
    };
  }

  const lines: LinesFor<Topic> = { ...useConditionLines(), ...useHutLines(), ...useJourneyLines(), ways };
  const lineOf = <T extends Topic>(finding: Finding<T>): FindingLine => lines[finding.topic](finding);
  return (finding, days) => ("day" in finding ? onDay(wording, lineOf(finding), finding.day, days) : lineOf(finding));
}
