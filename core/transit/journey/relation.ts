import type { Journey, JourneyRequest } from "../../contract/journeys";
import { planeDistanceM } from "../../geo/plane";
import type { Connection, Relation } from "../search/searcher";
import type { Timetable } from "../timetable";
import { journeyOf } from "./legs";
import type { Walk, Walks } from "./walks";

/** How much longer than to the nearest stop one walks to another, and at most what share of the whole way. */
export const USUAL_WALK = { extraMin: 20, share: 1 / 4 };
/** Where that gives no connection all day, such as beside a stop that is served only in summer. */
const LONG_WALK = { extraMin: 120, share: 1 / 2 };
export const WALKS_TO_TRY = [
  [USUAL_WALK, USUAL_WALK],
  [LONG_WALK, USUAL_WALK],
  [USUAL_WALK, LONG_WALK],
  [LONG_WALK, LONG_WALK],
] as const;
export type WalkLengths = (typeof WALKS_TO_TRY)[number];

export interface WalkedRelation extends Relation {
  setOut: Walks;
  getIn: Walks;
  starts: Walk[];
  ends: Walk[];
}

/** The stops that a journey between two points may use. */
export function relationBetween(
  timetable: Timetable,
  setOut: Walks,
  getIn: Walks,
  [atStart, atEnd]: WalkLengths = WALKS_TO_TRY[0],
): WalkedRelation {
  const wholeWayMin = setOut.minutesOnTheLevel(planeDistanceM(setOut.point, getIn.point));
  return {
    timetable,
    setOut,
    getIn,
    starts: setOut.within(Math.min(atStart.extraMin, atStart.share * wholeWayMin)),
    ends: getIn.within(Math.min(atEnd.extraMin, atEnd.share * wholeWayMin)),
  };
}

export function journeyOn(
  { setOut, getIn, starts, ends }: WalkedRelation,
  { rides }: Connection,
  labels: Pick<JourneyRequest, "direction" | "routeId">,
): Journey {
  return journeyOf(rides, { walks: setOut, usable: starts }, { walks: getIn, usable: ends }, labels);
}
