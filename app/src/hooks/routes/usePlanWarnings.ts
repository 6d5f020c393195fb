import { warningKindSchema, type RoutePlan } from "@gratweg/core/contract/planning";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { draftAtom } from "@/atoms/draft-atom";
import { useFormat } from "@/hooks/useFormat";
import { sharesOf } from "@/utils/routes/shares";
import { roleOf } from "@/utils/routes/waypoints";

/** A line for each kind of warning, and one for each waypoint that the route falls short of. */
export function usePlanWarnings(plan: RoutePlan): string[] {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const { waypoints } = useAtomValue(draftAtom);

  // A saved route is shown with this too, while the draft may hold another tour.
  function chosenName(index: number, gapM: number): string | undefined {
    const [chosen, reached] = [waypoints[index], plan.waypoints[index]];
    return chosen && reached && planeDistanceM(chosen, reached) < 1.1 * gapM ? chosen.name : undefined;
  }

  return [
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
}
