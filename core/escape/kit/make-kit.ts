import { LINE_TOO_LONG_CODE, MAX_ESCAPE_LINE_KM, type EscapeKit, type EscapeRequest } from "../../contract/escape";
import type { PlaceType } from "../../contract/places";
import { Refusal } from "../../contract/refusal";
import { onceForEach } from "../../functions/once-for-each";
import { distancesAlong } from "../../geo/line";
import type { Point } from "../../geo/point";
import { isOnFoot } from "../../pace/pace";
import type { PlaceIndex } from "../../places/place-index";
import { HUTS_ALONG, type Surroundings } from "../../places/radar";
import type { Path, Position } from "../../routing/graph/position";
import { travellerOf } from "../../routing/plan/wishes";
import { ArcCosts } from "../../routing/search/arc-costs";
import { OUTWARD } from "../../routing/search/frontier";
import { findPaths, type Budget } from "../../routing/search/path-tree";
import type { Timetable } from "../../transit/timetable";
import { secondsOf, travelDayOf } from "../../transit/transit-day";
import { doorOf, easiestRules, mostSensibleEffort, waryOf, wayUnderfoot } from "../easiest-way";
import { spacedPoints } from "../spaced-points";
import { CORRIDOR_STEP_M, corridorAlong } from "./corridor";
import { Homeward } from "./homeward";
import { packNetwork } from "./pack-network";
import { StopTimes } from "./stop-times";

const EXIT_STEP_M = { onFoot: 750, byBike: 3_000 };
const LONGEST_WAY: Budget = { most: 15_000, spentOn: (_, { lengthCm }) => lengthCm / 100 };
/** From each point of the route: how many are tried, nearest first, and how many of the easiest are kept. */
const SHELTERS = { hut: { tried: 12, kept: 4 }, inn: { tried: 12, kept: 2 }, stop: { tried: 60, kept: 2 } };

export type UnlistedKit = Pick<EscapeKit, "network" | "stops"> & { hutIds: string[] };

/** One kind of place to escape to. */
interface Shelters {
  type: PlaceType & keyof typeof SHELTERS;
  index: PlaceIndex;
  doorAt: (at: number) => Position | null;
  kept: Set<number>;
  /** Whether one is worth keeping although the others are easier to reach. */
  addsTo?: (at: number, easier: number[]) => boolean;
}

/** Cuts out the corridor of a line, and the easiest ways from all along it to huts and stops, however far they lead. */
export function makeEscapeKit(
  { graph, places }: Surroundings,
  timetable: Timetable | undefined,
  { geometry, rides = [], home, ...wishes }: EscapeRequest,
  now: Date,
): UnlistedKit {
  if (distancesAlong(geometry).at(-1)! > MAX_ESCAPE_LINE_KM * 1000) {
    throw new Refusal(422, LINE_TOO_LONG_CODE, `Escape routes are kept for up to ${MAX_ESCAPE_LINE_KM} km.`);
  }
  const wary = waryOf(travellerOf(wishes, now));
  const costs = new ArcCosts(graph, easiestRules(graph, wary, Infinity));
  const times = timetable && new StopTimes(timetable, travelDayOf(secondsOf(now)));
  const sheltersIn = (index: PlaceIndex, type: Shelters["type"]): Shelters => {
    return { type, index, kept: new Set(), doorAt: onceForEach((at) => doorOf(graph, index.pointAt(at), wary)) };
  };
  const [huts, inns] = [sheltersIn(places, "hut"), sheltersIn(places, "inn")];
  const stops = times && { ...sheltersIn(timetable.stations, "stop"), addsTo: times.outlasts.bind(times) };

  const alongside = spacedPoints(geometry, rides, CORRIDOR_STEP_M);
  const edges = corridorAlong(graph, alongside, { ...wary, day: null });
  // No easy way leads to a hut on hard ground, but the route and its corridor may.
  for (const point of alongside) {
    for (const hut of places.indexesNear(point, HUTS_ALONG.withinM, { types: ["hut"] })) huts.kept.add(hut);
  }
  for (const point of spacedPoints(geometry, rides, EXIT_STEP_M[isOnFoot(wary.profile) ? "onFoot" : "byBike"])) {
    const start = wayUnderfoot(graph, point, wary)?.position;
    if (!start) continue;
    const search = (doors: (Position | null)[]): (Path | null)[] =>
      findPaths(graph, costs, start, doors, { sense: OUTWARD, budget: LONGEST_WAY });
    for (const { arcs } of keepEasiest(stops ? [huts, inns, stops] : [huts, inns], point, search)) {
      for (const arc of arcs) edges.add(arc >> 1);
    }
  }

  const homeward = timetable && home && new Homeward({ graph, timetable }, geometry[0]!, home, now);
  return {
    network: packNetwork(graph, edges),
    hutIds: [...huts.kept, ...inns.kept].map((hut) => places.idAt(hut)),
    stops: stops ? times.pack([...stops.kept], homeward) : [],
  };
}

/** One search serves all kinds. Gives the ways to those that it keeps. */
function keepEasiest(kinds: Shelters[], from: Point, search: (doors: (Position | null)[]) => (Path | null)[]): Path[] {
  const tried = kinds.flatMap((kind) => {
    const options = { types: [kind.type], limit: SHELTERS[kind.type].tried };
    return kind.index.indexesNear(from, LONGEST_WAY.most, options).map((at) => ({ kind, at }));
  });
  const reached = search(tried.map(({ kind, at }) => kind.doorAt(at)))
    .flatMap((path, index) => (path ? { ...tried[index]!, path } : []))
    .sort((a, b) => a.path.cost - b.path.cost);

  const easierOf = onceForEach((_: Shelters): number[] => []);
  const easiest = reached.filter(({ kind, at }) => {
    const easier = easierOf(kind);
    const isKept = easier.length < SHELTERS[kind.type].kept || kind.addsTo?.(at, easier);
    if (isKept) easier.push(at);
    return isKept;
  });
  // By the furthest stop, since the nearer ones may be lifts that have closed.
  const toStop = easiest.filter(({ kind }) => kind.type === "stop").at(-1)?.path.cost ?? Infinity;
  const sensible = easiest.filter(({ path }) => path.cost / 10 <= mostSensibleEffort(toStop / 10));
  for (const { kind, at } of sensible) kind.kept.add(at);
  return sensible.map(({ path }) => path);
}
