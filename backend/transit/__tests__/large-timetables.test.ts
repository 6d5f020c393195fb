import { bestConnection } from "@gratweg/core/transit/search/connection";
import { quickestConnection } from "@gratweg/core/transit/search/quickest";
import { simplerConnection } from "@gratweg/core/transit/search/ranges";
import { Searcher } from "@gratweg/core/transit/search/searcher";
import { BACKWARD, FORWARD } from "@gratweg/core/transit/search/sense";
import { toSharedEnd } from "@gratweg/core/transit/search/shared-searches";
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
  const stopsAt = (id) => platformsOf(timetable, timetable.findStation(`talbus:${id}`));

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
    // The island's quick boat leaves from one corner at noon, and its night boat from the other.
    trips.push(
      `hamlet 18:00, ${72 * SIDE + 72} 18:10`,
      `${120 * SIDE + 120} 12:00, island 12:10`,
      "0 21:40, island 29:00",
    );
    ({ timetable } = await timetableOf({
      stops: { ...stops, hamlet: [36_000, 73_000], island: [73_000, 73_000] },
      trips,
      frequencies,
    }));
  }, 60_000);

  test("gives the journeys of a plain search, with or without its guides", () => {
    const anyStop = platformsOf(timetable, 0);
    expect(new Searcher({ timetable, starts: anyStop, ends: anyStop }).isLarge).toBe(true);
    expect(compareWithPlainSearch(timetable, "2027-07-05", 8)).toBeGreaterThan(5);
  }, 60_000);

  test("finds the night train across it, with the rides at both ends", () => {
    const [starts, ends] = [24, 120 * SIDE + 132].map(stopsAt);
    const time = secondsOf("2027-07-05T20:00:00+02:00");
    const found = bestConnection({ timetable, starts, ends }, BACKWARD, time + 11.5 * HOUR, time);
    expect(found.rides.map(({ depart }) => depart)).toEqual([found.depart, time + 1.5 * HOUR, expect.any(Number)]);
  });

  test("finds a night journey whose first rides lead away from its goal", () => {
    const relation = { timetable, starts: stopsAt("hamlet"), ends: stopsAt("island") };
    const time = secondsOf("2027-07-05T18:00:00+02:00");
    const found = bestConnection(relation, FORWARD, time, time + 12 * HOUR);
    expect([found?.depart, found?.arrive]).toEqual([time, time + 11 * HOUR]);
  });

  function seededJourneys(count) {
    const random = seededRandom(11);
    const ends = stopsAt(72 * SIDE + 72);
    return range(count).flatMap(() => {
      const relation = { timetable, starts: stopsAt(Math.floor(random(0, SIDE ** 2))), ends };
      const time = secondsOf("2027-07-05T06:00:00+02:00") + Math.round(random(0, 6) * HOUR);
      const found = quickestConnection(new Searcher(relation), FORWARD, time, time + 10 * HOUR);
      return found ? { relation, time, found } : [];
    });
  }

  test("finds the journeys with fewer changes that a search with no savings finds", () => {
    const unguided = new Timetable({ ...timetable.data, guides: undefined });
    const simpler = seededJourneys(20).filter(({ relation, found }) => {
      const [from, limit] = [found.depart - HOUR / 4, found.arrive + HOUR / 4];
      const plain = new Searcher({ ...relation, timetable: unguided });
      const expected = plain.connectionOf(
        plain.search(FORWARD, from, { limit, maxRides: found.rides.length - 1 }).rides(),
      );
      const arrival = simplerConnection(relation, found, [from, limit])?.arrive;
      expect(arrival).toBe(expected?.arrive);
      return arrival;
    });
    expect(simpler.length).toBeGreaterThan(0);
  });

  test("gives the same journeys when the search from their end is shared", () => {
    const journeys = seededJourneys(20);
    const sharedSearch = toSharedEnd(timetable, journeys[0].relation.ends, 3 * HOUR);
    const timesOf = ({ depart, arrive, rides }) => [depart, arrive, rides.length];
    const helped = journeys.filter(({ relation, time, found }) => {
      const shared = sharedSearch(new Searcher(relation), time, time + 10 * HOUR);
      if (shared !== undefined) expect(timesOf(shared)).toEqual(timesOf(found));
      return shared;
    });
    expect(helped.length).toBeGreaterThan(5);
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
