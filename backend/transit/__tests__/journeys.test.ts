import { dayLabelOf } from "@gratweg/core/transit/day-label";
import { judgeReturn } from "@gratweg/core/transit/way-home";
import { service } from "@gratweg/test/support/tiny-feed";
import { at } from "@gratweg/test/support/tiny-region";
import { describe, expect, test } from "vitest";
import { clock, dayAndClock, instant, ridesOf, timetableOf, told } from "./tiny-timetable";

describe("the last departure", () => {
  test("is the latest that still gets there, not the last vehicle, and is null once it has left", async () => {
    const feeders = ["A 17:00, B 17:30", "A 18:00, B 18:30", "A 22:00, B 22:30", "A 06:00, B 06:30"];
    const { search } = await timetableOf({ trips: [...feeders, "B 18:40, C 19:00", "B 06:40, C 07:00"] });
    expect(told(search("A", "C", "18:00").last)).toBe("A 18:00 B 18:30, B 18:40 C 19:00");
    const late = search("A", "C", "18:01");
    expect(late).toMatchObject({ journeys: [], last: null, problem: null, coverage: "covered" });
    expect([late.missedLast.depart, late.firstNextDay.depart].map(dayAndClock)).toEqual(["07-05 18:00", "07-06 06:00"]);
  });

  test.each([
    ["A 24:40, B 25:00", "07-06 00:40"],
    ["A 00:40, B 01:00", "07-06 00:40"],
    ["A 27:59, B 28:30", "07-06 03:59"],
    ["A 23:00, B 30:00", "07-05 23:00"],
    ["A 28:00, B 28:30", "07-05 20:00"],
  ])("belongs to a night that ends at 04:00: %s", async (trip, expected) => {
    const { search } = await timetableOf({ trips: ["A 08:00, B 08:30", "A 20:00, B 20:30", trip] });
    expect(dayAndClock(search("A", "B", "19:00").last.depart)).toBe(expected);
  });

  test("after midnight is still that night's, and the morning's journeys follow", async () => {
    const { search } = await timetableOf({ trips: ["A 06:00, B 06:30", "A 24:40, B 25:00"] });
    const { last, firstNextDay, journeys } = search("A", "B", "00:10");
    expect([last, firstNextDay].map(({ depart }) => dayAndClock(depart))).toEqual(["07-05 00:40", "07-05 06:00"]);
    expect(journeys.slice(0, 2)).toEqual([last, firstNextDay]);
  });

  test("is judged at the walk's end and 10 minutes", async () => {
    const { search } = await timetableOf({ trips: ["A 18:00, B 18:30"] });
    const judge = (walkEnd, day = "04:00") => judgeReturn(search("A", "B", day), new Date(instant(walkEnd)));
    expect(clock(judge("12:00").endBy)).toBe("17:50");
    expect([judge("17:50"), judge("17:51")]).toMatchObject([{ state: "inTime" }, { state: "missed", marginMin: -1 }]);
    expect(judge("2028-07-05T10:00:00Z", "2028-07-05T02:00:00Z").state).toBe("unknown");
  });

  test("is followed by Monday's first if nothing runs at the weekend", async () => {
    const { search } = await timetableOf({ trips: ["A 07:00, B 07:30"], calendar: [service("daily", "1111100")] });
    expect(dayAndClock(search("A", "B", "2027-07-09T23:30:00+02:00").firstNextDay.depart)).toBe("07-12 07:00");
  });

  test.each([
    ["07-06T00:40", "07-05T23:30", "today"],
    ["07-06T06:00", "07-05T23:30", "tomorrow"],
    ["07-06T06:00", "07-06T01:00", "today"],
    ["07-07T06:00", "07-06T01:00", "tomorrow"],
    ["07-07T06:00", "07-05T23:30", "date"],
  ])("%s seen at %s is labelled %s", (time, now, label) => {
    expect(dayLabelOf(`2027-${time}:00+02:00`, `2027-${now}:00+02:00`)).toBe(label);
  });
});

