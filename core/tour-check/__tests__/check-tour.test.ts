import { describe, expect, test } from "vitest";
import { buildTimeline } from "../../pace/timeline";
import { summarise } from "../../routing/plan/summarise";
import { noJourneys } from "../../transit/journey/plan-journeys";
import { comingDays, rankDays, startsOn } from "../best-day";
import { checkTour } from "../check-tour";
import { plannedTurnBack } from "../turn-back";
import { at, spotsFor, tour } from "./made-tours";

const NOW = at("05:00");
const HIKE = tour([0, 0, 0], [4500, 0, 700], [0, 0, 0]);
const check = (start, facts = {}, plan = HIKE) =>
  checkTour(plan, buildTimeline(plan, { startAt: at(start) }), { lifts: [], ...facts }, NOW);
const levelOf = ({ findings }, wanted) => findings.find(({ topic }) => topic === wanted).level;
/** The hours before and after a reading of thunder count as thundery. */
const thunderAt = (...hours) => ({ spots: spotsFor(HIKE, { code: (hour) => (hours.includes(hour) ? 95 : 0) }) });

describe("the tour check", () => {
  test("without data, all but daylight is unknown", () => {
    const { findings, days } = check("09:00");
    expect(findings.filter(({ level }) => level !== "unknown")).toMatchObject([{ topic: "daylight", level: "ok" }]);
    expect(days[0].uncounted).toEqual(["connection", "thunder"]);
  });

  test("the worst comes first, and a start at night is never in daylight", () => {
    expect(check("18:00").findings[0]).toMatchObject({ topic: "daylight", level: "danger", state: "afterDusk" });
    expect(check("23:30").findings[0]).toMatchObject({ level: "danger", state: "inTheDark" });
    expect(check("00:30").findings[0]).toMatchObject({ level: "caution", state: "beforeDawn" });
  });

  test("only a valid timetable can say that there is no way home", () => {
    const level = (coverage) => levelOf(check("09:00", { wayHome: { ...noJourneys(null), coverage } }), "wayHome");
    expect(["covered", "expired"].map(level)).toEqual(["danger", "unknown"]);
  });

  test("a long walk from the route's end to the stop must end by dusk too", () => {
    const daylightWith = (setOut) => {
      const [depart, arrive] = [setOut, "23:30"].map((clock) => at(clock).toISOString());
      const legs = [
        { type: "walk", depart, arrive },
        { type: "ride", mode: "bus", depart: arrive },
      ];
      return levelOf(check("15:00", { wayHome: { ...noJourneys(null), last: { depart, legs } } }), "daylight");
    };
    expect(["23:10", "21:00"].map(daylightWith)).toEqual(["ok", "danger"]);
  });

  test("thunder sets the deadline, unless it is over by the start", () => {
    const afternoon = check("08:00", thunderAt(16, 17));
    expect(levelOf(afternoon, "weather")).toBe("caution");
    expect(plannedTurnBack(afternoon.days[0], NOW).deadline).toMatchObject({ kind: "thunder", time: +at("15:00") });
    expect(plannedTurnBack(check("10:00", thunderAt(7)).days[0], NOW).deadline.kind).toBe("dusk");
  });

  test("the start that is offered against thunder avoids it, and a later one does not", () => {
    const facts = { lifts: [], ...thunderAt(16, 17) };
    const { leave } = plannedTurnBack(check("12:00", facts).days[0], NOW);
    const levelFrom = (time) =>
      levelOf(checkTour(HIKE, buildTimeline(HIKE, { startAt: new Date(time) }), facts, NOW), "weather");
    expect([leave.from, levelFrom(leave.by), levelFrom(+leave.by + 300_000)]).toEqual(["start", "caution", "danger"]);
  });

  test("each day of a staged tour has its own deadlines: the hut first, the way home last", () => {
    const line = tour([0, 0, 0], [12_000, 0, 700]);
    const waypoints = line.waypoints.map((point, index) =>
      index === 6 ? { ...point, night: { placeId: "n1" } } : point,
    );
    const plan = summarise(line, { ...line, waypoints });
    const hours = (state, from, to) => ({ state, from: at(from).toISOString(), to: at(to).toISOString() });
    const opening = { intervals: [hours("open", "08:00", "18:00"), hours("closed", "18:00", "23:59")] };
    const huts = [{ place: { id: "n1", name: "Hut", opening }, passesM: [6000], access: { durationMin: 0 } }];
    const { days } = check("14:00", { huts, spots: spotsFor(plan) }, plan);
    expect(days.map((day) => [plannedTurnBack(day, NOW).deadline.kind, day.uncounted])).toEqual([
      ["hut", []],
      ["dusk", ["connection"]],
    ]);
    expect(days[1].deadlines[0].time).toBeGreaterThan(+at("21:00", 11));
  });
});

describe("the best day", () => {
  const week = comingDays(NOW);

  test("fine comes before wet, wet before unknown, and thunder last", () => {
    const day = (hour) => Math.floor(hour / 24);
    const spots = spotsFor(HIKE, {
      hours: 96,
      code: (hour) => (day(hour) === 0 || (day(hour) === 3 && hour % 24 >= 14) ? 95 : 0),
      rainMm: (hour) => (day(hour) === 1 ? 0.8 : 0),
    });
    const starts = week.flatMap((each) => startsOn(each, undefined, NOW));
    const ranked = rankDays(HIKE, starts, { lifts: [], spots }, () => undefined, NOW);
    expect(ranked.map((start) => `${start.day - week[0]} ${start.level}`).join()).toBe(
      "2 ok,3 caution,1 caution,4 unknown,5 unknown,6 unknown,0 danger",
    );
    expect(ranked[1].startAt).toEqual(at("06:00", 13));
  });

  test("a start is a real departure that has not left, wherever a timetable is valid", () => {
    const journey = (depart, arrive) => ({ depart: at(depart).toISOString(), arrive: at(arrive).toISOString() });
    const out = { coverage: "covered", journeys: [journey("04:50", "06:00"), journey("06:50", "08:03")] };
    expect(startsOn(week[0], out, NOW)).toMatchObject([{ startAt: at("08:03") }]);
    expect(startsOn(week[0], { ...out, journeys: [] }, NOW)).toEqual([]);
  });
});
