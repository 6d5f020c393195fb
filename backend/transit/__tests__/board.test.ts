import { readBoard } from "@gratweg/core/transit/board/read-board";
import { liftTimetable } from "@gratweg/core/transit/lift-hours";
import { service, stopAt } from "@gratweg/test/support/tiny-feed";
import { at } from "@gratweg/test/support/tiny-region";
import { expect, test } from "vitest";
import { clock, dayAndClock, instant, timetableOf, told } from "./tiny-timetable";

const onMonday = ({ departures }) => departures.filter(({ time }) => time < "2027-07-06T02");
const clocks = (departures) => departures.map(({ time }) => clock(time));
const every = (start, end, minutes, exact_times = 1) => [
  { trip_id: "t0", start_time: `${start}:00`, end_time: `${end}:00`, headway_secs: minutes * 60, exact_times },
];

test("a trip's final call is no departure, nor is one that only sets down", async () => {
  const { board } = await timetableOf({ trips: ["A 08:00, B 08:10/08:12, C 08:20 pickup_type=1, D 08:30"] });
  expect([..."ABCD"].map((stop) => clocks(onMonday(board(stop, "07:00"))))).toEqual([["08:00"], ["08:12"], [], []]);
});

test("the last departure is per line and direction, and per destination where later buses turn short", async () => {
  const up = ["B 07:00, C 07:10", "B 17:00, C 17:10, D 17:20", "B 18:00, C 18:10, D 18:20", "B 24:40, C 24:50"];
  const { board } = await timetableOf({ trips: [...up, "B 12:00, A 12:10", { calls: "B 09:00, C 09:10", line: "2" }] });
  const lasts = onMonday(board("B", "06:00")).filter(({ isLast }) => isLast);
  expect(lasts.map(({ line, headsign, time }) => `${line} ${headsign} ${clock(time)}`)).toEqual([
    "2 C 09:00",
    "1 A 12:00",
    "1 D 18:00",
    "1 C 00:40",
  ]);
});

test("a board that was fetched once stays right all night, and knows when it has run out", async () => {
  const { board } = await timetableOf({ trips: ["A 06:00, B 06:10"], frequencies: every("06:00", "22:01", 10) });
  const fetched = board("A", "08:00");
  const read = (time) => {
    const { upcoming, last, firstNextDay, ...rest } = readBoard(fetched, new Date(instant(time)));
    return { next: clocks(upcoming)[0], last: clocks(last), first: clocks(firstNextDay), ...rest };
  };
  expect(read("09:05")).toMatchObject({ next: "09:10", last: ["22:00"], first: ["06:00"], isUsedUp: false });
  expect(read("15:00")).toMatchObject({ next: undefined, last: ["22:00"], isUsedUp: true });
  expect(read("23:30")).toMatchObject({ last: [], first: ["06:00"] });
  expect(read("2028-01-02T08:00:00Z")).toMatchObject({ isUsedUp: true, coverage: "expired" });
});

test.each([
  [1, false],
  [0, true],
])("frequencies run up to but not at their end (exact times: %i)", async (exact, isApproximate) => {
  const frequencies = every("08:00", "09:00", 20, exact);
  const { board } = await timetableOf({ trips: ["A 05:00, B 05:05, C 05:15"], frequencies });
  expect(clocks(onMonday(board("B", "04:00")))).toEqual(["08:05", "08:25", "08:45"]);
  expect(board("B", "04:00").departures[0]).toMatchObject({ isApproximate });
});

test("blank times are filled by distance, and marked", async () => {
  const { board } = await timetableOf({ trips: ["A 08:00, B, E 08:40"] });
  const [departure] = board("B", "07:00").departures;
  expect([clock(departure.time), departure.isApproximate]).toEqual(["08:10", true]);
});

const exception = (date, exception_type) => ({ service_id: "daily", date, exception_type });

test.each([
  ["calendar.txt alone", { calendar: [service("daily", "0010000")] }, ["07-07"]],
  ["calendar_dates.txt alone", { calendar: null, calendar_dates: [exception("20270708", 1)] }, ["07-08"]],
  ["both", { calendar_dates: [exception("20270705", 2), exception("20270706", 2)] }, ["07-07"]],
])("days come from %s", async (_, tables, days) => {
  const { departures } = (await timetableOf({ trips: ["A 08:00, B 08:30"], ...tables })).board("A", "07:00");
  expect(departures.map(({ time }) => dayAndClock(time).slice(0, 5))).toEqual(days);
});

