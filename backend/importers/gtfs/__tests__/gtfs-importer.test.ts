import { noteOf } from "@gratweg/core/transit/timetable";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import { service, tinyFeedTables, writeTinyFeed } from "@gratweg/test/support/tiny-feed";
import { zipOf } from "@gratweg/test/support/zip-of";
import { describe, expect, test } from "vitest";
import { withZip } from "../../../files/zip";
import { clock, timetableOf, told } from "../../../transit/__tests__/tiny-timetable";
import { SAMPLE_SOURCE } from "../../osm/pbf-header";

const FEED = { trips: ["A 08:00, B 08:30, C 09:00", "C 23:50, B 24:20, A 24:50"] };
const NEWER = { fileName: "gtfs_fp2027_v2.zip", trips: ["A 08:05, B 08:35, C 09:05"] };
const notes = ({ timetable }) => timetable.data.feeds.map(noteOf);

describe("editions", () => {
  test("a newer one replaces the old under another file name, and stops keep their ids", async () => {
    const { summary, board } = await timetableOf(FEED, NEWER);
    expect(summary).toContain("3 stops, 1 trip, valid from 2027-01-01 to 2027-12-31\n  replaces talbus.zip");
    const { id, departures } = board("A", "07:00");
    expect([id, ...departures.map(({ time }) => clock(time))]).toEqual(["talbus:A", "08:05", "08:05"]);
  });

  test("next year's leaves this year's until it begins, and outlives an update of this year's", async () => {
    const nextYears = { ...NEWER, calendar: [service("daily", "1111111", "20271212", "20281209")] };
    const update = { ...FEED, calendar: [service("daily", "1111111", "20270101", "20271211")] };
    for (const feeds of [
      [FEED, nextYears],
      [FEED, nextYears, update],
    ]) {
      const { departures, coverage } = (await timetableOf(...feeds)).board("A", "2027-12-11T06:00:00Z");
      expect([coverage, ...departures.map(({ time }) => clock(time))]).toEqual(["covered", "08:00", "08:05"]);
    }
  });

  test("another network stands beside it, even from the same operator and under the same file name", async () => {
    const both = await timetableOf(FEED, { trips: ["C 10:00, D 10:30, E 11:00"] });
    expect(notes(both).map(({ id }) => id)).toEqual(["talbus", "talbus-2"]);
  });
});

test("a sample feed is labelled and gives way to a real one; one that repeats a day for years is labelled too", async () => {
  const sample = { trips: ["X 08:00, Y 09:00"], feed_info: [{ feed_publisher_name: SAMPLE_SOURCE }] };
  const repeating = { ...FEED, calendar: [service("daily", "1111111", "20260101", "99991231")] };
  expect(notes(await timetableOf(sample))).toMatchObject([{ kind: "sample" }]);
  expect(notes(await timetableOf(sample, FEED))).toMatchObject([{ kind: "published" }]);
  expect(notes(await timetableOf(repeating))).toMatchObject([{ kind: "rebuilt" }]);
});

test("skipped rows are counted by cause, and expiry is reported", async () => {
  const { summary } = await timetableOf({
    stops: { D: [0, 0, { stop_lat: "", stop_lon: "" }] },
    trips: ["A 08:00, D 08:10, B 08:30", { calls: "A 09:00, B 09:30", service_id: "x" }, "A 10:00, B 10:99"],
    feed_info: [{ feed_end_date: "20270630" }],
  });
  expect(summary.split("\n  ")).toEqual([
    "Timetable talbus (talbus.zip, Talbus): 2 stops, 1 trip, valid from 2027-01-01 to 2027-06-30, EXPIRED",
    "stops.txt, skipped: no position (1 row)",
    "trips.txt, skipped: unknown service (1 row)",
    "stop_times.txt, skipped: unknown stop (1 row)",
    "stop_times.txt, skipped: unknown trip (2 rows)",
    "stop_times.txt, skipped: no valid time or sequence (1 row)",
    "trips.txt, skipped: fewer than two timed stops (1 row)",
  ]);
});

async function rewritten(change, rename = (name) => name) {
  const tables = await withZip(await writeTinyFeed(FEED), (members) =>
    Promise.all(members.map(async (member) => [rename(member.name), change(String(await member.read()))])),
  );
  return scratchFile("talbus.zip", await zipOf(Object.fromEntries(tables)));
}
const byStop = tinyFeedTables(FEED).stop_times.toSorted((a, b) => a.stop_id.localeCompare(b.stop_id));

test.each([
  [
    "a byte order mark, quotes and CRLF",
    () => rewritten((text) => `\ufeff${text.replace(/[^,\n]+/g, '"$&"').replaceAll("\n", "\r\n")}`),
  ],
  [
    "spaces, capitals and empty rows",
    () => rewritten((text) => `\n${text.replace(/.*/, (head) => head.toUpperCase()).replaceAll(",", " , ")},,\n\n`),
  ],
  [
    "short times, and 00:20 for 24:20",
    () => rewritten((text) => text.replace(/\b0?(\d+):(\d\d):00/g, (_, hour, minute) => `${hour % 24}:${minute}`)),
  ],
  [
    "a folder inside the zip",
    () =>
      rewritten(
        (text) => text,
        (name) => `export/${name}`,
      ),
  ],
  ["a stray quotation mark", () => rewritten((text) => text.replace("\nB,B", '\nB,"B'))],
  ["stop times in any order", () => writeTinyFeed({ ...FEED, stop_times: byStop })],
])("a feed with %s reads like a clean one", async (_, write) => {
  const { search, summary } = await timetableOf(await write());
  expect(summary).not.toContain("skipped");
  expect([search("A", "C", "07:00").last, search("C", "A", "07:00").last].map(told)).toEqual([
    "A 08:00 C 09:00",
    "C 23:50 A 00:50",
  ]);
});

test.each([
  [
    (text) => text.replaceAll(",", ";"),
    "agency.txt has no column agency_name. Its first row must name them, between commas.",
  ],
  [
    (text) => text.replace("Europe/Vienna", "Wien"),
    'agency.txt needs a time zone such as Europe/Vienna, and has "Wien".',
  ],
  [(text) => text.replace("20270101", "01.01.2027"), "is valid on no day. Its dates must read like 20270731."],
])("what cannot be read is refused with its cause (%#)", async (change, cause) => {
  await expect(timetableOf(await rewritten(change))).rejects.toThrow(`talbus.zip: ${cause}`);
});