describe("no journey waits more than 3 hours", () => {
  test.each([
    ["11:30", ["A 08:00 B 08:30, B 11:30 C 12:00"]],
    ["11:31", []],
  ])("on the way, for a bus at %s", async (time, expected) => {
    const { search } = await timetableOf({ trips: ["A 08:00, B 08:30", `B ${time}, C 12:00`] });
    expect(search("A", "C", "04:00").journeys.map(told)).toEqual(expected);
    expect(search("A", "C", "20:00", "arriveBy").journeys.map(told)).toEqual(expected);
  });

  test("and such a wait does not hide the slower way round", async () => {
    const trips = ["A 08:00, B 08:30", "B 13:00, C 13:30", "A 07:30, D 11:00", "D 11:10, C 14:00"];
    const { journeys, last } = (await timetableOf({ trips })).search("A", "C", "06:00");
    expect([...journeys, last].map(told)).toEqual(Array(2).fill("A 07:30 D 11:00, D 11:10 C 14:00"));
  });

  test("nor one that sets out many hours sooner", async () => {
    const trips = ["A 12:00, B 12:30", "B 17:00, C 17:30", "A 07:30, D 14:00", "D 14:10, C 18:00"];
    const { journeys } = (await timetableOf({ trips })).search("A", "C", "06:00");
    expect(journeys.map(told)).toEqual(["A 07:30 D 14:00, D 14:10 C 18:00"]);
  });

  test("nor does a wait overnight hide the bus to a night train", async () => {
    const buses = ["09", "14", "19"].map((hour) => `A ${hour}:00, D ${hour}:30`);
    const trips = [...buses, "D 20:00, E 30:30", "E 06:40, C 07:00", "A 21:00, B 22:00", "B 05:00, C 06:30"];
    const { search } = await timetableOf({ trips });
    const { journeys, last } = search("A", "C", "08:00");
    const arriving = search("A", "C", "2027-07-06T08:00:00+02:00", "arriveBy").journeys;
    expect([...journeys, last, ...arriving].map(told)).toEqual(
      Array(3).fill("A 19:00 D 19:30, D 20:00 E 06:30, E 06:40 C 07:00"),
    );
  });

  test.each([
    ["04:00", "A 23:00 B 23:30, B 01:30 D 03:00, D 04:00 C 05:00"],
    ["04:01", null],
  ])("in all, where it goes on through the night: the last bus at %s", async (time, expected) => {
    const { search } = await timetableOf({ trips: ["A 23:00, B 23:30", "B 25:30, D 27:00", `D ${time}, C 05:00`] });
    expect(told(search("A", "C", "20:00").last)).toBe(expected);
  });
});

describe("days count from noon less 12 hours", () => {
  test.each([
    ["2027-03-27T20:00:00+01:00", ["2027-03-27T23:30", "2027-03-28T01:30", "2027-03-28T06:00"]],
    ["2027-10-30T20:00:00+02:00", ["2027-10-31T00:30", "2027-10-31T00:30", "2027-10-31T07:00"]],
  ])("in the night after %s", async (evening, inUtc) => {
    const trips = ["A 01:30, B 01:50", "A 26:30, B 26:55", "A 08:00, B 08:20"];
    const { board, search } = await timetableOf({ trips });
    const utc = (time) => time.slice(0, 16);
    const { departures } = board("A", evening);
    expect(departures.slice(0, 3).map(({ time }) => utc(time))).toEqual(inUtc);
    const { last, firstNextDay } = search("A", "B", evening);
    expect([last.depart, firstNextDay.depart].map(utc)).toEqual(inUtc.slice(1));
  });
});

