import { warningKindSchema } from "@gratweg/core/contract/planning";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { draftAtom } from "@/atoms/draft-atom";
import { Text } from "@/components/display/text";
import { Notice } from "@/components/status/notice";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { sharesOf } from "@/utils/routes/shares";
import { roleOf } from "@/utils/routes/waypoints";
import type { PlanProps } from "./plan-props";

/** One notice for all: a line for each kind of warning, and one for each waypoint that the route falls short of. */
export function PlanWarnings({ plan }: PlanProps): ReactElement | null {
  const { t } = useTranslation("planner");
  const { tones } = useTheme();
  const format = useFormat();
  const { waypoints } = useAtomValue(draftAtom);

  // A saved route is shown with this too, while the draft may hold another tour.
  function chosenName(index: number, gapM: number): string | undefined {
    const [chosen, reached] = [waypoints[index], plan.waypoints[index]];
    return chosen && reached && planeDistanceM(chosen, reached) < 1.1 * gapM ? chosen.name : undefined;
  }

  const lines = [
    ...sharesOf(plan.warnings, warningKindSchema.options, ({ kind }) => kind).map(({ key, lengthM }) =>
      t(`warning.${key}`, { length: format.distance(lengthM) }),
    ),
    ...plan.gaps.map(({ waypointIdx, gapM, placeName }) =>
      t(`gap.${roleOf(waypointIdx, plan.waypoints.length)}`, {
        length: format.distance(gapM),
        place: placeName ?? chosenName(waypointIdx, gapM) ?? t("gap.chosenPoint"),
      }),
    ),
  ];
  if (lines.length === 0) return null;

  return (
    <Notice tone="caution">
      {lines.map((line, index) => (
        <Text key={index} color={tones.caution.text}>
          {line}
        </Text>
      ))}
    </Notice>
  );
}
