import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { writeGeoTiff } from "@gratweg/dev/formats/geotiff";
import { writeHgt } from "@gratweg/dev/formats/hgt";
import { mutationsOf } from "@gratweg/test/support/mutations";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { scratchFile, scratchFolder } from "@gratweg/test/support/scratch-folder";
import { zipOf } from "@gratweg/test/support/zip-of";
import { describe, expect, it } from "vitest";
import { terrainPack } from "../../../map/terrain-pack";
import { TerrainModel } from "../../../terrain/terrain-model";
import { runImporter } from "../../__tests__/run-importer";
import { BadFile } from "../../importer";
import { hgtRaster } from "../hgt";
import { terrainImporter } from "../terrain-importer";

const STEP = 0.002;
const slope = (column, row) => 1000 + 10 * column + row;

async function load(paths, earlier?) {
  const result = await runImporter(terrainImporter, await Promise.all(paths), earlier?.packs);
  const terrain = result.packs.require(terrainPack);
  return { ...result, terrain, at: (column, row) => terrain.heightAt(47 - row * STEP, 9 + column * STEP) };
}

/** Unless told otherwise, 20 × 20 points from 47° N 9° E. */
async function tiff(height, { name = "dem.tif", size = 20, step = STEP, Type = Float32Array, ...more } = {}) {
  const values = Type.from({ length: size * size }, (_, index) => height(index % size, Math.floor(index / size)));
  const lattice = { west: 9, north: 47, stepX: step, stepY: step, pixelIsPoint: true };
  const path = scratchFile(name);
  await writeGeoTiff(path, { values, width: size, height: size, ...lattice, ...more });
  return path;
}

describe("HGT", async () => {
  const tilted = (lat, lon) => 100 + 1200 * (lat - 32) + 2400 * (lon + 17);
  const hgt = readFileSync(await writeHgt(scratchFolder(), { south: 32, west: -17, arcSeconds: 3 }, tilted));
  const gzipped = gzipSync(hgt, { level: 1 });
  const zipped = await zipOf({ "I28/N32W017.hgt": hgt, "__MACOSX/I28/._N32W017.hgt": "x", "readme.txt": "x" });

  it.each([
    ["N32W017.hgt", hgt],
    ["n32w017.HGT.gz", gzipped],
    ["I28.zip", zipped],
  ])("reads %s to its very corners, and nothing beyond", async (name, bytes) => {
    const { terrain } = await load([scratchFile(name, bytes)]);
    for (const lat of [32, 32.7123, 33]) {
      for (const lon of [-17, -16.9456, -16]) expect(terrain.heightAt(lat, lon)).toBeCloseTo(tilted(lat, lon), 3);
    }
    expect([terrain.heightAt(33.001, -16.5), terrain.heightAt(NaN, 0)]).toEqual([NaN, NaN]);
  });

  it("tells one arc-second by the file's length", async () => {
    const file = Buffer.alloc(2 * 3601 ** 2);
    file.set([0x80, 0x00, 0x0a, 0x27], 2 * 3601);
    const raster = hgtRaster("S01E009.SRTMGL1.hgt", file);
    expect(raster).toMatchObject({ west: 9, north: 0, stepX: 1 / 3600 });
    expect([...(await raster.read({ left: 0, top: 1, width: 2, height: 1 })).values]).toEqual([NaN, 2599]);
  });

  it.each([
    ["N32W017.hgt", /is cut off/, hgt.subarray(0, -2)],
    ["N32W017.hgt.gz", /is cut off/, gzipped.subarray(0, -20)],
    ["N32W017.hgt.zip", /is cut off/, zipped.subarray(0, -30)],
    ["madeira.hgt", /must be named after its south-west corner/, hgt],
  ])("refuses %s, which %s", async (name, cause, bytes) => {
    await expect(load([scratchFile(name, bytes)])).rejects.toThrow(new RegExp(`^${name}: ${cause.source}`));
  });

  it("refuses a zipped tile in which one byte has changed", async () => {
    const damaged = (await zipOf({ "N32W017.hgt": hgt }, { compress: false })).fill(0x11, 5000, 5001);
    await expect(load([scratchFile("a.zip", damaged)])).rejects.toThrow("a.zip: N32W017.hgt: is cut off or damaged");
  });
});

