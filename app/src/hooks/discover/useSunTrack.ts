import type { Point } from "@gratweg/core/geo/point";
import { sunAt, sunPath, type SunPosition } from "@gratweg/core/terrain/sun-times";
import { middayOf } from "@gratweg/core/time/day";
import { daylightAt } from "@gratweg/core/time/daylight";
import { useMemo } from "react";
import { useNow } from "@/hooks/useNow";
import { isClearOfLabels, type PeakLabel } from "@/utils/panorama/labels";
import type { Projection } from "@/utils/panorama/projection";
import { useSunDay } from "./useSunDay";

const PATH_STEP_MIN = 5;
/** An hour's text stands this far above its mark, and needs this much room round its middle. */
export const HOUR_TEXT = { lift: 16, room: 32 };

export interface SunTrack {
  path: SunPosition[];
  /** A peak's label has the right of way over an hour's text. */
  hours: (SunPosition & { hasRoom: boolean })[];
  /** Only on today's track. */
  now: SunPosition | null;
}

export function useSunTrack(point: Point, labels: readonly PeakLabel[], projection: Projection): SunTrack {
  const { day, isToday } = useSunDay();
  const time = useNow().getTime();
  return useMemo(() => {
    const { scale, yOf, skylineAround } = projection;
    const { dawn, dusk } = daylightAt(point, middayOf(day));
    const hasRoom = ({ azimuthDeg, altitudeDeg }: SunPosition): boolean =>
      altitudeDeg > Math.max(...skylineAround(azimuthDeg, HOUR_TEXT.room / 2)) &&
      isClearOfLabels({ azimuthDeg, y: yOf(altitudeDeg) - HOUR_TEXT.lift }, labels, scale, HOUR_TEXT.room);
    return {
      path: sunPath(point, dawn, dusk, PATH_STEP_MIN),
      hours: sunPath(point, dawn, dusk, 60).map((sun) => ({ ...sun, hasRoom: hasRoom(sun) })),
      now: isToday ? sunAt(point, time) : null,
    };
  }, [point, day, isToday, time, labels, projection]);
}
