import { boundsContain } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { MAP_FONTS } from "@gratweg/core/map/fonts";
import { latOfMercator, lonOfMercator } from "@gratweg/core/map/tile";
import { startTestServer } from "@gratweg/test/support/test-server";
import { at as atFrom, writeTinyRegion } from "@gratweg/test/support/tiny-region";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { download, readTile, tilePath } from "./tile-reader";

// Just inside the south-west corner of a zoom 14 tile, which is 1,660 m wide.
const origin = { lon: lonOfMercator(8624.05 / 2 ** 14), lat: latOfMercator(5759.95 / 2 ** 14) };
const at = (eastM, northM) => atFrom(eastM, northM, origin);
const PARIS = { lat: 48.86, lon: 2.35 };

const square = (corner, east, north, size) => [
  corner,
  [east + size, north],
  [east + size, north + size],
  [east, north + size],
  corner,
];

const region = (summitName) => ({
  origin,
  arcSeconds: 1,
  header: { dataAt: new Date("2026-07-02T00:00:00Z") },
  height: (eastM) => 1000 + eastM / 10,
  nodes: {
    summit: [1000, 1000, { natural: "peak", name: summitName, ele: "2599 m" }],
    shoulder: [1200, 1000, { natural: "peak", name: "Shoulder", ele: "2550" }],
    hut: [500, 500],
    forest: [0, 0],
    clearing: [200, 200],
    pond: [900, 100],
  },
  ways: [
    { nodes: square("hut", 500, 500, 20), tags: { tourism: "alpine_hut", building: "yes", name: 'Hütte "A\\B"\0' } },
    { nodes: [[0, 0], "summit"], tags: { highway: "path", sac_scale: "demanding_mountain_hiking" }, key: "trail" },
    { nodes: square("forest", 0, 0, 800), key: "forest" },
    { nodes: square("clearing", 200, 200, 200), key: "clearing" },
    { nodes: square("pond", 900, 100, 20), tags: { natural: "water" } },
    {
      nodes: [
        [0, 50],
        [40_000, 50],
      ],
      tags: { waterway: "river" },
    },
  ],
  relations: [
    { members: [{ way: "trail" }], tags: { type: "route", route: "hiking" } },
    {
      members: [
        { way: "forest", role: "outer" },
        { way: "clearing", role: "inner" },
      ],
      tags: { type: "multipolygon", landuse: "forest" },
    },
  ],
});

let server;
const featuresAt = (zoom) => readTile(server, "features", origin, zoom);
const ofKind = async (kind, zoom = 14) => (await featuresAt(zoom)).filter((feature) => feature.kind === kind);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it("has no region and empty tiles before the first import", async () => {
  await server.http.get("/map/info").expect(200, { region: null, hasGoogleBase: false });
  await server.http.get("/map/google/en/status").expect(200, { isWorking: false });
  expect(await featuresAt(14)).toEqual([]);
});

