import type { RecordedPoint, Sport, TrackPoint } from "../contract/activities";
import { planeDistanceM } from "../geo/plane";
import type { Point, Point3 } from "../geo/point";
import type { GpxLine, GpxPoint } from "../gpx/read-gpx";

/** One point of a cleaned track. */
export interface Fix extends Point3 {
  /** Milliseconds since 1970. */
  time: number;
  hr: number | null;
  /** The first fix after a pause: nothing is drawn or counted from the fix before. */
  resumes?: boolean;
}

/** Times rise strictly, and heights are filled and filtered. */
export type Track = Fix[];

/** One outing as a file or a device gave it. */
export interface Outing {
  name: string | null;
  sport: Sport | null;
  device: string | null;
  /** What was recorded between pauses. */
  parts: GpxPoint[][];
  /** Of a planned route, which they keep in one piece. */
  rides?: GpxLine["rides"];
}

export function toTrackPoints(track: Track): TrackPoint[] {
  return track.map(({ lat, lon, ele, time, hr, resumes }) => {
    return { lat, lon, ele, t: new Date(time).toISOString(), hr, resumes };
  });
}

export function toTrack(points: readonly TrackPoint[]): Track {
  return points.map(({ lat, lon, ele, t, hr, resumes }) => ({ lat, lon, ele, time: Date.parse(t), hr, resumes }));
}

export function partsBetweenPauses<Item extends { resumes?: boolean }>(points: readonly Item[]): Item[][] {
  const parts: Item[][] = [];
  for (const point of points) {
    if (point.resumes || parts.length === 0) parts.push([point]);
    else parts[parts.length - 1]!.push(point);
  }
  return parts;
}

export function recordedParts(points: readonly RecordedPoint[]): Outing["parts"] {
  return partsBetweenPauses(points).map((part) =>
    part.map(({ lat, lon, ele = null, t, hr = null }) => ({ lat, lon, ele, time: Date.parse(t), hr })),
  );
}

/** From the start to each point, with nothing added across a pause. */
export function distancesTravelled(points: readonly (Point & { resumes?: boolean })[]): Float64Array {
  const distances = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    const point = points[index]!;
    distances[index] = distances[index - 1]! + (point.resumes ? 0 : planeDistanceM(points[index - 1]!, point));
  }
  return distances;
}

/** For a course, whose times a planner made up. */
export function withoutTimes(parts: Outing["parts"]): Outing["parts"] {
  return parts.map((points) => points.map((point) => ({ ...point, time: null })));
}
