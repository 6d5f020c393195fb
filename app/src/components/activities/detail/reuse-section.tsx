import { writeActivityGpx } from "@gratweg/core/activities/gpx-outings";
import { profileOf } from "@gratweg/core/activities/sports";
import { partsBetweenPauses } from "@gratweg/core/activities/track";
import { routeOptionsSchema } from "@gratweg/core/contract/planning";
import { GPX_MEDIA_TYPE } from "@gratweg/core/contract/saved-routes";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { thinLine } from "@gratweg/core/geo/thin-line";
import { MAX_JOINED_GAP_M } from "@gratweg/core/gpx/gpx-courses";
import { planAlong } from "@gratweg/core/saved-routes/plan-along";
import { fileNameFor } from "@gratweg/core/text/file-name";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { useActivityWords } from "@/hooks/activities/useActivityWords";
import { useOpenPlanner } from "@/hooks/routes/useOpenPlanner";
import { usePace } from "@/hooks/routes/usePace";
import { useMatchWays } from "@/hooks/saved-routes/useMatchWays";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import type { ActivityProps } from "./activity-props";

const PLANNED_STEP_M = 10;

export function ReuseSection({ activity, course: { track } }: ActivityProps): ReactElement | null {
  const { t } = useTranslation(["activities", "routes"]);
  const { sharing } = useServices();
  const { showError } = useSnackbar();
  const { withPlan, withWaypoints } = useOpenPlanner();
  const { title } = useActivityWords(activity);
  const pace = usePace();
  const matchWays = useMatchWays();
  const profile = profileOf(activity.sport);
  if (activity.distanceM === 0) return null;

  function planAgain(): void {
    const parts = partsBetweenPauses(track).filter(({ length }) => length > 1);
    const hasGap = parts.slice(1).some(([first], at) => planeDistanceM(parts[at]!.at(-1)!, first!) > MAX_JOINED_GAP_M);
    const line = thinLine(parts.flat(), 2 + Math.round(activity.distanceM / PLANNED_STEP_M));
    const plan = planAlong(line, { profile: profile!, pace, options: routeOptionsSchema.parse({}) });
    // Across a gap the track would be a straight line, so there the trails decide.
    if (hasGap) withWaypoints(plan.waypoints, { profile: plan.profile });
    else void matchWays(plan).then((matched) => withPlan(matched, { name: title, isTrack: true }));
  }

  function exportGpx(): void {
    const content = writeActivityGpx({ ...activity, name: title });
    sharing.shareFile({ name: fileNameFor(title, "gpx"), type: GPX_MEDIA_TYPE, content }).catch(showError);
  }

  return (
    <Card rows>
      {profile && (
        <ListRow
          icon="vector-polyline-plus"
          title={t("detail.planAgain")}
          subtitle={t("detail.planAgainHint")}
          onPress={planAgain}
        />
      )}
      <ListRow
        icon="file-export-outline"
        title={t("routes:gpx.export")}
        subtitle={t("routes:gpx.hint")}
        chevron={false}
        onPress={exportGpx}
      />
    </Card>
  );
}
