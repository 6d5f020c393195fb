import { z } from "zod";
import { point3Schema } from "../contract/common";
import { rideSchema, stretchSchema } from "../contract/planning";
import type { Point3 } from "../geo/point";
import { linesBetweenRides, type RideStretch } from "../lifts/rides";
import type { LinePoint } from "../saved-routes/plan-along";
import { readNumber } from "../xml/xml-reader";
import type { GpxLine, GpxPoint } from "./read-gpx";

export type CoursePoint = GpxPoint & Pick<LinePoint, "byLift">;

const numberSchema = z.string().transform((text) => readNumber(text));
const stationSchema = z
  .string()
  .transform((text) => text.split(" ").map(Number))
  .transform(([lat = NaN, lon = NaN, ele = NaN]) => ({ lat, lon, ele }))
  .pipe(point3Schema);

const notedRideSchema = rideSchema.extend({
  durationMin: numberSchema.pipe(rideSchema.shape.durationMin),
  name: stretchSchema.shape.name,
  segmentsBefore: numberSchema.pipe(z.number().int().min(0)),
  on: stationSchema,
  off: stationSchema,
});

/** GPX has no word for a lift, so each ride is noted in an extension, with these attributes. */
export function rideAttributes(geometry: readonly Point3[], rides: readonly RideStretch[]): Record<string, string>[] {
  const station = ({ lat, lon, ele }: Point3): string => `${lat.toFixed(7)} ${lon.toFixed(7)} ${ele.toFixed(1)}`;
  const segments = linesBetweenRides([...geometry.keys()], rides);
  return rides.map(({ ride, name, fromIdx, toIdx }) => ({
    ...ride,
    durationMin: `${ride.durationMin}`,
    name: name ?? "",
    segmentsBefore: `${segments.filter(([first]) => first! < fromIdx).length}`,
    on: station(geometry[fromIdx]!),
    off: station(geometry[toIdx]!),
  }));
}

/** A track's segments, with one for each noted ride in the gap that it left. */
export function segmentsWithRides({ segments, rides = [] }: GpxLine): CoursePoint[][] {
  const ridden = rides.flatMap((attributes) => {
    const noted = notedRideSchema.safeParse(attributes).data;
    if (!noted) return [];
    const { segmentsBefore, on, off, name, ...ride } = noted;
    const points = [on, { ...off, byLift: { ride, name: name || null } }];
    return { order: segmentsBefore - 0.5, points: points.map((point) => ({ ...point, time: null, hr: null })) };
  });
  const walked = segments.map((points, order) => ({ order, points }));
  return [...walked, ...ridden].sort((a, b) => a.order - b.order).map(({ points }) => points);
}
