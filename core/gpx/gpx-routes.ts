import { routeOptionsSchema, type Pace, type RoutePlan } from "../contract/planning";
import { Refusal } from "../contract/refusal";
import { distancesAlong } from "../geo/line";
import type { Point } from "../geo/point";
import { roundTo } from "../math/round";
import { HEIGHT_SLACK_M, pullTaut } from "../routing/build/taut-string";
import { planAlong } from "../saved-routes/plan-along";
import { bridgeGaps, recordedHeights } from "./file-heights";
import { coursesOf } from "./gpx-courses";
import { createGpxReader, type Gpx, type GpxPoint } from "./read-gpx";
import { GPX_CREATOR } from "./write-gpx";

const MAX_GPX_MB = 25;

export type TerrainHeights = (points: Point[]) => Promise<(number | null)[]>;

export interface TextFile {
  name: string;
  size: number;
  text(): Promise<string>;
}

/** Each line of a GPX file as a route. The terrain is asked only where the file lacks heights. */
export async function readGpxRoutes(
  file: TextFile,
  pace: Pace,
  terrainHeights: TerrainHeights,
): Promise<{ name: string; plan: RoutePlan }[]> {
  if (file.size > MAX_GPX_MB * 1e6) {
    throw new Refusal(413, "gpx_too_large", `A GPX file may be up to ${MAX_GPX_MB} MB.`, { limit: MAX_GPX_MB });
  }
  const gpx = createGpxReader()
    .write(await file.text())
    .close();
  return routesOfGpx(gpx, file.name, pace, terrainHeights);
}

export async function routesOfGpx(
  gpx: Gpx,
  fileName: string,
  pace: Pace,
  terrainHeights: TerrainHeights,
): Promise<{ name: string; plan: RoutePlan }[]> {
  const routes = [];
  for (const { name, profile, points } of coursesOf(gpx, fileName)) {
    const distances = Array.from(distancesAlong(points));
    const heights = await fillHeights(points, distances, terrainHeights);
    // Our own files hold filtered heights.
    if (gpx.creator !== GPX_CREATOR) pullTaut(distances, heights, HEIGHT_SLACK_M);
    const geometry = points.map((point, at) => ({ ...point, ele: roundTo(heights[at]!, 1) }));
    routes.push({ name, plan: planAlong(geometry, { profile, pace, options: routeOptionsSchema.parse({}) }) });
  }
  return routes;
}

async function fillHeights(points: GpxPoint[], distances: number[], terrainHeights: TerrainHeights): Promise<number[]> {
  const recorded = recordedHeights(points);
  const fromFile = bridgeGaps(recorded, distances);
  if (fromFile) return fromFile;

  const ground = await terrainHeights(points.map(({ lat, lon }) => ({ lat, lon })));
  const filled = bridgeGaps(
    recorded.map((height, at) => ground[at] ?? height),
    distances,
  );
  if (filled) return filled;
  throw new Refusal(
    422,
    "gpx_no_heights",
    "This GPX file lacks heights, and lies outside the map that could supply them.",
  );
}
