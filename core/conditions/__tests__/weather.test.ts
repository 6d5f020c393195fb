import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { offsetPoint } from "../../geo/plane";
import { DEFAULT_PACE } from "../../pace/pace";
import { buildTimeline } from "../../pace/timeline";
import { daylightAt } from "../../time/daylight";
import { forecastFor, whatIsLeft } from "../point-forecast";
import { routeWeather } from "../route-outlook";
import { bestRouteWindow, routeSpots } from "../route-weather";
import { hourOf, timeOfHour } from "../series";

const VALLEY = { lat: 47.1, lon: 9.55, ele: 1000 };
/** Midnight in the Alps, so that a step is also the hour on the clock. */
const NOW = new Date("2027-07-10T00:00:00+02:00");
const atStep = (step) => timeOfHour(hourOf(NOW) + step);

function station({ steps = 200, site = VALLEY, issuedAt = NOW, ...given } = {}) {
  const fields = Object.entries({ tempC: 15, code: 0, rainMm: 0, gustKmh: 10, ...given });
  const list = (value) =>
    Array.from({ length: steps }, (_, step) => (typeof value === "function" ? value(step) : value));
  const head = { ...site, id: "a", name: null, publisher: "DWD", issuedAt: issuedAt.toISOString(), isSample: false };
  return {
    ...head,
    firstHour: hourOf(NOW),
    values: Object.fromEntries(fields.map(([field, value]) => [field, list(value)])),
  };
}
const east = (metres, ele = 1000) => ({ ...offsetPoint(VALLEY, metres, 0), ele });
const forecast = (given, target = VALLEY, now = NOW) => forecastFor([station(given)], target, now);

describe("at a point", () => {
  test("the valley's rain is the summit's snow, with more wind and the same freezing level", () => {
    const rain = { tempC: 6.5, rainMm: 2, code: 61, gustKmh: 20 };
    expect(forecast(rain).hours[0]).toMatchObject({ tempC: 6.5, condition: "rain", gustKmh: 20, freezingLevelM: 2000 });
    expect(forecast(rain, east(0, 3000)).hours[0]).toMatchObject({
      tempC: -6.5,
      condition: "snow",
      gustKmh: 40,
      freezingLevelM: 2000,
    });
  });

  test("a summit follows a summit station rather than the cold pool below it", () => {
    const stations = [station({ tempC: -8 }), station({ tempC: 2, site: east(5000, 2500) })];
    expect(forecastFor(stations, east(1000, 2500), NOW).hours[0].tempC).toBeGreaterThan(1);
  });

  test("an hour has the rain that falls in it, which the files give at its end", () => {
    const { hours } = forecast({ rainMm: (step) => (step === 15 ? 3 : 0) });
    expect(hours.filter(({ condition }) => condition === "rain")).toMatchObject([
      { time: atStep(14).toISOString(), rainMm: 3 },
    ]);
  });

  test("thunder at a farther station is not averaged away", () => {
    const stations = [station({ site: east(3000) }), station({ site: east(6000), thunderChancePct: 20 })];
    expect(forecastFor(stations, VALLEY, NOW).hours[0].condition).toBe("thunder");
  });

  test("there is a forecast up to 50 km from a forecast point", () => {
    expect(forecast({}, east(49_990)).days).toHaveLength(7);
    expect(forecast({}, east(50_010))).toMatchObject({ hours: [], days: [], bestWindow: null, source: null });
  });

  test("a forecast that has run out says so, and when it was issued", () => {
    expect(forecast({ steps: 36 }).days.map(({ isCutShort }) => isCutShort)).toEqual([false, true]);
    const runOut = { hours: [], days: [], bestWindow: null, source: { issuedAt: NOW.toISOString() } };
    expect(forecast({ steps: 12 }, VALLEY, atStep(12))).toMatchObject(runOut);
    expect(whatIsLeft(forecast({ steps: 12 }), atStep(12))).toMatchObject(runOut);
  });

  test("the best window is the calmest three hours of daylight", () => {
    const { bestWindow } = forecast({ gustKmh: (step) => (step % 24 < 5 || (step > 34 && step <= 37) ? 10 : 45) });
    expect(bestWindow).toEqual({ start: atStep(34).toISOString(), end: atStep(37).toISOString() });
  });

  test.each([
    ["thunder every few hours", { code: (step) => (step % 4 === 0 ? 95 : 0) }],
    ["steady drizzle", { rainMm: 0.3 }],
    ["a gale", { gustKmh: 70 }],
    ["no word of rain", { rainMm: null }],
    ["no word of thunder", { code: null }],
    ["an issue of over a day ago", { issuedAt: atStep(-25) }],
  ])("there is no good window with %s", (_, given) => {
    const { days, bestWindow } = forecast(given);
    expect([days.length, bestWindow]).toEqual([7, null]);
  });

  test("the day on which the clocks go back has 25 hours", () => {
    const now = new Date("2027-10-31T00:00:00+02:00");
    const { hours, days } = forecastFor([{ ...station({ issuedAt: now }), firstHour: hourOf(now) }], VALLEY, now);
    expect([hours.length, days[1].date]).toEqual([7 * 24 + 1, "2027-11-01"]);
  });
});

