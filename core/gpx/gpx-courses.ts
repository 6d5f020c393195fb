import { MAX_LINE_POINTS } from "../contract/places";
import type { Profile } from "../contract/planning";
import { Refusal } from "../contract/refusal";
import { planeDistanceM } from "../geo/plane";
import { nameWithSuffix } from "../saved-routes/names";
import { segmentsWithRides, type CoursePoint } from "./gpx-rides";
import type { Gpx, GpxLine } from "./read-gpx";

const MAX_ROUTES_PER_FILE = 100;
// Segments further apart than this are separate routes: joining them would draw a straight line across country.
export const MAX_JOINED_GAP_M = 100;

/** The first that matches a track's type. */
export const PROFILE_WORDS: [Profile, RegExp][] = [
  ["ebike", /\be[-_ ]?(bike|mtb|mountain)/i],
  ["mtb", /mtb|mountain[-_ ]?bik/i],
  ["gravel", /gravel/i],
  ["road", /bik|cycl|ride|^1$/i],
  // Strava writes 9 for a run, and 1 for a ride.
  ["run", /run(?![dg])|jog|^9$/i],
];

/** One unbroken line of a file. */
export interface Course {
  name: string;
  profile: Profile;
  points: CoursePoint[];
}

export function coursesOf(gpx: Gpx, fileName: string): Course[] {
  // Beside a track, a GPX route holds only the via points of the same tour.
  const tracks = gpx.lines.filter(({ kind }) => kind === "track");
  const courses = (tracks.length > 0 ? tracks : gpx.lines).flatMap((line) => {
    const name = line.name ?? gpx.name ?? fileName.replace(/\.gpx$/i, "");
    const profile = PROFILE_WORDS.find(([, words]) => words.test(line.type ?? ""))?.[0] ?? "hike";
    return unbrokenParts(line).map((points, index, parts) => ({
      name: nameWithSuffix(name, parts.length > 1 ? `(${index + 1})` : ""),
      profile,
      points,
    }));
  });

  if (courses.length === 0) throw new Refusal(422, "gpx_empty", "This GPX file holds no track or route.");
  if (courses.length > MAX_ROUTES_PER_FILE || courses.some(({ points }) => points.length > MAX_LINE_POINTS)) {
    const limits = { routes: MAX_ROUTES_PER_FILE, points: MAX_LINE_POINTS };
    const message = `A GPX file may hold up to ${limits.routes} routes of ${limits.points} points each.`;
    throw new Refusal(422, "gpx_too_much", message, limits);
  }
  return courses;
}

function unbrokenParts(line: GpxLine): CoursePoint[][] {
  const parts: CoursePoint[][] = [];
  for (const segment of segmentsWithRides(line)) {
    segment.forEach((point, index) => {
      const last = parts.at(-1)?.at(-1);
      const stepM = last ? planeDistanceM(last, point) : Infinity;
      if (index === 0 && stepM > MAX_JOINED_GAP_M) parts.push([point]);
      else if (stepM > 0) parts.at(-1)!.push(point);
    });
  }
  return parts.filter((points) => points.length > 1);
}