describe("after an import", () => {
  beforeAll(async () => {
    await server.import(await writeTinyRegion(region("Grauspitz")));
  });

  it("outlines where the ways are, and not where a river runs on to", async () => {
    const { bounds, outline, ...facts } = (await server.http.get("/map/info")).body.region;
    expect(facts).toEqual({ isSample: false, dataAt: "2026-07-02T00:00:00.000Z", importedAt: expect.any(String) });
    expect([at(0, 0), at(1200, 1000), at(3000, 50)].map((point) => boundsContain(bounds, point))).toEqual([
      true,
      true,
      false,
    ]);
    const outside = JSON.parse(await download(`${server.url}/map/outside.json`));
    expect(outside.features[0].geometry.coordinates.slice(1)).toEqual(outline.coordinates.flat());
  });

  it("shows a trail with its grade and its marking", async () => {
    expect(await ofKind("path")).toMatchObject([{ layer: "trail", grade: 3, marked: true }]);
  });

  it("keeps a forest's clearing", async () => {
    const [{ geometry }] = await ofKind("forest");
    expect([geometry.type, geometry.coordinates.length]).toEqual(["Polygon", 2]);
  });

  it("puts a hut that is mapped as an outline at its centre, under the id of its place", async () => {
    const [hut] = await ofKind("hut");
    const [lon, lat] = hut.geometry.coordinates;
    expect(planeDistanceM({ lon, lat }, at(510, 510))).toBeLessThan(1);
    expect(hut).toMatchObject({ placeId: "w1", name: 'Hütte "A\\B"' });
    await server.http.get(`/places/${hut.placeId}`).expect(200);
    expect(await ofKind("building")).toHaveLength(1);
  });

  it("leaves out what is small or minor as the map zooms out", async () => {
    const shownAt = async (zoom) => (await featuresAt(zoom)).map(({ kind }) => kind).sort();
    expect(await shownAt(13)).toEqual(["building", "forest", "hut", "path", "river", "summit", "water"]);
    expect(await shownAt(10)).toEqual(["forest", "hut", "path", "river", "summit"]);
    expect(await ofKind("summit", 6)).toMatchObject([{ name: "Grauspitz", ele: 2599, placeId: "n1" }]);
    expect(await ofKind("summit", 14)).toHaveLength(2);
  });

  it("draws each contour where the ground has its height", async () => {
    const contours = await readTile(server, "contours", origin, 14);
    expect(contours.map(({ ele }) => ele)).toEqual([1000, 1020, 1040, 1060, 1080, 1100, 1120, 1140]);
    expect(contours.filter(({ isIndex }) => isIndex).map(({ ele }) => ele)).toEqual([1000, 1100]);
    for (const { ele, geometry } of contours) {
      const { lon } = at((ele - 1000) * 10, 0);
      expect(geometry.coordinates.every(([drawn]) => Math.abs(drawn - lon) < 0.0001)).toBe(true);
    }
  });

  it("shades an even slope evenly up to the terrain's edge, with no cliff there", async () => {
    const relief = await download(server.url + tilePath("relief", origin, 12));
    const opacities = [...new Set(await sharp(relief).extractChannel("alpha").raw().toBuffer())];
    const onTerrain = opacities.filter((opacity) => opacity > 0);
    expect(opacities).toContain(0);
    expect(onTerrain).not.toEqual([]);
    expect(Math.max(...onTerrain) - Math.min(...onTerrain)).toBeLessThanOrEqual(6);
    const contours = await readTile(server, "contours", origin, 12);
    expect(Math.min(...contours.map(({ ele }) => ele))).toBe(1000);
  });

  it("gives empty tiles far from the region", async () => {
    expect(await readTile(server, "features", PARIS, 12)).toEqual([]);
    expect(await readTile(server, "contours", PARIS, 12)).toEqual([]);
    const { channels } = await sharp(await download(server.url + tilePath("relief", PARIS, 12))).stats();
    expect(channels[3].max).toBe(0);
  });

  it("compresses tiles only for those who can read that", async () => {
    const get = (encoding) => server.http.get(tilePath("features", origin, 14)).set("Accept-Encoding", encoding);
    expect((await get("gzip")).headers["content-encoding"]).toBe("gzip");
    expect((await get("identity")).headers["content-encoding"]).toBeUndefined();
  });

  it("confirms a stored tile until an import changes it", async () => {
    const path = tilePath("features", origin, 14);
    const { etag } = (await server.http.get(path)).headers;
    await server.http.get(path).set("If-None-Match", etag).expect(304);

    await server.import(await writeTinyRegion(region("Renamed")));
    await server.http.get(path).set("If-None-Match", etag).expect(200);
    expect(await ofKind("summit", 6)).toMatchObject([{ name: "Renamed" }]);

    await server.import(await writeTinyRegion(region("Grauspitz")));
    await server.http.get(path).set("If-None-Match", etag).expect(304);
  });
});

it.each(["light", "dark"])("serves the sprites that the %s style names, at both densities", async (theme) => {
  const style = (await server.http.get(`/map/styles/${theme}.json`)).body;
  const named = style.layers.flatMap(({ layout = {}, paint = {}, filter }) => {
    const image = layout["icon-image"] ?? paint["fill-pattern"] ?? paint["line-pattern"] ?? [];
    // An icon that goes by the feature's kind needs one for each kind in the layer's filter.
    return image[0] === "get" ? filter[1][2] : image;
  });
  for (const density of ["", "@2x"]) {
    const index = JSON.parse(await download(`${style.sprite}${density}.json`));
    const sheet = sharp(await download(`${style.sprite}${density}.png`));
    for (const name of named) {
      const { x: left, y: top, width, height } = index[name];
      const pixels = await sheet.clone().extract({ left, top, width, height }).raw().toBuffer();
      expect(pixels.some(Boolean), name).toBe(true);
    }
  }
});

it("serves each font's letters, and answers for the empty ranges that an offline pack also asks for", async () => {
  const sizeOf = async (font, range) => (await download(`${server.url}/map/glyphs/${font}/${range}.pbf`)).length;
  for (const font of Object.values(MAP_FONTS)) expect(await sizeOf(font, "0-255")).toBeGreaterThan(50_000);
  expect(await sizeOf(MAP_FONTS.bold, "55296-55551")).toBeLessThan(100);
});

it.each([
  "features/15/0/0",
  "features/10/1024/0",
  "relief/10/-1/0",
  "contours/12/1.5/NaN",
  "glyphs/Arial/0-255.pbf",
  "glyphs/Inter-Bold/1-256.pbf",
  "sprites/light/other.png",
  "styles/sepia.json",
])("refuses /map/%s", (path) => server.http.get(`/map/${path}`).expect(400));
