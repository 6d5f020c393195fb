import {
  JOURNEYS_PER_PAGE,
  type Journey,
  type JourneyOptions,
  type JourneyProblem,
  type JourneyRequest,
} from "../../contract/journeys";
import { onceForEach } from "../../functions/once-for-each";
import { coverageOn, worseCoverage } from "../coverage";
import type { Connection, Relation } from "../search/searcher";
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
  const relations = new Map<string, WalkedRelation>();
  /** Longer walks that lead to no more stops give the same relation. */
  function relate(walks: WalkLengths): WalkedRelation {
    const relation = relationBetween(timetable, setOut, getIn, walks);
    const stops = `${relation.starts.length} ${relation.ends.length}`;
    if (!relations.has(stops)) relations.set(stops, relation);
    return relations.get(stops)!;
  }
  const describe = (relation: WalkedRelation, found: Connection): Journey => journeyOn(relation, found, request);

  function withLeastWalking(
    search: (relation: Relation) => Connection | null,
  ): { relation: WalkedRelation; journey: Journey } | undefined {
    const searchOnce = onceForEach(search);
    // The longest walks include all others.
    if (!searchOnce(relate(WALKS_TO_TRY[0])) && !searchOnce(relate(WALKS_TO_TRY.at(-1)!))) return undefined;
    const relation = relate(WALKS_TO_TRY.find((walks) => searchOnce(relate(walks)))!);
    return { relation, journey: describe(relation, searchOnce(relation)!) };
  }

  const usual = relate(WALKS_TO_TRY[0]);
  const [start, end] = [usual.starts[0], usual.ends[0]];
  if (!start || !end) return noJourneys(start ? "noStopAtEnd" : "noStopAtStart");
  const day = travelDayOf(time, timetable.zoneOf(start.stop));
  const validity = validityOf(timetable, usual, day);
  if (timetable.stationOf(start.stop) === timetable.stationOf(end.stop)) {
    return { ...noJourneys("withinWalk"), ...validity };
  }

  const nextOn = onceForEach((relation: Relation) => firstConnection(relation, day + 1));
  const last = withLeastWalking((relation) => lastConnection(relation, day, nextOn(relation)));
  const next = withLeastWalking(nextOn);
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
