import { readFileSync } from "node:fs";
import { TZDate } from "@date-fns/tz";
import { openingSchema } from "@gratweg/core/contract/places";
import { statusAt } from "@gratweg/core/places/opening-status";
import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { openingOf, openingWindow } from "../opening/opening";

process.env.TZ = ALPINE_TIME_ZONE;

/** "07-15 12:00" is on the Alps' clock in 2027, when 12 July is a Monday and 11 January too. */
function moment(text) {
  const [month, day, hour = 12, minute = 0] = text.split(/\D/).map(Number);
  return new Date(+new TZDate(2027, month - 1, day, hour, minute, ALPINE_TIME_ZONE));
}

const site = { lat: 47.1, lon: 9.6, country: "AT", unstaffed: false, dataAt: null };
const listing = (fields) => ({ season: null, hours: null, statusOverride: null, importedAt: new Date(0), ...fields });
const openingAt = (openingHours, at, facts, listed) =>
  openingOf({ ...site, openingHours, ...facts }, listed && listing(listed), openingWindow(moment(at)));

function reading(hours, at, facts, listed) {
  const { state, reason } = statusAt(openingAt(hours, at, facts, listed), moment(at));
  return reason ?? state;
}

describe("the commonest shapes of mapped hours", () => {
  test.each([
    ["Jul-Oct", { "07-01 00:00": "inSeason", "10-31 23:59": "inSeason", "06-30 23:59": "closed" }],
    ['"ask the warden"', { "07-15": "seeComment" }],
    ["We-Su 11:00-21:00", { "07-14 11:00": "open", "07-14 21:00": "closed", "07-13": "closed" }],
    ["Jun 18-Oct 03", { "06-18": "inSeason", "10-03": "inSeason", "10-04": "closed" }],
    ["Jun 05 - Oct 09", { "06-04": "closed", "08-01": "inSeason" }],
    ["24/7", { "01-01 03:00": "open" }],
    ["09:30-17:30", { "01-11 09:29": "closed", "01-11 09:30": "open" }],
    ["Jul-Sep; Fr-Su", { "07-13": "inSeason", "01-16": "openingDay", "01-12": "closed" }],
    ["We off", { "07-14": "closed", "07-15": "noHours" }],
    ["Fr-Su,PH 08:00-19:00", { "10-26": "open", "10-27": "closed", "10-29": "open" }],
    ["Th-Su", { "07-15 03:00": "openingDay", "07-14": "closed" }],
    ["Jul-Oct 00:00-24:00", { "07-15 03:00": "open", "11-01": "closed" }],
    ["closed", { "07-15": "closed" }],
    ["Jun 20-Oct 05 07:00-22:00", { "06-20 07:00": "open", "06-20 22:30": "closed", "06-19": "closed" }],
    ["We-Sa 08:00-20:00; Su 08:00-16:00", { "07-17 17:00": "open", "07-18 17:00": "closed", "07-12": "closed" }],
    ["off", { "07-15": "closed" }],
    ["2025 Jul-Sep", { "07-15": "pastSeason", "01-11": "pastSeason" }],
    ["2027 Jul-Sep", { "07-15": "inSeason", "01-11": "closed", "11-11": "closed" }],
    ["Apr - Oct", { "04-01": "inSeason", "03-31": "closed" }],
    ["May 15-Oct 20: 09:00-24:00", { "05-15 23:59": "open", "05-16 00:00": "closed" }],
    ["Jun 19-Sep 19; Sa-Su; PH", { "07-13": "inSeason", "10-26": "openingDay", "10-27": "closed" }],
    ["Fr-We 09:00-22:00; Th off", { "07-15": "closed", "07-12": "open" }],
    ["Jun-Sep We-Su 15:00-09:00", { "07-15 03:00": "open", "07-15": "closed", "07-13 03:00": "closed" }],
    ["We-Fr 11:00-22:00; Sa-Su 08:00-22:00", { "07-16 09:00": "closed", "07-17 09:00": "open" }],
    ["PH,Sa-Su 10:30-16:00", { "01-06": "open", "01-07": "closed" }],
    ["Jun 5-Sep 26: open", { "07-15": "inSeason", "09-27": "closed" }],
    ["Jun-Oct: Fr-Tu 09:00-17:30", { "07-12": "open", "07-14": "closed", "01-11": "closed" }],
    ["Dec 20-Oct 26 open", { "01-11": "inSeason", "11-15": "closed" }],
    ["2026 May 02-2026 Oct 18", { "07-15": "pastSeason" }],
    ["2026 Dec 20-2027 Apr 04", { "01-11": "inSeason", "04-05": "closed" }],
    ["Th-Su 09:00-19:00; PH 09:00-15:00", { "05-06 16:00": "closed", "05-13 16:00": "open" }],
    ["Jul-Sep Tu-Su", { "07-13": "inSeason", "07-12": "closed" }],
    ["Sa 12:00-23:00; Su 10:00-18:00", { "07-17 11:00": "closed", "07-18 11:00": "open" }],
    ["Jun-Sep Th-Su 09:00-21:00; Oct-May Th-Su 12:00-18:00", { "07-15 20:00": "open", "01-14 20:00": "closed" }],
    ["Jul 01-Sep 10 Mo-Su; Sep 11-Jun 30 Sa-Su", { "07-13": "inSeason", "01-12": "closed", "01-16": "inSeason" }],
    ["Jul-Sep: Tu-Su,PH 10:15-17:00", { "07-13": "open", "10-26": "closed" }],
    ["2025 May 03-Oct 26", { "07-15": "pastSeason" }],
    ["2027 May 03-Oct 26", { "07-15": "inSeason", "10-27": "closed" }],
    ["Dec-Apr off", { "01-11": "closed", "07-15": "noHours" }],
    ["Jun-Sep sunrise-sunset; Oct-May closed", { "07-15 21:00": "open", "09-15 21:00": "closed" }],
    ['Jun-Sep "call first"', { "07-15": "seeComment", "01-11": "closed" }],
    ["Jun 20-Sep 20; Dec 26-Apr 10", { "01-11": "inSeason", "07-15": "inSeason", "05-15": "closed" }],
    ["Jul-Oct; We off", { "07-14": "closed", "07-15": "inSeason" }],
    ["Jun-Oct 09:00+", { "07-15 08:00": "closed", "07-15": "openEnd" }],
    ["Jun-Jul;; Aug 00:00-24:00", { "07-31 23:00": "inSeason", "08-01 01:00": "open" }],
    ["Fr 18:00-02:00; Jun-Aug Su", { "07-17 01:00": "open", "07-18": "inSeason" }],
    ["from midsummer until the snow", { "07-15": "unreadable" }],
  ])("%s", (hours, expected) => {
    expect(Object.fromEntries(Object.keys(expected).map((at) => [at, reading(hours, at)]))).toEqual(expected);
  });
});