describe("along a route", () => {
  const geometry = Array.from({ length: 81 }, (_, step) => east(step * 100, 2000 - Math.abs(40 - step) * 25));
  const route = { profile: "hike", pace: DEFAULT_PACE, geometry, stretches: [], durationMin: 360 };
  const timelineFrom = (startAt) => buildTimeline(route, { startAt });
  const along = (given, start = 8) =>
    routeWeather(routeSpots([station(given)], geometry), timelineFrom(atStep(start)), NOW);

  test("the highest point has the temperature of its height at the time of passing", () => {
    const { highest, status } = along({ tempC: (step) => step });
    expect([highest.spot.ele, status]).toEqual([2000, "current"]);
    expect(highest.weather.tempC).toBeCloseTo((highest.time - NOW) / 3_600_000 - 6.5, 1);
  });

  test("markers stand where frost begins and ends, and where thunder begins", () => {
    const { changes, thunder } = along({ tempC: 3.2, thunderChancePct: (step) => (step >= 14 ? 40 : 0) });
    const frost = changes.filter(({ hazard }) => hazard === "frost");
    expect(frost.map(({ begins, spot }) => [begins, Math.round(spot.ele / 100)])).toEqual([
      [true, 15],
      [false, 15],
    ]);
    expect(changes.filter(({ hazard }) => hazard === "thunder")).toMatchObject([{ begins: true, time: thunder.time }]);
    expect(hourOf(thunder.time) - hourOf(NOW)).toBe(13);
  });

  test("rain does not end where the forecast does", () => {
    const { changes, status } = along({ steps: 11, rainMm: 1 });
    expect([status, changes.map(({ begins }) => begins)]).toEqual(["partial", [true]]);
    expect(along({ steps: 11 }, 12).status).toBe("runOut");
    expect(along({ site: east(70_000) }).status).toBe("none");
    expect(along({ issuedAt: atStep(-25) }).status).toBe("outdated");
  });

  test("whoever starts at the best window walks in daylight and meets no thunder", () => {
    const storms = fc.uniqueArray(fc.nat(170), { maxLength: 5 });
    const property = fc.property(storms, fc.nat(24), (steps, phase) => {
      const given = { code: (step) => (steps.includes(step) ? 95 : 0), gustKmh: (step) => 20 + ((step + phase) % 24) };
      const spots = routeSpots([station(given)], geometry);
      const timeline = timelineFrom(new Date(bestRouteWindow(spots, timelineFrom(NOW), NOW).start));
      const { sunrise, sunset } = daylightAt(VALLEY, timeline.startAt);
      expect(routeWeather(spots, timeline, NOW).thunder).toBeNull();
      expect([timeline.startAt >= sunrise, timeline.endAt <= sunset]).toEqual([true, true]);
    });
    fc.assert(property, { seed: 7, numRuns: 25 });
  });
});