describe("changes", () => {
  const stops = {
    B: [10_000, 0, { location_type: 1 }],
    B1: [10_000, 10, { parent_station: "B", platform_code: "1" }],
    B2: [10_000, 20, { parent_station: "B", platform_code: "2" }],
  };
  const onward = ["08:30", "08:32", "08:40"].map((time) => ({ calls: `B2 ${time}, C 09${time.slice(2)}`, line: "2" }));
  const station = { from_stop_id: "B", to_stop_id: "B" };
  const platforms = { from_stop_id: "B1", to_stop_id: "B2" };
  const slow = { ...station, transfer_type: 2, min_transfer_time: 300 };

  test.each([
    ["take 2 minutes", [], "08:32"],
    ["take the station's time", [slow], "08:40"],
    [
      "take the platforms' time before the station's",
      [{ ...slow, ...platforms, min_transfer_time: 60 }, slow],
      "08:32",
    ],
    ["take no time if the bus waits", [{ ...platforms, transfer_type: 1 }], "08:30"],
    ["can be impossible", [{ ...platforms, transfer_type: 3 }], undefined],
    ["can be impossible only the other way", [{ from_stop_id: "B2", to_stop_id: "B1", transfer_type: 3 }], "08:32"],
    ["can be impossible to one trip", [{ ...station, transfer_type: 3, to_trip_id: "t2" }], "08:40"],
    ["take the time between two lines", [{ ...slow, from_route_id: "1", to_route_id: "2" }], "08:40"],
    ["ignore the time between other lines", [{ ...slow, from_route_id: "2", to_route_id: "1" }], "08:32"],
    ["take no time in the same vehicle", [slow, { transfer_type: 4, from_trip_id: "t0", to_trip_id: "t1" }], "08:30"],
  ])("%s", async (_, transfers, caught) => {
    const { search } = await timetableOf({ stops, trips: ["A 08:00, B1 08:30", ...onward], transfers });
    const expected = caught ? [`A 08:00 B 08:30, B ${caught} C 09${caught.slice(2)}`] : [];
    expect(search("A", "C", "07:00").journeys.map(told)).toEqual(expected);
    expect(search("A", "C", "12:00", "arriveBy").journeys.map(told)).toEqual(expected);
  });

  test("are none where a block's vehicle goes on as another line", async () => {
    const trips = [
      { calls: "A 08:00, B 08:30", block_id: "x" },
      { calls: "B 08:30, C 09:00", block_id: "x", line: "2" },
    ];
    const [journey] = (await timetableOf({ trips })).search("A", "C", "07:00").journeys;
    expect(journey).toMatchObject({ changes: 0, rideMin: 60, legs: [{ staysOnBoard: false }, { staysOnBoard: true }] });
  });

  test("in the same vehicle are not hidden by a bus that arrives just before it", async () => {
    const trips = [
      { calls: "A 08:00, B 08:30", block_id: "x" },
      { calls: "B 08:30, C 09:00", block_id: "x", line: "2" },
      { calls: "A 08:05, B 08:29", line: "3" },
    ];
    const { search } = await timetableOf({ trips });
    expect(search("A", "C", "07:00").journeys.map(told)).toEqual(["A 08:00 B 08:30, B 08:30 C 09:00"]);
  });

  test("lead on foot into another feed, whose ids are its own", async () => {
    const rail = {
      fileName: "rail.zip",
      operator: "Bahn",
      stops: { A: [10_200, 0, { stop_name: "Station" }], B: [50_000, 0, { stop_name: "City" }] },
      trips: ["A 08:33, B 09:00", "A 08:40, B 09:10"].map((calls) => ({ calls, line: "S1", type: 109 })),
    };
    const { search } = await timetableOf({ trips: ["A 08:00, B 08:30"] }, rail);
    const [journey] = search("A", at(50_000, 0), "07:00").journeys;
    expect(told(journey)).toBe("A 08:00 B 08:30, Station 08:40 City 09:10");
    expect(journey.legs[1]).toMatchObject({
      type: "walk",
      fromStopId: "talbus:B",
      toStopId: "rail:A",
      isEstimate: true,
    });
  });

  test("do not hide a direct bus that is a little slower", async () => {
    const { search } = await timetableOf({ trips: ["A 08:00, C 09:00", "A 08:05, B 08:20", "B 08:25, C 08:55"] });
    expect(search("A", "C", "07:00").journeys.map(({ changes }) => changes)).toEqual([0, 1]);
  });
});

