import { pointAlong } from "@gratweg/core/geo/line";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { scrubbedMAtom } from "@/atoms/draft-atom";
import { MapDot } from "@/components/map/map-dot";
import { BRAND } from "@/constants/theme";
import type { PlanProps } from "./plan-props";

export function ScrubDot({ plan, timeline }: PlanProps): ReactElement {
  const atM = useAtomValue(scrubbedMAtom);
  const point = atM === null ? null : pointAlong(plan.geometry, timeline.distancesM, atM);
  return <MapDot id="scrub" point={point} color={BRAND.yellow} rim={BRAND.ink} />;
}
