import { pointAt } from "@gratweg/core/guidance/course/manoeuvres";
import { comingUp } from "@gratweg/core/guidance/engine/progress";
import { useMemo, type ReactElement } from "react";
import { MapDot } from "@/components/map/map-dot";
import { RouteLine } from "@/components/routes/route-line";
import { BRAND } from "@/constants/theme";
import type { TourProps } from "../tour-props";

export function CourseLine({ tour: { course, state } }: TourProps): ReactElement | null {
  const nextM = course && comingUp(course, state.guidance)[0].atM;
  const next = useMemo(() => course && pointAt(course, nextM ?? 0), [course, nextM]);
  if (!course) return null;
  return (
    <>
      <RouteLine line={course.plan.geometry} stretches={course.plan.stretches} />
      <MapDot id="next-manoeuvre" point={next} color={BRAND.yellow} rim={BRAND.ink} />
    </>
  );
}