describe("GeoTIFF", () => {
  it("places pixels as points or as areas", async () => {
    expect((await load([tiff(slope)])).at(3.25, 4.5)).toBeCloseTo(slope(3.25, 4.5));
    expect((await load([tiff(slope, { pixelIsPoint: false, Type: Int16Array })])).at(3, 4)).toBeCloseTo(
      slope(2.5, 3.5),
    );
  });

  it.each([32632, 25832])("reads UTM (EPSG:%i)", async (epsg) => {
    const { terrain } = await load([tiff(slope, { epsg, west: 574_000, north: 5_208_000, step: 250 })]);
    // By PROJ, 47° N 10° E is at 576,025.3 E and 5,205,649.3 N.
    expect(terrain.heightAt(47, 10)).toBeCloseTo(slope(2025.3 / 250, 2350.7 / 250), 1);
    expect(terrain.heightAt(47, 9.96)).toBeNaN();
  });

  it.each([
    ["8-bit snow", { Type: Uint8Array }],
    ["a snow product's times", { Type: Uint32Array }],
    ["snow saved as floats", { name: "2024-04-30_NDSI_Snow_Cover.tif" }],
    ["a terrain model's error mask", { name: "Copernicus_DSM_10_N47_00_E009_00_HEM.tif" }],
  ])("does not take %s for terrain", async (_, options) => {
    await expect(load([tiff(() => 70, options)])).rejects.toThrow("is not a supported kind of file");
  });

  it("names what is wrong with a file", async () => {
    await expect(load([tiff(slope, { epsg: 2056 })])).rejects.toThrow(/dem.tif: is neither.*EPSG:2056.*gdalwarp/);
    await expect(load([tiff(slope, { west: 574_000 })])).rejects.toThrow("not on the earth");
    await expect(load([tiff(() => NaN)])).rejects.toThrow("holds no heights");
    const cut = readFileSync(await tiff(slope)).subarray(0, -4);
    await expect(load([scratchFile("dem.tif", cut)])).rejects.toThrow("dem.tif: is cut off");
  });

  it("refuses a randomly damaged header, or reads heights that the earth has", async () => {
    const heights = [];
    for (const damaged of mutationsOf(readFileSync(await tiff(slope, { step: 0.01 })), 60, 400)) {
      await load([scratchFile("dem.tif", damaged)]).then(
        ({ at }) => heights.push(Math.round(at(10, 10))),
        (error) => expect(error).toBeInstanceOf(BadFile),
      );
    }
    expect(heights).toContain(slope(2, 2));
    expect(heights.filter((height) => height < -500 || height > 9000)).toEqual([]);
  });
});

describe("voids", () => {
  const holed = (mark) => (column, row) =>
    Math.hypot(column - 10, row - 10) < 4 || column < 2 ? mark : slope(column, row);

  it.each([
    ["NaN", NaN, {}],
    ["a declared value", 5, { noData: 5 }],
    ["an undeclared -9999", -9999, {}],
    ["undeclared zeros in the mountains", 0, {}],
  ])("marked by %s are filled within the data, and stay unknown at its edge", async (_, mark, options) => {
    const { at } = await load([tiff(holed(mark), options)]);
    expect(at(9.5, 11)).toBeCloseTo(slope(9.5, 11), 1);
    expect(at(0.5, 10)).toBeNaN();
  });

  it("are not the sea", async () => {
    expect((await load([tiff((column) => Math.max(0, 30 * (column - 5)))])).at(2, 2)).toBe(0);
  });

  it("stay unknown where they are wide enough to hide a mountain", async () => {
    const { at } = await load([
      tiff((column, row) => (Math.hypot(column - 25, row - 25) < 20 ? NaN : 900), { size: 50 }),
    ]);
    expect(at(25, 25)).toBeNaN();
  });

  it("take a coarser file's real heights, though the finest wins elsewhere, in either order of import", async () => {
    const [fine, coarse] = [tiff(holed(NaN)), tiff(() => 2000, { step: 3 * STEP })];
    for (const { at } of [await load([coarse], await load([fine])), await load([fine], await load([coarse]))]) {
      expect([at(3, 3), at(10, 10), at(40, 40)].map(Math.round)).toEqual([slope(3, 3), 2000, 2000]);
    }
  });
});

