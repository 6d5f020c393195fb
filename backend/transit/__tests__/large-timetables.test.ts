import { bestConnection } from "@gratweg/core/transit/search/connection";
import { quickestConnection } from "@gratweg/core/transit/search/quickest";
import { Searcher } from "@gratweg/core/transit/search/searcher";
import { BACKWARD, FORWARD } from "@gratweg/core/transit/search/sense";
import { Timetable } from "@gratweg/core/transit/timetable";
import { calendarDayOf, secondsOf, travelDayStart } from "@gratweg/core/transit/transit-day";
import { gtfsTime } from "@gratweg/dev/formats/gtfs";
import { seededRandom } from "@gratweg/dev/simulator/random";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { range } from "d3-array";
import { beforeAll, describe, expect, test } from "vitest";
import { plainSearch } from "./plain-search";
import { timetableOf } from "./tiny-timetable";

const HOUR = 3600;
const platformsOf = (timetable, station) => timetable.stopsOf(station).map((stop) => ({ stop, seconds: 0 }));

/** Gives how many of the seeded pairs had a journey. */
function compareWithPlainSearch(timetable, date, pairs) {
  const day = calendarDayOf(secondsOf(date));
  const [dawn, nightEnd] = [travelDayStart(day), travelDayStart(day) + 20 * HOUR];
  const [earliestArrival, random] = [plainSearch(timetable, day), seededRandom(7)];
  const unguided = new Timetable({ ...timetable.data, guides: undefined });
  const anywhere = () => platformsOf(timetable, Math.floor(random(0, timetable.stations.count)));
  return range(pairs).filter((pair) => {
    const relation = { timetable, starts: anywhere(), ends: anywhere() };
    const time = dawn + Math.round(random(2, 12) * HOUR);
    const found = quickestConnection(new Searcher(relation), FORWARD, time, nightEnd);
    const arrival = earliestArrival(relation, time);
    expect(found?.arrive).toBe(arrival <= nightEnd ? arrival : undefined);
    if (!found) return false;
    expect(earliestArrival(relation, found.depart)).toBe(arrival);
    expect(earliestArrival(relation, found.depart + 1)).toBeGreaterThan(arrival);
    const back = quickestConnection(
      new Searcher(pair % 4 ? relation : { ...relation, timetable: unguided }),
      BACKWARD,
      arrival,
      dawn,
    );
    expect([back.depart, back.arrive, back.rides.length]).toEqual([found.depart, arrival, found.rides.length]);
    return true;
  }).length;
}

describe("a timetable large enough for every saving", () => {
  const SIDE = 144;
  let timetable;

  // Buses of 12 stops along each row and column, some only twice a day, and trains along every 24th.
  beforeAll(async () => {
    const random = seededRandom(1);
    const stops = Object.fromEntries(
      range(SIDE ** 2).map((id) => [id, [(id % SIDE) * 500, Math.floor(id / SIDE) * 500]]),
    );
    const [trips, frequencies] = [[], []];
    function addLine(ids, hopMin, everyMin) {
      for (const way of [ids, ids.toReversed()]) {
        let minutes = 0;
        const calls = way.map(
          (id) => `${id} ${gtfsTime((minutes += Math.round(hopMin * random(0.6, 1.4)))).slice(0, 5)}`,
        );
        const start_time = gtfsTime(300 + Math.round(random(0, everyMin)));
        frequencies.push({
          trip_id: `t${trips.length}`,
          start_time,
          end_time: "21:00:00",
          headway_secs: everyMin * 60,
        });
        trips.push(calls.join(", "));
      }
    }
    for (const strip of range(SIDE)) {
      for (const ids of [range(SIDE).map((at) => strip * SIDE + at), range(SIDE).map((at) => at * SIDE + strip)]) {
        for (const first of range(0, SIDE - 1, 12)) addLine(ids.slice(first, first + 13), 3, random() < 0.4 ? 420 : 90);
        if (strip % 24 === 0)
          addLine(
            ids.filter((_, at) => at % 12 === 0),
            6,
            60,
          );
      }
    }
    trips.push(`0 21:30, ${120 * SIDE + 120} 29:30`);
    ({ timetable } = await timetableOf({ stops, trips, frequencies }));
  }, 60_000);

  test("gives the journeys of a plain search, with or without its guides", () => {
    const anyStop = platformsOf(timetable, 0);
    expect(new Searcher({ timetable, starts: anyStop, ends: anyStop }).isLarge).toBe(true);
    expect(compareWithPlainSearch(timetable, "2027-07-05", 8)).toBeGreaterThan(5);
  }, 60_000);

  test("finds the night train across it, with the rides at both ends", () => {
    const [starts, ends] = [24, 120 * SIDE + 132].map((id) =>
      platformsOf(timetable, timetable.findStation(`talbus:${id}`)),
    );
    const time = secondsOf("2027-07-05T20:00:00+02:00");
    const found = bestConnection({ timetable, starts, ends }, BACKWARD, time + 11.5 * HOUR, time);
    expect(found.rides.map(({ depart }) => depart)).toEqual([found.depart, time + 1.5 * HOUR, expect.any(Number)]);
  });
});

test.runIf(hasRealData).each([
  ["ch-rail-2027", "2027-01-15"],
  ["at-oebb-rail-2026", "2026-06-13"],
  ["it-trentino-extraurbano-2025", "2025-07-15"],
])(
  "%s gives the journeys of a plain search",
  async (name, date) => {
    const { timetable } = await timetableOf(realData(`gtfs/${name}.zip`));
    expect(compareWithPlainSearch(timetable, date, 30)).toBeGreaterThan(10);
  },
  120_000,
);
