import {
  JOURNEYS_PER_PAGE,
  type Journey,
  type JourneyOptions,
  type JourneyProblem,
  type JourneyRequest,
} from "../../contract/journeys";
import { coverageOn, worseCoverage } from "../coverage";
import type { Connection, Relation } from "../search/connection";
import { firstConnection, lastConnection } from "../search/ranges";
import { BACKWARD, FORWARD } from "../search/sense";
import type { Timetable } from "../timetable";
import { secondsOf, travelDayOf, type Day } from "../transit-day";
import { pageOfConnections } from "./page";
import { journeyOn, relationBetween, WALKS_TO_TRY, type WalkedRelation, type WalkLengths } from "./relation";
import { Walks, type Network } from "./walks";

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
  const relate = (walks: WalkLengths): WalkedRelation => relationBetween(timetable, setOut, getIn, walks);
  const describe = (relation: WalkedRelation, found: Connection): Journey => journeyOn(relation, found, request);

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