describe("a later import", () => {
  it("joins a neighbouring file without a seam, and leaves the pack in service as it was", async () => {
    const first = await load([tiff(slope)]);
    const second = await load([tiff((column, row) => slope(column + 20, row), { west: 9 + 20 * STEP })], first);
    expect(second.summary).toContain("added to the terrain already there");
    for (const column of [5, 19.3, 30]) expect(second.at(column, 7)).toBeCloseTo(slope(column, 7));
    expect(first.at(30, 7)).toBeNaN();
  });

  it("mends damaged tiles, which are never read as heights", async () => {
    const first = await load([tiff(slope)]);
    const { directory } = first.packs.record(terrainPack);
    for (const path of readdirSync(directory).map((name) => join(directory, name))) {
      writeFileSync(path, readFileSync(path).fill(7, 100, 101));
    }
    expect(() => first.at(5, 5)).toThrow("is damaged");
    const second = await load([tiff(slope)], first);
    expect(second.summary).toContain("damaged tiles");
    expect(second.at(5, 5)).toBeCloseTo(slope(5, 5));
  });
});

it("samples a grid in full detail or smoothed, as its spacing asks, with one tile in memory at a time", async () => {
  const { packs } = await load([tiff((column, row) => slope(column, row) + (column % 2 ? 8 : -8), { size: 300 })]);
  const { data, directory } = packs.record(terrainPack);
  const terrain = new TerrainModel(data, directory, 1);
  const aboveSlope = (columns, rows) => {
    const heights = terrain.sampleGrid(
      rows.map((row) => 47 - row * STEP),
      columns.map((column) => 9 + column * STEP),
    );
    const expected = rows.flatMap((row) => columns.map((column) => slope(column, row)));
    return expected.map((height, index) => Math.round(heights[index]) - height);
  };
  expect(aboveSlope([298, 299, 300], [1, 299])).toEqual([-8, 8, NaN, -8, 8, NaN]);
  const sparse = Array.from({ length: 25 }, (_, index) => 30 + 10 * index);
  expect(new Set(aboveSlope(sparse, sparse))).toEqual(new Set([0]));
  expect(terrain.atResolution(2000).heightAt(47, 9)).not.toBeNaN();
});

describe.runIf(hasRealData)("real terrain", () => {
  it("gives the heights that GDAL reads in Liechtenstein", async () => {
    const { terrain } = await load([realData("regions/liechtenstein/liechtenstein-srtm-v3-1arcsec.tif")]);
    expect([terrain.heightAt(47.14, 9.52), terrain.heightAt(47.1, 9.61)].map(Math.round)).toEqual([458, 1620]);
  });

  it("leaves no void in Andorra", async () => {
    const { terrain } = await load([realData("regions/andorra")]);
    const axis = (from) => Array.from({ length: 1201 }, (_, index) => from + index / 1200);
    expect(terrain.sampleGrid(axis(42), axis(1)).filter((height) => !(height > 200 && height < 3200))).toHaveLength(0);
  });

  it("finds no terrain among the snow rasters", async () => {
    await expect(load([realData("snow")])).rejects.toThrow("holds no file of a supported kind");
  });
});