test("a train that two feeds time differently must be reached by the earlier time, even where only one goes on", async () => {
  const train = (calls) => ({ line: "S2", calls, type: 2 });
  const { search } = await timetableOf(
    {
      trips: [
        "A 07:00, B 07:30",
        "A 07:30, B 08:02",
        ...["08", "09"].map((h) => train(`B ${h}:05, C ${h}:35, D ${h}:50`)),
      ],
    },
    {
      fileName: "abroad.zip",
      operator: "Bahn",
      stops: { X: [10_040, 0, { stop_name: "B Bahnhof" }], Y: [20_040, 0, { stop_name: "C Bahnhof" }] },
      trips: ["X 08:00, Y 08:34", "X 09:00, Y 09:34"].map(train),
    },
  );
  const both = ["A 07:00 B 07:30, B 08:00 D 08:50", "A 07:30 B 08:02, B 09:00 D 09:50"];
  expect(search("A", "D", "06:00").journeys.map(told)).toEqual(both);
  expect(search("A", "D", "10:00", "arriveBy").journeys.map(told)).toEqual(both);
  expect(search("B", "D", "08:01").journeys.map(told)).toEqual(["B 09:00 D 09:50"]);
  expect(search("B", "D", "09:01").last).toBeNull();
});

test("a change after a train that two feeds time differently allows for the later arrival", async () => {
  const train = (calls) => ({ line: "S2", calls, type: 2 });
  const { search } = await timetableOf(
    { trips: [train("A 08:00, B 08:30"), "B 08:34, C 09:00", "B 09:34, C 10:00"] },
    {
      fileName: "abroad.zip",
      operator: "Bahn",
      stops: { X: [40, 0, { stop_name: "A Bahnhof" }], Y: [10_040, 0, { stop_name: "B Bahnhof" }] },
      trips: [train("W 05:00, X 08:00 pickup_type=1, Y 08:35/08:36, D 09:00")],
    },
  );
  for (const when of [["07:00"], ["12:00", "arriveBy"]]) {
    expect(search("A", "C", ...when).journeys.map(told)).toEqual(["A 08:00 B 08:35, B 09:34 C 10:00"]);
    expect(search("A", "D", ...when).journeys.map(told)).toEqual(["A 08:00 B 08:30, B 08:36 D 09:00"]);
  }
});

test("a night train is found behind a quicker journey that waits all night", async () => {
  const { search } = await timetableOf({ trips: ["A 20:00, C 31:00", "A 21:00, B 22:00", "B 05:00, C 06:30"] });
  const { journeys, last } = search("A", "C", "19:00");
  expect([...journeys, last].map(told)).toEqual(["A 20:00 C 07:00", "A 20:00 C 07:00"]);
});

test("an express overtakes a slow bus of its own line", async () => {
  const { search } = await timetableOf({ trips: ["A 08:00, B 09:00, C 10:00", "A 08:10, B 08:40, C 09:10"] });
  expect(search("A", "C", "07:00").journeys.map(told)).toEqual(["A 08:10 C 09:10"]);
});

test("nobody gets on or off where that is not allowed, and book-ahead services say so", async () => {
  const calls = "A 08:00, B 08:10 pickup_type=1, C 08:20 drop_off_type=1, D 08:30 drop_off_type=2, E 08:40";
  const { search } = await timetableOf({ trips: [calls] });
  const bookings = (from, to) => search(from, to, "07:00").journeys.map((journey) => ridesOf(journey)[0].booking);
  expect([bookings("B", "E"), bookings("A", "C")]).toEqual([[], []]);
  expect([bookings("A", "B"), bookings("C", "E"), bookings("A", "D")]).toEqual([[null], [null], ["bookAhead"]]);
});

test("an empty answer says why, and a timetable that is not valid is never no service", async () => {
  const { search } = await timetableOf({ trips: ["A 08:00, B 08:30"] });
  expect(search("B", "A", "07:00")).toMatchObject({ problem: "noConnection", coverage: "covered" });
  expect(search("A", "B", "2028-02-01T07:00:00Z")).toMatchObject({
    problem: "noTimetable",
    coverage: "expired",
    timetables: [{ validUntil: "2027-12-31" }],
  });
  expect(search("A", "B", "2026-02-01T07:00:00Z")).toMatchObject({ problem: "noTimetable", coverage: "notYetValid" });
  expect(search("Z", "B", "07:00")).toMatchObject({ problem: "noStopAtStart", coverage: "missing" });
  expect(search("A", at(100, 0), "07:00").problem).toBe("withinWalk");
});
