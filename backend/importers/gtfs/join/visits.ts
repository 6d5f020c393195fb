import { hourBit } from "@gratweg/core/transit/call-hours";
import type { FeedData, Guides, TimetableData } from "@gratweg/core/transit/timetable-data";
import { sum } from "d3-array";
import { groupIndexes } from "../group-indexes";

/** Lists the calls of all patterns by stop. */
export function listVisits({
  feeds,
  firstStops,
  firstPatterns,
}: Pick<TimetableData, "feeds" | "firstStops" | "firstPatterns">): Pick<TimetableData, "patternFeeds" | "visits"> &
  Omit<Guides, "shortcuts"> {
  const callCount = sum(feeds, ({ calls }) => calls.stops.length);
  const [stops, owners] = [new Uint32Array(callCount), new Uint32Array(callCount)];
  const [positions, hours] = [new Uint16Array(callCount), new Int32Array(callCount)];
  const patternFeeds = new Uint16Array(firstPatterns.at(-1)!);
  let listed = 0;
  feeds.forEach((feed, index) => {
    const { firstCalls, lines } = feed.patterns;
    patternFeeds.fill(index, firstPatterns[index], firstPatterns[index + 1]);
    lines.forEach((_, pattern) => {
      const called = feed.calls.stops.subarray(firstCalls[pattern], firstCalls[pattern + 1]);
      called.forEach((stop, position) => {
        stops[listed] = firstStops[index]! + stop;
        owners[listed] = firstPatterns[index]! + pattern;
        positions[listed] = position;
        hours[listed++] = hoursOf(feed, pattern, position);
      });
    });
  });
  const { firsts, indexes } = groupIndexes(stops, firstStops.at(-1)!);
  return {
    patternFeeds,
    visits: {
      firsts,
      patterns: indexes.map((call) => owners[call]!),
      positions: positions.map((_, visit) => positions[indexes[visit]!]!),
    },
    hours: hours.map((_, visit) => hours[indexes[visit]!]!),
  };
}

function hoursOf({ patterns, trips, offsets }: FeedData, pattern: number, position: number): number {
  let bits = 0;
  for (let trip = patterns.firstTrips[pattern]!; trip < patterns.firstTrips[pattern + 1]!; trip++) {
    const slot = trips.timings[trip]! + 2 * position;
    bits |= hourBit(trips.starts[trip]! + offsets[slot]!) | hourBit(trips.starts[trip]! + offsets[slot + 1]!);
  }
  return bits;
}
