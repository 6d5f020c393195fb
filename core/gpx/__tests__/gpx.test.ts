import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { madeRoute } from "@gratweg/test/support/made-routes";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { routeOptionsSchema } from "../../contract/planning";
import { routeContentSchema, routeNameSchema } from "../../contract/saved-routes";
import { DEFAULT_PACE } from "../../pace/pace";
import { planAlong } from "../../saved-routes/plan-along";
import { readGpxRoutes } from "../gpx-routes";
import { createGpxReader } from "../read-gpx";
import { GPX_TYPES, writeGpx } from "../write-gpx";

const NAMES = ['<b>Tom & "Jo"</b>', "=1+1", "]]><!-- &amp;", "Pfälzerhütte 🥾"];

const noTerrain = async (points) => points.map(() => null);
const open = (text, terrain = noTerrain, size = text.length) =>
  readGpxRoutes({ name: "Sunday.GPX", size, text: async () => text }, DEFAULT_PACE, terrain);

/** Points 111 m apart, going north from step `from`. */
const points = (heights, from = 0, tag = "trkpt") =>
  heights
    .map(
      (ele, at) =>
        `<${tag} lat="${47 + (from + at) / 1000}" lon="9.5">${ele === null ? "" : `<ele>${ele}</ele>`}</${tag}>`,
    )
    .join("\n");
const track = (...segments) => `<trk>${segments.map((each) => `<trkseg>${each}</trkseg>`).join("")}</trk>`;
const file = (content) => `<?xml version="1.0"?>\n<gpx version="1.1">${content}</gpx>`;
const CLIMB = file(track(points([1000, 1020, 1040, 1060])));

