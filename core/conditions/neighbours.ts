import { millisecondsInHour } from "date-fns/constants";
import type { ForecastPoint, ForecastSource } from "../contract/weather";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";

export const FORECAST_REACH_M = 50_000;
const FORECAST_FRESH_HOURS = 24;
const NEIGHBOURS = 3;
/** A station on a summit 20 km away says as much about a summit as one in the valley 1,000 m below it. */
const DISTANCE_PER_HEIGHT = 20;
/** A point that is no longer updated gives way to those that are. */
const LEFT_BEHIND_MS = 48 * millisecondsInHour;

export interface Target extends Point {
  /** Null leaves the forecast at the height of its points. */
  ele: number | null;
}

export interface Neighbour<P extends ForecastPoint = ForecastPoint> {
  point: P;
  distanceM: number;
  weight: number;
}

/** The forecast points that speak for a target, weightiest first. */
export function chooseNeighbours<P extends ForecastPoint>(points: readonly P[], target: Target): Neighbour<P>[] {
  const inReach = points
    .map((point) => {
      const distanceM = planeDistanceM(point, target);
      const apartM = distanceM + DISTANCE_PER_HEIGHT * Math.abs((target.ele ?? point.ele) - point.ele);
      return { point, distanceM, weight: 1 / (1 + apartM) ** 2 };
    })
    .filter(({ distanceM }) => distanceM <= FORECAST_REACH_M);
  const issues = [...new Set(inReach.map(({ point }) => point.issuedAt))];
  const newest = Math.max(...issues.map(Date.parse));
  const current = new Set(issues.filter((issue) => newest - Date.parse(issue) <= LEFT_BEHIND_MS));
  return inReach
    .filter(({ point }) => current.has(point.issuedAt))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, NEIGHBOURS);
}

export function sourceOf(neighbours: readonly Neighbour[]): ForecastSource | null {
  const [first] = neighbours;
  if (!first) return null;
  const points = [...new Set(neighbours.map(({ point }) => point))];
  return {
    publishers: [...new Set(points.map(({ publisher }) => publisher))],
    issuedAt: new Date(Math.min(...points.map(({ issuedAt }) => Date.parse(issuedAt)))).toISOString(),
    isSample: points.some(({ isSample }) => isSample),
    nearest: { name: first.point.name, distanceM: Math.round(first.distanceM), ele: first.point.ele },
  };
}

export function isForecastOutdated({ issuedAt }: ForecastSource, now: Date): boolean {
  return now.getTime() - Date.parse(issuedAt) > FORECAST_FRESH_HOURS * millisecondsInHour;
}
