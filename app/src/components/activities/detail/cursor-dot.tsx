import { pointAlong } from "@gratweg/core/geo/line";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { activityCursorAtom } from "@/atoms/activities/cursor-atom";
import { MapDot } from "@/components/map/map-dot";
import { BRAND } from "@/constants/theme";
import type { ActivityProps } from "./activity-props";

export function CursorDot({ course: { track, distancesM } }: Pick<ActivityProps, "course">): ReactElement {
  const atM = useAtomValue(activityCursorAtom);
  return (
    <MapDot
      id="cursor"
      point={atM === null ? null : pointAlong(track, distancesM, atM)}
      color={BRAND.yellow}
      rim={BRAND.ink}
    />
  );
}