test.each([
  ["LI", "09-08", "open"],
  ["LI", "10-26", "closed"],
  ["LI", "05-27", "open"],
  ["AT", "10-26", "open"],
  ["AT", "09-08", "closed"],
  ["AD", "09-08", "open"],
  ["FR", "07-14", "open"],
  ["DE", "05-27", "open"],
  ["CH", "05-27", "holiday"],
  ["CH", "05-06", "open"],
  ["CH", "03-26", "holiday"],
  ["CH", "05-17", "holiday"],
  ["CH", "09-20", "holiday"],
  ["CH", "09-21", "closed"],
  ["LI", "03-19", "holiday"],
  ["IT", "05-17", "holiday"],
])("in %s, a place that opens on holidays reads on %s as %s", (country, day, expected) => {
  expect(reading("Su,PH 10:00-18:00", day, { country })).toBe(expected);
});

test("school holidays are unknown wherever they would matter", () => {
  const hours = "Sa 10:00-18:00; SH 10:00-18:00";
  expect(["07-17", "07-15", "07-15 20:00"].map((at) => reading(hours, at))).toEqual(["open", "holiday", "closed"]);
});

test("no hours are unknown, and unstaffed for a wilderness hut", () => {
  expect([reading(null, "07-15"), reading(null, "07-15", { unstaffed: true })]).toEqual(["noHours", "unstaffed"]);
});

test("clock times hold on both nights when the clocks change", () => {
  const opens = (day) => openingAt("08:00-17:00", day).intervals[1].from;
  expect([opens("03-28"), opens("10-31")]).toEqual(["2027-03-28T06:00:00.000Z", "2027-10-31T07:00:00.000Z"]);
});

test("a closed hut names its next season and keeps its comment", () => {
  expect(statusAt(openingAt("Jun 12-Oct 10", "01-11"), moment("01-11")).next.from).toBe("2027-06-11T22:00:00.000Z");
  expect(openingAt('closed "being\nrebuilt"', "01-11").intervals).toMatchObject([{ comment: "being rebuilt" }]);
});

test("a hut list beats mapped hours, and an override beats both", () => {
  const listed = { season: "Jun-Sep", hours: "Tu-Su 10:00-17:00" };
  const readings = ["07-15", "07-15 18:00", "07-12", "01-14"].map((at) => reading("24/7", at, {}, listed));
  expect(readings).toEqual(["open", "closed", "closed", "closed"]);
  expect(reading("24/7", "07-15", {}, { season: "Jun-Sep" })).toBe("inSeason");
  expect(reading("24/7", "07-15", {}, { ...listed, season: "2026 Jun 01-2026 Sep 30" })).toBe("pastSeason");
  expect(reading("24/7", "07-15", {}, { ...listed, statusOverride: "closed" })).toBe("closed");
  expect(reading("off", "01-14", {}, { ...listed, statusOverride: "open" })).toBe("open");
  expect(reading("24/7", "01-14", {}, { season: "Jun-Sep", hours: "when we feel like it" })).toBe("closed");
  const sources = [{}, listed, { statusOverride: "open" }].map((entry) => openingAt("24/7", "07-15", {}, entry).source);
  expect(sources).toEqual(["map", "hutList", "override"]);
});

test.runIf(hasRealData)("the hours of every Alpine hut give gapless intervals, and few are unreadable", () => {
  const huts = parse(readFileSync(realData("places", "osm-alpine-huts-opening-hours.csv")), { columns: true });
  const texts = [...new Set(huts.map((hut) => hut.opening_hours).filter(Boolean))];
  const openings = texts.map((text) => openingSchema.parse(openingAt(text, "07-15", { country: "LI" })));
  for (const { intervals } of openings) {
    expect(intervals.slice(1).map(({ from }) => from)).toEqual(intervals.slice(0, -1).map(({ to }) => to));
    expect(Date.parse(intervals.at(-1).to)).toBeGreaterThan(+moment("07-29"));
  }
  const unreadable = openings.filter(({ intervals }) => intervals[0].reason === "unreadable");
  expect(texts.length).toBeGreaterThan(300);
  expect(unreadable.length / texts.length).toBeLessThan(0.06);
});
