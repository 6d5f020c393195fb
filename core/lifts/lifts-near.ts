import { MAX_COURSE_POINTS, type Lift } from "../contract/lifts";
import { stationSchema, type Profile } from "../contract/planning";
import { boundsContain, boundsOf, growBounds } from "../geo/bounds";
import { nearestOnLine } from "../geo/line";
import type { Point } from "../geo/point";
import { stationOf, takes } from "./stations";

const OFFERED = { withinM: 1_500, most: 12 };

export function liftsNear<Mapped extends Lift>(lifts: readonly Mapped[], course: Point[], profile: Profile): Mapped[] {
  const bounds = growBounds(boundsOf(course), OFFERED.withinM);
  const awayM = (station: Point): number =>
    boundsContain(bounds, station) ? nearestOnLine(course, station).offLineM : Infinity;
  return lifts
    .map((lift) => ({ lift, offM: Math.min(...stationSchema.options.map((end) => awayM(stationOf(lift, end)))) }))
    .filter(({ lift, offM }) => offM <= OFFERED.withinM && takes(lift, profile))
    .sort((a, b) => a.offM - b.offM)
    .slice(0, OFFERED.most)
    .map(({ lift }) => lift);
}

/** Enough of a line's points to tell what is near it. */
export function courseOf(line: readonly Point[]): Point[] {
  const step = Math.ceil(line.length / (MAX_COURSE_POINTS - 1));
  return line.flatMap(({ lat, lon }, index) => (index % step === 0 || index === line.length - 1 ? { lat, lon } : []));
}
