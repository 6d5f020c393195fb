import { gzipSync } from "node:zlib";
import { activitySchema } from "@gratweg/core/contract/activities";
import { routeOptionsSchema } from "@gratweg/core/contract/planning";
import { writeGpx } from "@gratweg/core/gpx/write-gpx";
import { DEFAULT_PACE } from "@gratweg/core/pace/pace";
import { planAlong } from "@gratweg/core/saved-routes/plan-along";
import { madeGpx, madeLine, TRAILHEAD } from "@gratweg/test/support/made-activities";
import { expect, test } from "vitest";
import { newHiker } from "./new-hiker";

const GPX = madeGpx({ name: "Up the <hill> & back" });
const BOMB = Buffer.concat(Array(101).fill(gzipSync(Buffer.alloc(1e6))));

export function fileCases(server) {
  test("a GPX file becomes a private activity with its track and figures", async () => {
    const hiker = await newHiker(server);
    expect(await hiker.upload("walk.gpx", GPX)).toMatchObject({
      status: "done",
      imported: 1,
      duplicates: 0,
      skipped: [],
    });
    const activity = activitySchema.parse(await hiker.open((await hiker.feed())[0].id));
    expect(activity).toMatchObject({
      name: "Up the <hill> & back",
      sport: "hike",
      visibility: "private",
      ascentM: 200,
    });
    expect(activity.distanceM).toBeCloseTo(1398, -1);
    expect(activity.externalId).toMatch(/^file:/);
    expect(activity.track[0]).toEqual({
      ...TRAILHEAD,
      ele: 1600,
      t: "2026-07-04T06:00:00.000Z",
      hr: expect.any(Number),
    });
  });

  test("parallel imports of one file, plain or gzipped, give one activity, and a later one keeps its edits", async () => {
    const hiker = await newHiker(server);
    const reports = await Promise.all([GPX, GPX, gzipSync(GPX)].map((content) => hiker.upload("walk", content)));
    expect(reports.map(({ imported, duplicates }) => `${imported}+${duplicates}`).sort()).toEqual([
      "0+1",
      "0+1",
      "1+0",
    ]);
    const edits = { name: "Mine", visibility: "public" };
    await hiker.http
      .patch(`/activities/${(await hiker.feed())[0].id}`)
      .send(edits)
      .expect(200);
    await hiker.upload("again.gpx", GPX);
    expect(await hiker.feed()).toMatchObject([edits]);
  });

  test("every track of a file is read", async () => {
    const hiker = await newHiker(server);
    const second = madeGpx({ sport: "skitour", startAt: "2026-02-01T08:00:00Z" }).match(/<trk>.*<\/trk>/s)[0];
    await hiker.upload("two.gpx", GPX.replace("</gpx>", `${second}</gpx>`));
    expect(await hiker.feed()).toMatchObject([{ sport: "hike" }, { sport: "skitour" }]);
  });

  test("one outing from two devices shows once and can be separated; another place is another outing", async () => {
    const hiker = await newHiker(server);
    await hiker.upload("watch.gpx", GPX);
    const phone = madeGpx({ errorM: 6, everyS: 7 });
    expect(await hiker.upload("phone.gpx", phone)).toMatchObject({ imported: 0, duplicates: 1 });
    const { twins } = await hiker.open((await hiker.feed())[0].id);
    await hiker.http.post(`/activities/${twins[0].id}/separate`).expect(200);
    await hiker.upload("phone.gpx", phone);
    expect(await hiker.feed()).toHaveLength(2);
    const elsewhere = madeGpx({ line: madeLine([3000, 0, 0], [4400, 0, 200]) });
    expect(await hiker.upload("friend.gpx", elsewhere)).toMatchObject({ imported: 1 });
  });

  test("a whole recording takes the place and the name of one that broke off", async () => {
    const hiker = await newHiker(server);
    await hiker.upload("flat-battery.gpx", madeGpx({ name: "Mine", line: madeLine([0, 0, 0], [600, 0, 80]) }));
    const [{ id }] = await hiker.feed();
    await hiker.upload("whole.gpx", GPX);
    expect(await hiker.feed()).toMatchObject([{ id, name: "Mine", ascentM: 200 }]);
    expect((await hiker.open(id)).twins).toMatchObject([{ ascentM: 80 }]);
  });

  test("a file without times is offered as a route", async () => {
    const hiker = await newHiker(server);
    const { imported, skipped } = await hiker.upload("plan.gpx", GPX.replace(/<time>.*?<\/time>/g, ""));
    expect([imported, skipped[0].code]).toEqual([0, "no_times"]);
    const { body } = await hiker.http.get(`/imports/routes/${skipped[0].routeId}`).expect(200);
    expect(body.items).toMatchObject([{ name: "Up the <hill> & back", plan: { profile: "hike", ascentM: 200 } }]);
  });

  test("a tour with a lift ride stays in one piece, as a route and as an activity", async () => {
    const hiker = await newHiker(server);
    const line = madeLine([0, 0, 0], [400, 0, 50], [400, 1500, 600], [800, 1500, 700]);
    line[2].byLift = { name: "Hornbahn", ride: { liftId: "w1", kind: "chair", from: "bottom", durationMin: 8 } };
    const plan = planAlong(line, { profile: "hike", pace: DEFAULT_PACE, options: routeOptionsSchema.parse({}) });
    const gpx = writeGpx({ ...plan, name: "By lift" });
    const { skipped } = await hiker.upload("plan.gpx", gpx);
    const { body } = await hiker.http.get(`/imports/routes/${skipped[0].routeId}`).expect(200);
    expect(body.items).toMatchObject([{ name: "By lift", plan: { ascentM: 150, liftLegIds: ["w1"] } }]);

    let point = 0;
    const walked = gpx.replaceAll("</ele>", () => `</ele><time>2026-07-04T08:${point++}0:00Z</time>`);
    await hiker.upload("walked.gpx", walked);
    expect(await hiker.feed()).toMatchObject([{ name: "By lift", ascentM: 150 }]);
  });

  test.each(["Rätikon 100%.gpx", "R%C3%A4tikon%20100%25.gpx"])("the name %s is reported as typed", async (name) => {
    expect((await (await newHiker(server)).upload(name, "")).file).toBe("Rätikon 100%.gpx");
  });

  test.each([
    ["file_empty", ""],
    ["unknown_format", "date,km\n2026-07-04,12"],
    ["gpx_damaged", GPX.slice(0, 2000)],
    [
      "gpx_damaged",
      GPX.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY hill "Expanded">]><gpx').replaceAll("&amp;", "&hill;"),
    ],
    ["file_damaged", gzipSync(GPX).subarray(0, 500)],
    ["file_damaged", "\x0e\x10\0\0\x7f\x7f\0\0.FIT\0\0"],
    ["no_heights", GPX.replace(/<ele>.*?<\/ele>/g, "")],
    ["no_positions", "<TrainingCenterDatabase><Activity/></TrainingCenterDatabase>"],
    ["track_too_large", BOMB],
  ])("a bad file is skipped as %s", async (code, content) => {
    const hiker = await newHiker(server);
    const skipped = [{ file: "bad.gpx", code, message: expect.stringMatching(/\w+ \w+.*\.$/) }];
    expect(await hiker.upload("bad.gpx", content)).toMatchObject({ imported: 0, skipped });
  });
}
