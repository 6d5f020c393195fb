import { readdir, readFile } from "node:fs/promises";
import { realData } from "@gratweg/test/support/real-data";
import { expect, test } from "vitest";
import { newHiker } from "./new-hiker";

/** Each activity of a file, latest first: its sport, whether it has a heart rate, and the device's own totals. */
const IMPORTED = {
  "amazfit.gpx": [["run", true]],
  "apple-health-2019-tiny.zip": [["run", false]],
  "apple-health-2026.zip": [
    ["run", true],
    ["hike", false],
  ],
  "coros-apex4-run.fit": [["run", true, 12_284, 380]],
  "coros-apexpro-run.fit": [["run", true, 10_744, 142]],
  "garmin-alpe-dhuez-ride.fit": [["road", true, 141_944, 2_052]],
  "garmin-chablais-trail.fit": [["run", true, 28_525, 2_295]],
  "garmin-connect-run.gpx": [["run", true]],
  "garmin-connect-run.tcx": [["run", true]],
  "garmin-fr945-trail.fit": [["run", true, 14_005, 347]],
  "garmin-triathlon.fit": [
    ["run", true, 4_492, 29],
    ["road", true, 13_518, 107],
    ["swim", true, 513, 0],
  ],
  "mytrails-oisans.gpx": [["run", false]],
  "polar-v800.tcx.gz": [["run", true]],
  "strava-android-run.gpx": [["run", true]],
  // The watch's ascent. Strava's list says 62 m, from heights that are not the file's.
  "strava-bulk-export.zip": [["run", false, 3_323, 109]],
  "strava-vercors-bom.gpx": [["run", false]],
  "suunto-vertical2-run.fit": [["run", true, 12_253, 345]],
  "suunto-xc-ski.fit": [["xc", true]],
};

const SKIPPED = {
  "course-garmin-connect.fit": "no_times",
  "gaia-route-only.gpx": "no_times",
  "garmin-chained-swim.fit": "no_positions",
  "komoot-andorra-planned.gpx": "no_times",
  "treadmill-no-gps.fit": "no_positions",
};

export function realFileCases(server) {
  const upload = async (hiker, name) => hiker.upload(name, await readFile(realData("activities", name)));

  test("every file has an expected result", async () => {
    expect(Object.keys({ ...IMPORTED, ...SKIPPED }).sort()).toEqual((await readdir(realData("activities"))).sort());
  });

  test.each(Object.entries(IMPORTED))("%s", async (name, expected) => {
    const hiker = await newHiker(server);
    expect(await upload(hiker, name)).toMatchObject({ status: "done", imported: expected.length, skipped: [] });
    for (const [index, activity] of (await hiker.feed()).entries()) {
      const [sport, hasHeartRate, distanceM, ascentM] = expected[index];
      expect([activity.sport, activity.avgHr !== null]).toEqual([sport, hasHeartRate]);
      if (!distanceM) continue;
      expect(Math.abs(activity.distanceM / distanceM - 1)).toBeLessThanOrEqual(0.03);
      expect(Math.abs(activity.ascentM - ascentM)).toBeLessThanOrEqual(Math.max(30, 0.15 * ascentM));
    }
  });

  test.each(Object.entries(SKIPPED))("%s is skipped as %s", async (name, code) => {
    const hiker = await newHiker(server);
    const report = await upload(hiker, name);
    expect(report).toMatchObject({ imported: 0, skipped: [{ file: name, code }] });
    if (code === "no_times") await hiker.http.get(`/imports/routes/${report.skipped[0].routeId}`).expect(200);
  });

  test("the run that was recorded on two watches shows once", async () => {
    const hiker = await newHiker(server);
    await Promise.all(["coros-apex4-run.fit", "suunto-vertical2-run.fit"].map((name) => upload(hiker, name)));
    const feed = await hiker.feed();
    expect(feed).toHaveLength(1);
    expect((await hiker.open(feed[0].id)).twins).toHaveLength(1);
  });
}
