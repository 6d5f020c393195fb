import { anyLastConnection, connectionsFrom } from "@gratweg/core/transit/search/ranges";
import { earliestArrivals, latestDepartures } from "@gratweg/core/transit/search/reach";
import { BACKWARD, FORWARD } from "@gratweg/core/transit/search/sense";
import { fromSharedStart, toSharedEnd } from "@gratweg/core/transit/search/shared-searches";
import { gtfsTime } from "@gratweg/dev/formats/gtfs";
import { service } from "@gratweg/test/support/tiny-feed";
import fc from "fast-check";
import { expect, test } from "vitest";
import { timetableOf } from "./tiny-timetable";

// Times are minutes from the start of Monday, 5 July 2027. Trips of Monday and of Tuesday mingle around midnight.
const MONDAY = Date.parse("2027-07-05T00:00:00+02:00") / 1000;
const [EVENING, NIGHT_END, MORNING] = [20 * 60, 28 * 60, 34 * 60];
const STOPS = [..."ABCDEFGH"];
const SERVICES = { daily: "1111111", mondays: "1000000", tuesdays: "0100000" };
const seconds = (minutes) => MONDAY + minutes * 60;

const seldom = fc.nat(7).map((roll) => roll === 3);
const hop = fc.record({ ride: fc.integer({ min: 1, max: 25 }), halt: fc.nat(2), noOn: seldom, noOff: seldom });
const line = (lastStart) =>
  fc.record({
    stops: fc.array(fc.constantFrom(...STOPS), { minLength: 2, maxLength: 4 }),
    flags: fc.array(hop, { minLength: 4, maxLength: 4 }),
    trips: fc.array(
      fc.record({
        start: fc.integer({ min: 23 * 60, max: lastStart }),
        ofTuesday: fc.boolean(),
        days: fc.constantFrom("daily", ...Object.keys(SERVICES)),
        hops: fc.array(hop, { minLength: 4, maxLength: 4 }),
      }),
      { minLength: 1, maxLength: 4 },
    ),
  });
const network = (lastStart) =>
  fc.noBias(
    fc.record({
      lines: fc.array(line(lastStart), { minLength: 10, maxLength: 16 }),
      changeMin: fc.array(fc.option(fc.nat(6), { nil: Infinity }), { minLength: 8, maxLength: 8 }),
      footpath: fc.record({ stops: fc.shuffledSubarray(STOPS, { minLength: 2, maxLength: 2 }), minutes: fc.nat(9) }),
    }),
  );

/** Every third line runs through the night to its second stop, and the others only on either side of it. */
function withNightTrains(drawn) {
  drawn.lines.forEach(({ trips }, line) => {
    for (const trip of trips) {
      trip.start = (trip.start % 60) + [23.5, 22, 29][line % 3] * 60;
      if (line % 3 === 0) trip.hops[1].ride = 300 + 4 * trip.hops[1].ride;
      if (line % 3 === 1) trip.start += 6 * trip.hops[3].ride;
    }
  });
  return drawn;
}

async function build({ lines, changeMin, footpath }) {
  const trips = lines.flatMap(({ stops, flags, trips: all }, name) =>
    all.map(({ start, ofTuesday, days, hops }) => {
      let time = start;
      const calls = stops.map((stop, at) => ({
        ...flags[at],
        stop,
        arrive: (time += hops[at].ride),
        depart: (time += hops[at].halt),
      }));
      return { calls, days, name, day: Number(ofTuesday && start >= 1440) };
    }),
  );
  const changes = [...STOPS.map((stop, at) => [stop, stop, changeMin[at]]), [...footpath.stops, footpath.minutes]];
  const written =
    (day) =>
    ({ stop, arrive, depart, noOn, noOff }) => {
      const times = [arrive, depart].map((time) => gtfsTime(time - day * 1440).slice(0, 5)).join("/");
      return `${stop} ${times} pickup_type=${+noOn} drop_off_type=${+noOff}`;
    };
  const { timetable } = await timetableOf({
    calendar: Object.entries(SERVICES).map(([id, days]) => service(id, days)),
    trips: trips.map(({ calls, days, name, day }) => ({
      calls: calls.map(written(day)).join(", "),
      line: `L${name}`,
      service_id: days,
    })),
    transfers: changes.map(([from_stop_id, to_stop_id, minutes]) => ({
      from_stop_id,
      to_stop_id,
      ...(minutes === Infinity ? { transfer_type: 3 } : { transfer_type: 2, min_transfer_time: minutes * 60 }),
    })),
  });
  const stations = STOPS.map((name) => [name, timetable.findStation(`talbus:${name}`)]);
  const stops = stations.flatMap(([name, at]) =>
    at === undefined ? [] : { name, stop: timetable.stopsOf(at)[0], seconds: 0 },
  );
  const journeys = everyJourney(
    trips.filter(({ days, day }) => SERVICES[days][day] === "1"),
    changes,
  );
  return stops.flatMap((start) =>
    stops
      .filter((end) => end !== start)
      .map((end) => ({
        relation: { timetable, starts: [start], ends: [end] },
        all: journeys.filter(({ from, to }) => from === start.name && to === end.name),
      })),
  );
}

