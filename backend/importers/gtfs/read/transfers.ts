import { planeDistanceM } from "@gratweg/core/geo/plane";
import { ANY, estimateChangeSeconds, NO_CHANGE, STAY_ON_BOARD } from "@gratweg/core/transit/change-rules";
import type { ChangeRules } from "@gratweg/core/transit/timetable-data";
import { firstStopOf, lastStopOf, throughTrips } from "./blocks";
import { NO_COURSE, type Courses } from "./courses";
import type { Lines } from "./lines";
import type { Stops } from "./stops";
import type { Tables } from "./tables";
import type { Trips } from "./trips";

/** By transfer_type: a connection that waits, none, and one in the same vehicle. The others take time. */
const FIXED_SECONDS = new Map([
  ["1", 0],
  ["3", NO_CHANGE],
  ["4", STAY_ON_BOARD],
]);
const OPTIONAL = [
  "from_stop_id",
  "to_stop_id",
  "from_route_id",
  "to_route_id",
  "from_trip_id",
  "to_trip_id",
  "min_transfer_time",
] as const;

type Pair = [from: number, to: number];

interface Rule {
  stops: Pair;
  lines: Pair;
  trips: Pair;
  seconds: number;
  /** How many of its stops it names itself, and not by their station. A block's rule counts less than any. */
  named: number;
}

export async function readChangeRules(
  tables: Tables,
  { stops, lines, trips }: { stops: Stops; lines: Lines; trips: Trips },
  courses: Courses,
): Promise<ChangeRules> {
  const rules: Rule[] = [];
  for (const [from, to] of throughTrips(trips, courses)) {
    const stop = firstStopOf(courses, to);
    rules.push({ stops: [stop, stop], lines: [ANY, ANY], trips: [from, to], seconds: STAY_ON_BOARD, named: -1 });
  }

  const { lats, lons } = stops.data.stops;
  const estimate = (from: number, to: number): number =>
    estimateChangeSeconds(planeDistanceM({ lat: lats[from]!, lon: lons[from]! }, { lat: lats[to]!, lon: lons[to]! }));
  const stopsOf = (id: string, trip: number, endOf: typeof firstStopOf): number[] =>
    id || trip === ANY ? stops.under(id) : [endOf(courses, trip)];

  await tables.read("transfers.txt", { needed: ["transfer_type"], optional: OPTIONAL }, (row) => {
    const ofLines = pairOf(lines.numbers, row.from_route_id, row.to_route_id);
    const ofTrips = pairOf(trips.numbers, row.from_trip_id, row.to_trip_id);
    if (!ofLines || !ofTrips?.every((trip) => courses.ofTrip[trip] !== NO_COURSE)) return "unknown route or trip";
    const froms = stopsOf(row.from_stop_id, ofTrips[0], lastStopOf);
    const tos = stopsOf(row.to_stop_id, ofTrips[1], firstStopOf);
    if (froms.length === 0 || tos.length === 0) return "unknown stop";
    const least = /^\d{1,6}$/.test(row.min_transfer_time) ? Number(row.min_transfer_time) : undefined;
    const named = Number(stops.numbers.has(row.from_stop_id)) + Number(stops.numbers.has(row.to_stop_id));
    for (const from of froms) {
      for (const to of tos) {
        const seconds = FIXED_SECONDS.get(row.transfer_type) ?? least ?? estimate(from, to);
        rules.push({ stops: [from, to], lines: ofLines, trips: ofTrips, seconds, named });
      }
    }
  });
  return packRules(rules, lats.length);
}

function pairOf(numbers: Map<string, number>, fromId: string, toId: string): Pair | undefined {
  const [from, to] = [fromId ? numbers.get(fromId) : ANY, toId ? numbers.get(toId) : ANY];
  return from === undefined || to === undefined ? undefined : [from, to];
}

/** As the reference ranks them: one trip outweighs two routes. */
function particularity({ lines, trips }: Rule): number {
  const weigh = (end: 0 | 1): number => (trips[end] !== ANY ? 3 : Number(lines[end] !== ANY));
  return weigh(0) + weigh(1);
}

function packRules(rules: Rule[], stopCount: number): ChangeRules {
  const pair = ({ stops: [from, to] }: Rule): number => from * stopCount + to;
  rules.sort((a, b) => pair(a) - pair(b) || particularity(a) - particularity(b) || a.named - b.named);
  return {
    pairs: Float64Array.from(rules, pair),
    fromLines: Int32Array.from(rules, ({ lines }) => lines[0]),
    toLines: Int32Array.from(rules, ({ lines }) => lines[1]),
    fromTrips: Int32Array.from(rules, ({ trips }) => trips[0]),
    toTrips: Int32Array.from(rules, ({ trips }) => trips[1]),
    seconds: Int32Array.from(rules, ({ seconds }) => seconds),
  };
}
