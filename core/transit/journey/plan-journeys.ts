import {
  JOURNEYS_PER_PAGE,
  type Journey,
  type JourneyOptions,
  type JourneyProblem,
  type JourneyRequest,
} from "../../contract/journeys";
import { planeDistanceM } from "../../geo/plane";
import { coverageOn, worseCoverage } from "../coverage";
import type { Connection, Relation } from "../search/connection";
import { firstConnection, lastConnection } from "../search/ranges";
import { BACKWARD, FORWARD } from "../search/sense";
import type { Timetable } from "../timetable";
import { secondsOf, travelDayOf, type Day } from "../transit-day";
import { journeyOf } from "./legs";
import { pageOfConnections } from "./page";
import { Walks, type Network, type Walk } from "./walks";

/** How much longer than to the nearest stop one walks to another, and at most what share of the whole way. */
const USUAL_WALK = { extraMin: 20, share: 1 / 4 };
/** Where that gives no connection all day, such as beside a stop that is served only in summer. */
const LONG_WALK = { extraMin: 120, share: 1 / 2 };
const WALKS_TO_TRY = [
  [USUAL_WALK, USUAL_WALK],
  [LONG_WALK, USUAL_WALK],
  [USUAL_WALK, LONG_WALK],
  [LONG_WALK, LONG_WALK],
] as const;

interface WalkedRelation extends Relation {
  starts: Walk[];
  ends: Walk[];
}

export function noJourneys(problem: JourneyProblem): JourneyOptions {
  return {
    journeys: [],
    last: null,
    missedLast: null,
    firstNextDay: null,
    problem,
    coverage: "missing",
    timetables: [],
  };
}

export function planJourneys(network: Network, request: JourneyRequest): JourneyOptions {
  const { timetable } = network;
  const { from, to, departAt, arriveBy, limit = JOURNEYS_PER_PAGE.default } = request;
  const at = new Date((departAt ?? arriveBy)!);
  const time = secondsOf(at);
  const [setOut, getIn] = [new Walks(network, from, "start", request, at), new Walks(network, to, "end", request, at)];
  const wholeWayMin = setOut.minutesOnTheLevel(planeDistanceM(from, to));
  const relate = ([atStart, atEnd]: (typeof WALKS_TO_TRY)[number]): WalkedRelation => ({
    timetable,
    starts: setOut.within(Math.min(atStart.extraMin, atStart.share * wholeWayMin)),
    ends: getIn.within(Math.min(atEnd.extraMin, atEnd.share * wholeWayMin)),
  });
  const describe = ({ starts, ends }: WalkedRelation, { rides }: Connection): Journey =>
    journeyOf(rides, { walks: setOut, usable: starts }, { walks: getIn, usable: ends }, request);

  function withLeastWalking(
    search: (relation: Relation) => Connection | null,
  ): { relation: WalkedRelation; journey: Journey } | undefined {
    const tried = new Set<string>();
    for (const walks of WALKS_TO_TRY) {
      const relation = relate(walks);
      const stops = `${relation.starts.length} ${relation.ends.length}`;
      const found = tried.has(stops) ? null : search(relation);
      if (found) return { relation, journey: describe(relation, found) };
      tried.add(stops);
    }
    return undefined;
  }

  const usual = relate(WALKS_TO_TRY[0]);
  const [start, end] = [usual.starts[0], usual.ends[0]];
  if (!start || !end) return noJourneys(start ? "noStopAtEnd" : "noStopAtStart");
  const day = travelDayOf(time, timetable.zoneOf(start.stop));
  const validity = validityOf(timetable, usual, day);
  if (timetable.stationOf(start.stop) === timetable.stationOf(end.stop)) {
    return { ...noJourneys("withinWalk"), ...validity };
  }

  const last = withLeastWalking((relation) => lastConnection(relation, day));
  const next = withLeastWalking((relation) => firstConnection(relation, day + 1));
  const relation = (last ?? next)?.relation ?? usual;
  const page = pageOfConnections(relation, departAt ? FORWARD : BACKWARD, time, limit);
  const hasLeft = last !== undefined && secondsOf(last.journey.depart) < time;
  const whyNone = validity.coverage === "covered" ? "noConnection" : "noTimetable";
  return {
    journeys: page.map((connection) => describe(relation, connection)),
    last: last && !hasLeft ? last.journey : null,
    missedLast: hasLeft ? last.journey : null,
    firstNextDay: next?.journey ?? null,
    problem: last || next || page.length > 0 ? null : whyNone,
    ...validity,
  };
}

function validityOf(
  timetable: Timetable,
  { starts, ends }: Relation,
  day: Day,
): Pick<JourneyOptions, "coverage" | "timetables"> {
  const [atStart, atEnd] = [starts.map(({ stop }) => stop), ends.map(({ stop }) => stop)];
  return {
    coverage: worseCoverage(coverageOn(timetable.notesAt(atStart), day), coverageOn(timetable.notesAt(atEnd), day)),
    timetables: timetable.notesAt([...atStart, ...atEnd]),
  };
}