test("plain and extended route types give the mode, and buses on demand say so", async () => {
  const modes = { 0: "tram", 2: "train", 6: "lift", 116: "train", 700: "bus", 715: "bus", 1303: "lift", 1400: "lift" };
  const trips = Object.keys(modes).map((type) => ({ calls: "A 08:00, B 08:30", line: type, type }));
  const departures = onMonday((await timetableOf({ trips })).board("A", "07:00"));
  expect(Object.fromEntries(departures.map(({ line, mode }) => [line, mode]))).toEqual(modes);
  expect(departures.filter(({ booking }) => booking)).toMatchObject([{ line: "715", booking: "bookAhead" }]);
});

test("a station's platforms make one board, with or without a row for their parent", async () => {
  for (const parent of [{ P: [0, 0, { location_type: 1, stop_name: "Au" }] }, {}]) {
    const platform = (code) => [0, code * 10, { parent_station: "P", stop_name: "Au", platform_code: code }];
    const stops = { ...parent, A1: platform(1), A2: platform(2) };
    const { board } = await timetableOf({
      stops,
      trips: ["A1 08:00, B 08:30", "A2 09:00 stop_headsign=Ried, C 09:30"],
    });
    expect(board("A", "07:00")).toMatchObject({ id: "talbus:P", name: "Au" });
    expect(onMonday(board("A", "07:00"))).toMatchObject([{ platform: "1" }, { platform: "2", headsign: "Ried" }]);
  }
});

test("the same stop and train in two feeds show once, at the earlier time, and other trains stay", async () => {
  const train = (line, calls) => ({ line, calls, type: 2 });
  const abroad = {
    fileName: "abroad.zip",
    operator: "Bahn",
    stops: { X: [40, 0, { stop_name: "A Bahnhof" }], Y: [10_040, 0, { stop_name: "B Bahnhof" }] },
    trips: [train("R2", "X 08:01, Y 08:31"), train("IC5", "X 08:05, Y 08:33"), train("R2", "X 19:01, Y 19:31")],
  };
  const home = { trips: [train("S2", "A 08:00, B 08:30, C 09:00"), train("S2", "A 19:00, B 19:30, C 20:00")] };
  const { timetable, board, search } = await timetableOf(home, abroad);
  expect(timetable.stations.count).toBe(3);
  expect(timetable.findStation("abroad:X")).toBe(timetable.findStation("talbus:A"));
  expect(clocks(onMonday(board("A", "07:00")))).toEqual(["08:00", "08:05", "19:00"]);
  const { journeys, last } = search("A", "B", "07:00");
  expect(journeys.map(({ depart }) => clock(depart))).toEqual(["08:00", "08:05", "19:00"]);
  expect(told(last)).toBe("A 19:00 B 19:31");
});

test("a lift's rides come from the timetable, and are unknown outside it", async () => {
  const { timetable } = await timetableOf({
    trips: [{ calls: "A 08:00, B 08:07", type: 6, line: "PB" }, "A 20:00, B 20:30", "B 09:00, C 09:30"],
    frequencies: every("08:30", "16:31", 240),
    calendar: [service("daily", "1111110")],
  });
  const rides = (from, to, time) =>
    liftTimetable(timetable, from, to, new Date(instant(time)))?.rides.map(({ depart }) => clock(depart));
  expect(rides(at(50, 50), stopAt("B"), "12:00")).toEqual(["08:30", "12:30", "16:30"]);
  expect(rides(stopAt("A"), stopAt("B"), "2027-07-04T10:00:00Z")).toEqual([]);
  expect(rides(stopAt("A"), stopAt("B"), "2028-07-04T10:00:00Z")).toBeUndefined();
  expect(rides(stopAt("B"), stopAt("A"), "12:00")).toBeUndefined();
  expect(rides(stopAt("B"), stopAt("C"), "12:00")).toBeUndefined();
});