describe("writing", () => {
  test.each(NAMES)("%s comes back as it was, with the same line and figures", async (name) => {
    const route = madeRoute({ name });
    const [{ plan, name: read }] = await open(writeGpx(route));
    expect(read).toBe(name);
    expect(plan).toMatchObject({ geometry: route.geometry, ascentM: route.ascentM });
  });

  test.each(Object.keys(GPX_TYPES))("the profile %s comes back", async (profile) => {
    expect((await open(writeGpx(madeRoute({ profile }))))[0].plan.profile).toBe(profile);
  });

  test.each([[[3]], [[1]], [[7]], [[1, 2, 5, 7]]])(
    "lift rides to the points %j come back, in one route",
    async (ends) => {
      const byLift = { name: NAMES[0], ride: { liftId: "w1", kind: "chair", from: "bottom", durationMin: 7.5 } };
      const line = Array.from({ length: 8 }, (_, at) => ({
        lat: (4700 + at) / 100,
        lon: 9.5,
        ele: 1000 + 100 * at,
        ...(ends.includes(at) && { byLift }),
      }));
      const plan = planAlong(line, { profile: "hike", pace: DEFAULT_PACE, options: routeOptionsSchema.parse({}) });
      expect(plan).toMatchObject({ ascentM: 700 - 100 * ends.length, liftLegIds: ends.map(() => "w1") });
      expect(await open(writeGpx({ ...plan, name: "Up" }))).toEqual([{ name: "Up", plan }]);
    },
  );

  test("any text makes a readable file and a valid name", async () => {
    const unit = fc.oneof(fc.nat(0x40), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
    const property = fc.asyncProperty(fc.string({ unit, maxLength: 200, size: "max" }), async (name) => {
      const [read] = await open(writeGpx(madeRoute({ name, points: 2 })));
      expect(routeNameSchema.parse(read.name)).toBe(read.name);
    });
    await fc.assert(property, { seed: 4 });
  });

  test.runIf(hasRealData).each([...NAMES, "\u0001\uffff"])("%j validates against the GPX 1.1 schema", (name) => {
    const geometry = [{ lat: 1e-9, lon: -1e-9, ele: 1e-9 }, ...madeRoute().geometry];
    const lift = { fromIdx: 1, toIdx: 2, name, ride: { liftId: "w1", durationMin: 5 } };
    const input = writeGpx(madeRoute({ name, geometry, stretches: [{ wayType: "path" }, lift] }));
    const lint = spawnSync("xmllint", ["--noout", "--schema", realData("schemas", "gpx11.xsd"), "-"], { input });
    expect(String(lint.error ?? lint.stderr)).toBe("- validates\n");
  });
});

describe("reading", () => {
  test("a line from a file claims no grade", async () => {
    const [{ name, plan }] = await open(CLIMB);
    expect(name).toBe("Sunday");
    expect(plan).toMatchObject({ ascentM: 60, descentM: 0, maxGrade: null, ungradedM: plan.distanceM });
    expect(plan.distanceM).toBeCloseTo(333.5, 0);
  });

  test.each([
    ["a byte order mark and spaces", `\uFEFF   ${CLIMB}`],
    ["Windows line ends", CLIMB.replaceAll("\n", "\r\n")],
    ["undeclared prefixes", CLIMB.replace(/<(\/?)(?=\w)/g, "<$1g:")],
    ["padded numbers", CLIMB.replaceAll("<ele>", "<ele>\n  ").replaceAll('lat="', 'lat=" ')],
    ["a route in place of a track", file(`<rte>${points([1000, 1020, 1040, 1060], 0, "rtept")}</rte>`)],
    ["via points beside the track", CLIMB.replace("<trk>", `<rte>${points([1, 2], 0, "rtept")}</rte><trk>`)],
    ["a pause", file(track(points([1000, 1020]), "", points([1020, 1040, 1060], 1)))],
  ])("%s changes nothing", async (_, text) => {
    expect(await open(text)).toEqual(await open(CLIMB));
  });

  test("it does not matter where the pieces are cut", () => {
    const text = `  ${CLIMB.replace("</ele>", "</ele><time>2026-07-01T06:00:00</time><extensions><x:hr>120</x:hr></extensions>")}`;
    const gpx = [...text].reduce((reader, piece) => reader.write(piece), createGpxReader()).close();
    expect(gpx).toEqual(createGpxReader().write(text).close());
    expect(gpx.lines[0].segments[0][0]).toMatchObject({ time: Date.UTC(2026, 6, 1, 6), hr: 120 });
  });

  test("segments far apart become routes of their own, with no line between them", async () => {
    const routes = await open(file(track(points([1000, 1020]), points([1500, 1520], 50))));
    expect(routes.map(({ name, plan }) => [name, plan.ascentM])).toEqual([
      ["Sunday (1)", 20],
      ["Sunday (2)", 20],
    ]);
  });

  test("a receiver's jitter is no ascent", async () => {
    const [{ plan }] = await open(file(track(points(Array.from({ length: 101 }, (_, at) => 1000 + 3 * (at % 2))))));
    expect(plan.ascentM).toBe(0);
  });

  test.each([null, 0, -32768, ""])("heights of %j come from the terrain, or the file is refused", async (ele) => {
    const text = file(track(points([ele, ele, ele, ele])));
    expect(await open(text, async () => [1000, 1020, 1040, 1060])).toEqual(await open(CLIMB));
    await expect(open(text)).rejects.toMatchObject({ code: "gpx_no_heights" });
  });

  test.each([
    ["", "not_gpx"],
    ["lat;lon\n47;9", "not_gpx"],
    ["<kml></kml>", "not_gpx"],
    [CLIMB.slice(0, -30), "gpx_damaged"],
    [CLIMB.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY a "1">]><gpx').replace("1000", "&a;"), "gpx_damaged"],
    [CLIMB.replace("47.001", "47,001"), "gpx_bad_point"],
    [CLIMB.replace("47.001", "147"), "gpx_bad_point"],
    [file(points([1000, 1020], 0, "wpt")), "gpx_empty"],
    [file(track(points([1000, 1020])).repeat(101)), "gpx_too_much"],
  ])("bad file %# is refused with its cause", async (text, code) => {
    await expect(open(text)).rejects.toMatchObject({ code });
  });

  test("a file over the limit is refused unread", async () => {
    await expect(open("", noTerrain, 26e6)).rejects.toMatchObject({ code: "gpx_too_large" });
  });

  test.runIf(hasRealData).each([
    ["amazfit", 1216, 1216, "run"],
    ["gaia-route-only", 166, 0, "hike"],
    ["garmin-connect-run", 502, 502, "run"],
    ["komoot-andorra-planned", 550, 0, "hike"],
    ["mytrails-oisans", 2665, 0, "hike"],
    ["strava-android-run", 1038, 1038, "run"],
    ["strava-vercors-bom", 4040, 0, "run"],
  ])("%s.gpx has %i points, %i with heart rate", async (name, count, withHr, profile) => {
    const text = readFileSync(realData("activities", `${name}.gpx`), "utf8");
    const read = createGpxReader()
      .write(text)
      .close()
      .lines.flatMap(({ segments }) => segments.flat());
    expect([read.length, read.filter(({ hr }) => hr).length]).toEqual([count, withHr]);
    for (const { plan } of await open(text)) expect(routeContentSchema.parse(plan).profile).toBe(profile);
  });
});
