import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { writeActivityGpx } from "@gratweg/core/activities/gpx-outings";
import { toTrackPoints } from "@gratweg/core/activities/track";
import { offsetPoint } from "@gratweg/core/geo/plane";
import { routeAlong, simulateWalk } from "@gratweg/dev/simulator/walk";

export const TRAILHEAD = { lat: 47.1023457, lon: 9.6078912 };

/** From corners given as metres east, north and up from the trailhead. */
export function madeLine(...corners: [number, number, number][]) {
  return corners.map(([east, north, up]) => ({ ...offsetPoint(TRAILHEAD, east, north), ele: 1600 + up }));
}

/** By default 1.4 km and 200 m up. */
export function madeTrack({
  line = madeLine([0, 0, 0], [600, 0, 80], [600, 800, 200]),
  startAt = "2026-07-04T06:00:00Z",
  ...options
} = {}) {
  return toTrackPoints(simulateWalk(routeAlong(line), { seed: 1, startAt: new Date(startAt), everyS: 20, ...options }));
}

export function madeRecording({ name, sport = "hike", ...options } = {}) {
  return { id: randomUUID(), name, sport, track: madeTrack(options) };
}

export function madeGpx({ name = "", ...options } = {}) {
  return writeActivityGpx(madeRecording({ name, ...options }));
}

export async function finishedImport({ http }, id: string) {
  for (;;) {
    const { body } = await http.get(`/imports/${id}`).expect(200);
    if (body.status !== "running") return body;
    await sleep(40);
  }
}

/** Uploads a file as a signed-in user, and resolves to the import's report. */
export async function importFile(user, name: string, content: string | Uint8Array) {
  const { body } = await user.http.post("/imports").attach("file", Buffer.from(content), name).expect(202);
  return finishedImport(user, body.id);
}
