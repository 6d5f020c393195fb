import type { Walker, WalkLeg } from "../../contract/journeys";
import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { paceOf } from "../../pace/pace";
import type { Graph } from "../../routing/graph/graph";
import { planOnGraph } from "../../routing/plan/plan-route";
import { snapPoint } from "../../routing/plan/snap";
import { tripsFrom, tripsTo, type Trip } from "../../routing/plan/trips";
import { travellerOf, type Wishes } from "../../routing/plan/wishes";
import { DETOUR_FACTOR } from "../change-rules";
import type { Access } from "../search/sweep";
import type { Timetable } from "../timetable";
import type { Stop } from "../timetable-data";

/** A point this near to a station or one of its platforms is that station. */
const AT_STATION_M = 30;
/** A stop further than this from any way lies off the map. */
const ON_MAP_M = 100;
const MAX_ESTIMATE_M = 1_000;
const FIRST_BUDGET_MIN = 40;
const MAX_WALK_MIN = 300;
const MAX_STATIONS = 60;

export interface Network {
  timetable: Timetable;
  /** Without a map, journeys still run from stop to stop. */
  graph: Graph | undefined;
}

export type WalkFigures = Pick<WalkLeg, "distanceM" | "ascentM" | "descentM" | "maxGrade" | "ungradedM" | "isEstimate">;

export interface Walk extends Access {
  figures: WalkFigures;
}

export function estimatedFigures(apartM: number): WalkFigures {
  const distanceM = Math.round(apartM * DETOUR_FACTOR);
  return { distanceM, ascentM: 0, descentM: 0, maxGrade: null, ungradedM: distanceM, isEstimate: true };
}

/** The walks between one end of a journey and the stops around it, on the trail graph and at the walker's pace. */
export class Walks {
  private readonly wishes: Wishes;
  private readonly lines = new Map<Stop, Point[]>();
  private found: Walk[] = [];
  private searchedMin = 0;

  constructor(
    private readonly network: Network,
    readonly point: Point,
    private readonly end: "start" | "end",
    { gradeLimit, flatSpeedKmh, climbRateMh }: Walker,
    private readonly at: Date,
  ) {
    this.wishes = { profile: "hike", gradeLimit, flatSpeedKmh, climbRateMh };
  }

  /** To the nearest stop, and to all that take up to so much longer. Shortest first. */
  within(extraMin: number): Walk[] {
    const isAtStation = this.network.timetable.stations.indexesNear(this.point, AT_STATION_M).length > 0;
    const firstBudgetMin = isAtStation ? Math.max(1, extraMin) : FIRST_BUDGET_MIN;
    const nearest = this.upTo(firstBudgetMin)[0] ?? this.upTo(MAX_WALK_MIN)[0];
    return nearest ? this.upTo(Math.min(MAX_WALK_MIN, nearest.seconds / 60 + extraMin)) : [];
  }

  upTo(budgetMin: number): Walk[] {
    if (budgetMin > this.searchedMin) {
      this.found = this.search(budgetMin).sort((a, b) => a.seconds - b.seconds);
      this.searchedMin = budgetMin;
    }
    return this.found.filter(({ seconds }) => seconds <= budgetMin * 60);
  }

  minutesOnTheLevel(distanceM: number): number {
    return (distanceM / 1000 / paceOf(this.wishes).flatSpeedKmh) * 60;
  }

  lineOf({ stop, figures }: Walk): Point[] {
    const { graph, timetable } = this.network;
    const waypoints = [this.point, timetable.pointOf(stop)];
    if (this.end === "end") waypoints.reverse();
    if (figures.isEstimate || !graph) return waypoints;
    if (!this.lines.has(stop)) {
      const { geometry } = planOnGraph(graph, { ...this.wishes, waypoints }, { now: this.at });
      const line = geometry.map(({ lat, lon }) => ({ lat, lon }));
      this.lines.set(stop, line);
    }
    return this.lines.get(stop)!;
  }

  private search(budgetMin: number): Walk[] {
    const { timetable, graph } = this.network;
    const stations = timetable.stations.indexesNear(this.point, budgetMin / this.minutesOnTheLevel(1), {
      limit: MAX_STATIONS,
    });
    const apartM = (stop: Stop): number => planeDistanceM(this.point, timetable.pointOf(stop));
    const here = stations.find(
      (station) =>
        planeDistanceM(this.point, timetable.stations.pointAt(station)) <= AT_STATION_M ||
        timetable.stopsOf(station).some((stop) => apartM(stop) <= AT_STATION_M),
    );
    const stops = stations.flatMap((station) => timetable.stopsOf(station));
    const points = stops.map((stop) => timetable.pointOf(stop));
    const ownGapM = this.gapAt(this.point);
    const query = { ...this.wishes, now: this.at, budgetMin };
    const route = this.end === "start" ? tripsFrom : tripsTo;
    const trips = graph && stops.length > 0 && ownGapM < Infinity ? route(graph, this.point, points, query) : [];

    return stops.flatMap((stop, index) => {
      if (timetable.stationOf(stop) === here) return this.estimate(stop, 0);
      const trip = trips[index];
      if (trip && trip.gapM <= ON_MAP_M) return trip.steepUngraded ? [] : this.routed(stop, trip, ownGapM);
      const isOffMap = apartM(stop) <= MAX_ESTIMATE_M && this.gapAt(points[index]!) > ON_MAP_M;
      return isOffMap ? this.estimate(stop, apartM(stop)) : [];
    });
  }

  private gapAt(point: Point): number {
    const { graph } = this.network;
    const snap = graph && snapPoint(graph, point, travellerOf(this.wishes, this.at));
    return typeof snap === "object" ? snap.gapM : Infinity;
  }

  private routed(stop: Stop, trip: Trip, ownGapM: number): Walk {
    const { durationMin, gapM, distanceM, ascentM, descentM, maxGrade, ungradedM } = trip;
    const seconds = 60 * Math.ceil(durationMin + this.minutesOnTheLevel(gapM + ownGapM));
    return { stop, seconds, figures: { distanceM, ascentM, descentM, maxGrade, ungradedM, isEstimate: false } };
  }

  private estimate(stop: Stop, apartM: number): Walk {
    const figures = estimatedFigures(apartM);
    return { stop, seconds: 60 * Math.ceil(this.minutesOnTheLevel(figures.distanceM)), figures };
  }
}
