import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";

/** Enough to go round any massif, such as from Zermatt to Cervinia by Martigny and Aosta. */
const DETOUR_M = 250_000;
const DETOUR_SHARE = 0.5;

/** The ellipse in which a journey may change vehicles. It keeps a regional search from flooding the whole timetable. */
export class Corridor {
  private readonly scale: Point;
  private readonly longestM: number;
  /** Degrees round the start that surely lie inside. Most stops that a search meets are that near. */
  private readonly nearDegrees: number;

  constructor(
    private readonly from: Point,
    private readonly to: Point,
  ) {
    this.scale = metresPerDegree((from.lat + to.lat) / 2);
    this.longestM = this.distanceM(from, to.lat, to.lon) * (1 + DETOUR_SHARE) + DETOUR_M;
    this.nearDegrees = DETOUR_M / 2 / Math.hypot(this.scale.lat, this.scale.lon);
  }

  contains(lat: number, lon: number): boolean {
    const { from, nearDegrees } = this;
    if (Math.abs(lat - from.lat) < nearDegrees && Math.abs(lon - from.lon) < nearDegrees) return true;
    return this.distanceM(from, lat, lon) + this.distanceM(this.to, lat, lon) <= this.longestM;
  }

  private distanceM(end: Point, lat: number, lon: number): number {
    const northM = (lat - end.lat) * this.scale.lat;
    const eastM = (lon - end.lon) * this.scale.lon;
    return Math.sqrt(northM * northM + eastM * eastM);
  }
}
