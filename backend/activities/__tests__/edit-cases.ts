import { planeDistanceM } from "@gratweg/core/geo/plane";
import { createGpxReader } from "@gratweg/core/gpx/read-gpx";
import { forecastFile } from "@gratweg/test/support/condition-files";
import { madeRecording, TRAILHEAD } from "@gratweg/test/support/made-activities";
import { cameraPhoto } from "@gratweg/test/support/photo-spots";
import { expect, test } from "vitest";
import { newHiker } from "./new-hiker";

export function editCases(server) {
  test("a recording can be sent again, also at the same time, and does not come back once deleted", async () => {
    const hiker = await newHiker(server);
    const recording = madeRecording();
    await Promise.all([1, 2, 3].map(() => hiker.record(recording)));
    await hiker.http.patch(`/activities/${recording.id}`).send({ name: "Renamed", sport: "run" }).expect(200);
    await hiker.record(recording);
    expect(await hiker.feed({ q: "renamed", sport: "run" })).toMatchObject([{ id: recording.id, source: "recorded" }]);
    await hiker.http.delete(`/activities/${recording.id}`).expect(204);
    await hiker.http.put("/activities").send(recording).expect(410);
    expect(await hiker.feed()).toEqual([]);
  });

  test("an outing abroad has the place's time zone, and counts in the year that it was there", async () => {
    const hiker = await newHiker(server);
    const line = [-43.72, -43.71].map((lat) => ({ lat, lon: 170.09, ele: 800 }));
    await hiker.record(madeRecording({ line, startAt: "2025-12-31T19:00:00Z" }));
    expect(await hiker.feed({ year: 2026 })).toMatchObject([{ timeZone: "Pacific/Auckland" }]);
  });

  test("its weather is the forecast for its high point, and there is none where no forecast was held", async () => {
    await server.import(
      await forecastFile([{ ...TRAILHEAD, ele: 770, tempC: 20 }], {
        issuedAt: server.clock.now().toISOString().replace(/:.*/, ":00:00Z"),
      }),
    );
    const hiker = await newHiker(server);
    const startAt = new Date(server.clock.now().getTime() + 2 * 3_600_000).toISOString();
    expect((await hiker.record(madeRecording({ startAt }))).weather).toEqual({
      tempC: 13.5,
      condition: "clear",
      isDaylight: expect.any(Boolean),
      isSample: false,
    });
    expect((await hiker.record(madeRecording({ startAt: "2020-07-04T06:00:00Z" }))).weather).toBeNull();
  });

  test("a visitor gets a public one without its ends, as JSON and GPX, and its photos only as long", async () => {
    const hiker = await newHiker(server);
    const { id, distanceM } = await hiker.record(madeRecording());
    await hiker.http
      .post(`/activities/${id}/photos`)
      .attach("file", await cameraPhoto(), "a.jpg")
      .expect(200);
    const photo = new URL((await hiker.open(id)).photoUrls[0]).pathname;
    const statuses = () =>
      Promise.all(
        [`/activities/${id}`, `/activities/${id}/gpx`, photo].map(async (path) => (await server.http.get(path)).status),
      );
    expect(await statuses()).toEqual([404, 404, 404]);

    await hiker.http.patch(`/activities/${id}`).send({ visibility: "public" }).expect(200);
    expect(await statuses()).toEqual([200, 200, 200]);
    const { body: seen } = await server.http.get(`/activities/${id}`);
    expect(planeDistanceM(TRAILHEAD, seen.track[0])).toBeCloseTo(206, -1);
    expect(distanceM - seen.distanceM).toBeGreaterThan(400);
    const gpx = (await server.http.get(`/activities/${id}/gpx`).responseType("blob")).body.toString();
    const [points] = createGpxReader().write(gpx).close().lines[0].segments;
    expect(points).toMatchObject(seen.track.map(({ lat, lon }) => ({ lat, lon, hr: null })));

    await hiker.http.patch(`/activities/${id}`).send({ visibility: "private" }).expect(200);
    expect(await statuses()).toEqual([404, 404, 404]);
    await hiker.http.delete(`/activities/${id}`).expect(204);
    await hiker.http.get(photo).expect(404);
  });
}
