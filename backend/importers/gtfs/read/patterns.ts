import { Column } from "@gratweg/core/routing/build/column";
import type { FeedData } from "@gratweg/core/transit/timetable-data";
import { SHORTEST_DAY_SECONDS } from "@gratweg/core/transit/transit-day";
import { groupIndexes } from "../group-indexes";
import { NO_COURSE, type Courses } from "./courses";
import type { Trips } from "./trips";

/** A pattern that spans no more cannot be overtaken by its own trips of the next day. */
const MAX_SPAN_SECONDS = SHORTEST_DAY_SECONDS;

interface Start {
  row: number;
  time: number;
}

/** Sorts each course's trips into as few patterns as will keep them from overtaking one another. */
export function buildPatterns(
  trips: Trips,
  courses: Courses,
): Pick<FeedData, "patterns" | "calls" | "trips" | "offsets"> {
  const offsets = courses.offsets.values();
  const keys = new Uint32Array(courses.ofTrip.map((course) => (course === NO_COURSE ? courses.count : course)));
  const tripsByCourse = groupIndexes(keys, courses.count + 1);
  const [lines, firstCalls, firstTrips]: [number[], number[], number[]] = [[], [0], [0]];
  const [callColumn, rowColumn, starts] = [new Column(Uint32Array), new Column(Uint32Array), new Column(Int32Array)];

  for (let course = 0; course < courses.count; course++) {
    const slots = 2 * courses.callCount(course);
    const leads = (a: Start, b: Start, bySeconds: number): boolean => {
      const [ofA, ofB] = [courses.timings[a.row]!, courses.timings[b.row]!];
      for (let slot = 0; slot < (ofA === ofB ? 1 : slots); slot++) {
        if (a.time + offsets[ofA + slot]! + bySeconds > b.time + offsets[ofB + slot]!) return false;
      }
      return true;
    };
    const patterns: Start[][] = [];
    const all = Array.from(tripsByCourse.of(course)).flatMap((row) => startsOf(row, trips, courses));
    for (const start of all.sort((a, b) => a.time - b.time)) {
      const fitting = patterns.find((run) => leads(run.at(-1)!, start, 0) && leads(start, run[0]!, -MAX_SPAN_SECONDS));
      if (fitting) fitting.push(start);
      else patterns.push([start]);
    }
    for (const pattern of patterns) {
      for (let call = courses.firstCalls[course]!; call < courses.firstCalls[course + 1]!; call++)
        callColumn.push(call);
      for (const { row, time } of pattern) {
        rowColumn.push(row);
        starts.push(time);
      }
      lines.push(trips.lines[pattern[0]!.row]!);
      firstCalls.push(callColumn.length);
      firstTrips.push(rowColumn.length);
    }
  }

  const byCall = (values: ArrayLike<number>): Uint32Array => callColumn.values().map((call) => values[call]!);
  const byTrip = (values: ArrayLike<number>): Uint32Array => rowColumn.values().map((row) => values[row]!);
  return {
    offsets,
    patterns: {
      lines: new Uint32Array(lines),
      firstCalls: new Uint32Array(firstCalls),
      firstTrips: new Uint32Array(firstTrips),
    },
    calls: {
      stops: byCall(courses.stops.values()),
      flags: new Uint8Array(byCall(courses.flags.values())),
      headsigns: byCall(courses.headsigns.values()),
    },
    trips: {
      starts: starts.values(),
      rows: rowColumn.values(),
      timings: byTrip(courses.timings),
      services: byTrip(trips.services),
      headsigns: byTrip(trips.headsigns),
      names: byTrip(trips.names),
    },
  };
}

function startsOf(row: number, trips: Trips, courses: Courses): Start[] {
  const frequencies = trips.frequencies.get(row);
  if (!frequencies) return [{ row, time: courses.starts[row]! }];
  return frequencies.flatMap(({ start, end, headway }) =>
    Array.from({ length: Math.ceil((end - start) / headway) }, (_, index) => ({ row, time: start + index * headway })),
  );
}
