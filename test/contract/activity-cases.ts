import {
  changeActivity,
  getActivity,
  getActivityTotals,
  listActivities,
  saveRecording,
} from "@gratweg/core/contract/activities";
import { getImport, startImport } from "@gratweg/core/contract/imports";
import { expect, test, vi } from "vitest";
import { madeGpx, madeRecording } from "../support/made-activities";

export function activityCases({ visitor, signIn, refusalOf }) {
  async function upload(hiker, text) {
    const file = { uri: `data:,${encodeURIComponent(text)}`, name: "walk.gpx", type: "application/gpx+xml" };
    const { id } = await hiker(startImport, {}, { file });
    const finished = () => hiker(getImport, { id }).then((report) => report.status !== "running" && report);
    return vi.waitUntil(finished, { timeout: 30_000 });
  }

  test("a file that is imported twice shows once, and a cut one is skipped with its cause", async () => {
    const hiker = await signIn();
    const gpx = madeGpx({ name: "Twice" });
    expect(await upload(hiker, gpx)).toMatchObject({ status: "done", imported: 1, duplicates: 0 });
    expect(await upload(hiker, gpx)).toMatchObject({ status: "done", imported: 0, duplicates: 1 });
    expect((await upload(hiker, gpx.slice(0, 900))).skipped).toMatchObject([{ file: "walk.gpx", code: "gpx_damaged" }]);
    expect((await hiker(listActivities)).items).toMatchObject([{ name: "Twice", source: "import-service" }]);
    expect((await hiker(getActivityTotals)).years).toMatchObject([{ year: 2026, count: 1, ascentM: 200 }]);
  });

  test("a recording is private until it is made public, and then lacks its ends", async () => {
    const hiker = await signIn();
    const { id } = await hiker(saveRecording, madeRecording());
    expect(await refusalOf(visitor(getActivity, { id }))).toBe("404 not_found");
    const own = await hiker(changeActivity, { id, visibility: "public" });
    expect(own.distanceM - (await visitor(getActivity, { id })).distanceM).toBeCloseTo(410, -2);
  });
}
