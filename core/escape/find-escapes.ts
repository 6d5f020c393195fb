import { least, min } from "d3-array";
import type { EscapeStop } from "../contract/escape";
import type { PlaceDetail } from "../contract/places";
import type { RoutePlan } from "../contract/planning";
import { planeDistanceM } from "../geo/plane";
import { ridesIn } from "../lifts/rides";
import { judgeArrival, type Reach } from "../places/reach-in-time";
import { gradeRank } from "../routing/grade";
import type { Path } from "../routing/graph/position";
import { mostSensibleEffort } from "./easiest-way";
import { spacedPoints } from "./spaced-points";
import { serviceOnArrival, type StopService } from "./stop-service";
import type { EscapeArea, WayOut, WaysOut } from "./ways-out";

const MOST_SHOWN = { confirmed: 3, unconfirmed: 2 };
/** A long tour's kit holds hundreds, and a phone must answer at once. */
const MOST_JUDGED = 20;
/** Ways that leave hard ground by about as little of it count as equal. */
const HARD_TOLERANCE = 1.2;
const CLIMB_WORTH_SAVING_M = 200;
const PAST_A_SERVED_STOP_MIN = 90;
const REJOIN = { stepM: 25, mostTried: 400 };

export type Escape = WayOut &
  ({ kind: "hut"; hut: PlaceDetail; reach: Reach } | { kind: "stop"; stop: EscapeStop; service: StopService });

/** Each list has the easiest first. */
export interface Escapes {
  /** Huts that are open on arrival, and stops that are still served. */
  confirmed: Escape[];
  /** Of which that is not known, or a stop that is at least on a road. Only those easier than any confirmed one. */
  unconfirmed: Escape[];
}

export function findEscapes(area: EscapeArea, ways: WaysOut): Escapes {
  const goals = [...area.huts, ...area.stops];
  const found = choose(judge(area, ways.pathsTo(goals), ways));
  const [first] = [...found.confirmed, ...found.unconfirmed];
  if (!first?.hard.lengthM || first.plan.ascentM < CLIMB_WORTH_SAVING_M) return found;

  // The shortest way off hard ground may lead back over the top, which thunder or tired legs rule out.
  const down = choose(judge(area, ways.directPathsTo(goals), ways).filter((way) => savesClimb(way, first)));
  const withWayDown = (list: keyof Escapes): Escape[] => {
    const [way] = down[list];
    if (!way) return found[list];
    const others = found[list].filter((other) => other === first || goalOf(other) !== goalOf(way));
    return [...others.slice(0, 1), way, ...others.slice(1)].slice(0, MOST_SHOWN[list]);
  };
  return { confirmed: withWayDown("confirmed"), unconfirmed: withWayDown("unconfirmed") };
}

function goalOf(escape: Escape): PlaceDetail | EscapeStop {
  return escape.kind === "hut" ? escape.hut : escape.stop;
}

/** On ground of no harder kind. */
function savesClimb({ plan }: WayOut, { plan: other }: WayOut): boolean {
  return (
    plan.ascentM <= other.ascentM - CLIMB_WORTH_SAVING_M &&
    gradeRank(plan.maxGrade) <= gradeRank(other.maxGrade) &&
    plan.warnings.every(({ kind }) => other.warnings.some((warning) => warning.kind === kind))
  );
}

function judge({ huts, stops }: EscapeArea, paths: (Path | null)[], ways: WaysOut): Escape[] {
  const toHuts = easiest(huts, paths, ways).flatMap(([hut, way]): Escape[] =>
    hut.opening ? [{ ...way, kind: "hut", hut, reach: judgeArrival(hut.opening, way.arrival) }] : [],
  );
  const toStops = easiest(stops, paths.slice(huts.length), ways).map(([stop, way]): Escape => ({
    ...way,
    kind: "stop",
    stop,
    service: serviceOnArrival(stop, way.arrival),
  }));
  return [...toHuts, ...toStops].filter((escape) => isConfirmed(escape) || isWorthKnowing(escape));
}

function choose(useful: Escape[]): Escapes {
  // An open door is no reason to cross more hard ground than it takes to get off the mountain.
  const sure = useful.filter((escape) => isConfirmed(escape) || escape.kind === "stop");
  const leastHard = min(sure.length > 0 ? sure : useful, ({ hard }) => hard.cost) ?? 0;
  const gentle = useful.filter(({ hard }) => hard.cost <= leastHard * HARD_TOLERANCE).sort(byEffort);
  const mostEffort = mostSensibleEffort(gentle.find(({ kind }) => kind === "stop")?.effort ?? Infinity);
  const served = gentle.find((escape) => escape.kind === "stop" && isConfirmed(escape));
  const mostMin = (served?.minutes ?? Infinity) + PAST_A_SERVED_STOP_MIN;
  const offered = gentle.filter(
    ({ effort, minutes }) => effort <= mostEffort && (minutes <= mostMin || effort < served!.effort),
  );

  const confirmed = withEachKind(offered.filter(isConfirmed), MOST_SHOWN.confirmed);
  const easier = offered.filter(({ effort }) => effort < (confirmed[0]?.effort ?? Infinity));
  return { confirmed, unconfirmed: withEachKind(easier, MOST_SHOWN.unconfirmed) };
}

/** To wherever the route is easiest to get back to. */
export function findWayBack({ geometry, stretches }: RoutePlan, ways: WaysOut): WayOut | null {
  const here = ways.start.position.point;
  const nearest = spacedPoints(geometry, ridesIn(stretches), REJOIN.stepM)
    .map((point) => ({ ...point, apartM: planeDistanceM(here, point) }))
    .sort((a, b) => a.apartM - b.apartM)
    .slice(0, REJOIN.mostTried);
  const path = least(ways.pathsTo(nearest), (found) => found?.cost ?? Infinity);
  return path ? ways.describe(path) : null;
}

function easiest<Goal>(goals: readonly Goal[], paths: (Path | null)[], { describe }: WaysOut): [Goal, WayOut][] {
  return goals
    .flatMap((goal, at) => (paths[at] ? { goal, path: paths[at] } : []))
    .sort((a, b) => a.path.cost - b.path.cost)
    .slice(0, MOST_JUDGED)
    .map(({ goal, path }) => [goal, describe(path)]);
}

function isConfirmed(escape: Escape): boolean {
  return escape.kind === "hut" ? escape.reach.status.state === "open" : escape.service.state === "served";
}

function leadsHome(escape: Escape): boolean {
  return escape.kind === "stop" && escape.service.state === "served" && escape.service.leadsHome === true;
}

/** An inn that may be shut offers no roof, and a lift that has stopped leaves one on the mountain. */
function isWorthKnowing(escape: Escape): boolean {
  if (escape.kind === "hut") return escape.hut.type === "hut" && escape.reach.verdict === "unknown";
  return escape.stop.vehicles.some((vehicle) => vehicle !== "cableCar" && vehicle !== "funicular");
}

/** The first few, among them the first hut, the first stop and the first stop that leads home. */
function withEachKind(escapes: Escape[], most: number): Escape[] {
  const firsts = escapes.filter((escape) => escape === escapes.find(({ kind }) => kind === escape.kind));
  const homeward = escapes.filter(leadsHome).slice(0, 1);
  return [...new Set([...firsts, ...homeward, ...escapes])].slice(0, most).sort(byEffort);
}

function byEffort(a: Escape, b: Escape): number {
  return a.effort - b.effort;
}
