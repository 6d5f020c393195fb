import { Column } from "@gratweg/core/routing/build/column";
import { CALL } from "@gratweg/core/transit/timetable-data";
import { groupIndexes } from "../group-indexes";
import { Courses, NO_COURSE } from "./courses";
import type { Lines } from "./lines";
import type { Stops } from "./stops";
import type { Row, Tables } from "./tables";
import { NO_TIME, timeCalls, type StopTime } from "./trip-times";
import type { Trips } from "./trips";
import { readTime, type Texts } from "./values";

const TABLE = "stop_times.txt";
const COLUMNS = {
  needed: ["trip_id", "stop_id", "stop_sequence", "arrival_time", "departure_time"],
  optional: ["pickup_type", "drop_off_type", "stop_headsign", "timepoint"],
} as const;
type StopTimeRow = Row<(typeof COLUMNS)[keyof typeof COLUMNS][number]>;

/** By pickup_type and drop_off_type. */
const PICK_UP = [0, CALL.noPickUp, CALL.bookPickUp, CALL.askPickUp];
const DROP_OFF = [0, CALL.noDropOff, CALL.bookDropOff, CALL.askDropOff];
const FIELDS = ["sequence", "stop", "arrival", "departure", "flags", "headsign"] as const;

interface Known {
  trips: Trips;
  stops: Stops;
  lines: Lines;
  texts: Texts;
}

/** Holds one trip's rows at a time. Trips whose rows do not stand together are gathered in a second reading. */
export async function readStopTimes(tables: Tables, known: Known): Promise<Courses> {
  const { trips, stops, lines } = known;
  const courses = new Courses(trips.numbers.size);
  const faults = new Map<number, string>();
  function settle(trip: number, rows: StopTime[]): void {
    const calls = timeCalls(rows, stops.data.stops);
    courses.ofTrip[trip] = NO_COURSE;
    if (typeof calls === "string") return void faults.set(trip, calls);
    const booked = lines.onDemand.has(trips.lines[trip]!) ? CALL.bookPickUp : 0;
    const loose = trips.frequencies.get(trip)?.some(({ isExact }) => !isExact) ? CALL.approximate : 0;
    for (const call of calls) call.flags |= booked | loose;
    courses.set(trip, trips.lines[trip]!, calls);
  }

  const isSeen = new Uint8Array(trips.numbers.size);
  const scattered = new Set<number>();
  let open: { id: string; trip: number | undefined; rows: StopTime[] } | undefined;
  function close(): void {
    if (open?.trip === undefined) return;
    if (isSeen[open.trip]) scattered.add(open.trip);
    else settle(open.trip, open.rows);
    isSeen[open.trip] = 1;
  }
  await tables.read(TABLE, COLUMNS, (row) => {
    if (row.trip_id !== open?.id) {
      close();
      open = { id: row.trip_id, trip: trips.numbers.get(row.trip_id), rows: [] };
    }
    const stopTime = open.trip === undefined ? "unknown trip" : readRow(row, known);
    if (typeof stopTime === "string") return stopTime;
    open.rows.push(stopTime);
  });
  close();
  if (scattered.size > 0) for await (const [trip, rows] of gather(tables, known, scattered)) settle(trip, rows);

  courses.ofTrip.forEach((course, trip) => {
    if (course === NO_COURSE) tables.note(`trips.txt, skipped: ${faults.get(trip) ?? "no stop times"}`);
  });
  return courses;
}

function readRow(row: StopTimeRow, { stops, texts }: Known): StopTime | string {
  const stop = stops.numbers.get(row.stop_id);
  if (stop === undefined) return "unknown stop";
  const [arrives, departs] = [row.arrival_time || row.departure_time, row.departure_time || row.arrival_time];
  const arrival = arrives ? readTime(arrives) : NO_TIME;
  const departure = departs === arrives ? arrival : readTime(departs);
  const sequence = parseInt(row.stop_sequence);
  if (Number.isNaN(arrival + departure + sequence)) return "no valid time or sequence";
  const flags =
    (PICK_UP[Number(row.pickup_type)] ?? 0) |
    (DROP_OFF[Number(row.drop_off_type)] ?? 0) |
    (row.timepoint === "0" ? CALL.approximate : 0);
  return { sequence, stop, arrival, departure, flags, headsign: texts.add(row.stop_headsign) };
}

async function* gather(tables: Tables, known: Known, wanted: Set<number>): AsyncGenerator<[number, StopTime[]]> {
  const [owners, packed] = [new Column(Uint32Array), new Column(Int32Array)];
  await tables.read(TABLE, COLUMNS, (row) => {
    const trip = known.trips.numbers.get(row.trip_id);
    if (trip === undefined || !wanted.has(trip)) return;
    const stopTime = readRow(row, known);
    if (typeof stopTime === "string") return;
    owners.push(trip);
    for (const field of FIELDS) packed.push(stopTime[field]);
  });
  const [rows, values] = [groupIndexes(owners.values(), known.trips.numbers.size), packed.values()];
  function unpack(row: number): StopTime {
    const stopTime = {} as StopTime;
    FIELDS.forEach((field, index) => (stopTime[field] = values[row * FIELDS.length + index]!));
    return stopTime;
  }
  for (const trip of wanted) yield [trip, Array.from(rows.of(trip), unpack)];
}