/** Every chain of rides that can be made. Of those that are alike in all else, the one with the fewest is kept. */
function everyJourney(trips, changes) {
  const rides = trips.flatMap(({ calls }) =>
    calls.flatMap((on, at) =>
      calls
        .slice(at + 1)
        .flatMap((off) =>
          on.noOn || off.noOff ? [] : { from: on.stop, to: off.stop, depart: on.depart, arrive: off.arrive },
        ),
    ),
  );
  const found = new Map();
  const add = (journey) => {
    const key = [journey.from, journey.to, journey.depart, journey.arrive, journey.waited, journey.waitsLong].join();
    if (!found.has(key)) found.set(key, journey);
  };
  for (const ride of rides) add({ ...ride, rides: 1, waited: 0, waitsLong: false });
  for (const journey of found.values()) {
    for (const [, there, minutes] of changes.filter(([here]) => here === journey.to)) {
      for (const { from, to, depart, arrive } of rides) {
        if (from !== there || depart < journey.arrive + minutes) continue;
        const waited = journey.waited + depart - journey.arrive;
        const isOvernight = journey.depart < NIGHT_END && arrive > NIGHT_END;
        add({
          ...journey,
          to,
          arrive,
          rides: journey.rides + 1,
          waited: Math.min(waited, 181),
          waitsLong: journey.waitsLong || (isOvernight ? waited : depart - journey.arrive) > 180,
        });
      }
    }
  }
  return [...found.values()];
}

function unbeaten(journeys) {
  const ranked = journeys.toSorted((a, b) => a.arrive - b.arrive || b.depart - a.depart || a.rides - b.rides);
  return ranked.filter((journey, at) => ranked.slice(0, at).every(({ depart }) => depart < journey.depart));
}

const expected = ({ depart, arrive, rides }) => [depart, arrive, rides];
const got = ({ depart, arrive, rides }) => [(depart - MONDAY) / 60, (arrive - MONDAY) / 60, rides.length];

test("ranges forwards and backwards, and the searches to and from all stops, agree with brute force", async () => {
  let withChanges = 0;
  const property = fc.asyncProperty(network(25 * 60), async (drawn) => {
    for (const { relation, all } of await build(drawn)) {
      const { timetable, starts, ends } = relation;
      const [best, early, late] = [unbeaten(all), seconds(EVENING), seconds(MORNING)];
      expect([...connectionsFrom(relation, FORWARD, early, late)].map(got)).toEqual(best.map(expected));
      expect([...connectionsFrom(relation, BACKWARD, late, early)].map(got).reverse()).toEqual(best.map(expected));
      expect(earliestArrivals(timetable, starts, early, late).get(ends[0].stop)).toBe(
        best[0] && seconds(best[0].arrive),
      );
      expect(latestDepartures(timetable, ends, late, early).get(starts[0].stop)).toBe(
        best[0] && seconds(best.at(-1).depart),
      );
      const arrivals = earliestArrivals(timetable, starts, early, seconds(25 * 60));
      for (const sharedSearch of [
        fromSharedStart(arrivals, early, seconds(25 * 60)),
        toSharedEnd(timetable, ends, 20 * 60),
      ]) {
        expect([...connectionsFrom({ ...relation, sharedSearch }, FORWARD, early, late)].map(got)).toEqual(
          best.map(expected),
        );
      }
      for (const { depart } of best) {
        expect(anyLastConnection({ ...relation }, [early, late], seconds(depart)).depart).toBe(
          seconds(best.at(-1).depart),
        );
      }
      withChanges += best.filter(({ rides }) => rides > 1).length;
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
  expect(withChanges).toBeGreaterThan(200);
});

test("with long waits about, each journey found can be made without one, and none of the best is missed", async () => {
  let [refused, hidden] = [0, 0];
  const property = fc.asyncProperty(
    fc.oneof(network(31 * 60), network(31 * 60).map(withNightTrains)),
    async (drawn) => {
      for (const { relation, all } of await build(drawn)) {
        const times = ({ depart, arrive }) => `${seconds(depart)} ${seconds(arrive)}`;
        const allowed = all.filter(({ waitsLong }) => !waitsLong).map(times);
        const doubtful = all.filter(({ waitsLong }) => waitsLong).map(times);
        const best = unbeaten(all).map(times);
        // A refused journey with the same first or last ride, and no slower, shows that this one only passes the time.
        const dawdles = ({ depart, arrive }) =>
          all.some(
            (other) =>
              other.waitsLong &&
              ((other.depart === depart && other.arrive <= arrive) ||
                (other.arrive === arrive && other.depart >= depart)),
          );
        const straight = unbeaten(all.filter(({ waitsLong }) => !waitsLong))
          .filter((each) => !dawdles(each))
          .map(times);
        for (const [sense, from, until] of [
          [FORWARD, EVENING, MORNING],
          [BACKWARD, MORNING, EVENING],
        ]) {
          const found = [...connectionsFrom(relation, sense, seconds(from), seconds(until))].map(
            ({ depart, arrive }) => `${depart} ${arrive}`,
          );
          expect(allowed).toEqual(expect.arrayContaining(found));
          expect(found).toEqual(expect.arrayContaining(best.filter((journey) => !doubtful.includes(journey))));
          expect(found).toEqual(expect.arrayContaining(straight));
        }
        hidden += straight.filter((journey) => !best.includes(journey)).length;
        refused += best.filter((journey) => !allowed.includes(journey)).length;
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
  expect(refused).toBeGreaterThan(5);
  expect(hidden).toBeGreaterThan(0);
});
