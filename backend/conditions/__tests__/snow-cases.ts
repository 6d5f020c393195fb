import { readFileSync } from "node:fs";
import { join } from "node:path";
import { snowAlong } from "@gratweg/core/conditions/snow";
import { tileAt } from "@gratweg/core/map/tile";
import { writeGeoTiff } from "@gratweg/dev/formats/geotiff";
import { snowFolder } from "@gratweg/test/support/condition-files";
import { scratchFile, scratchFolder } from "@gratweg/test/support/scratch-folder";
import { at } from "@gratweg/test/support/tiny-region";
import proj4 from "proj4";
import sharp from "sharp";
import { expect, test } from "vitest";
import { snowPack } from "../snow/snow-pack";

export function snowCases(server) {
  const cellAt = (point) => server.packs.require(snowPack).cellAt(point);
  const day = (date, valueAt) => snowFolder({ [`MOD10A1_${date}_NDSI_Snow_Cover.tif`]: valueAt });

  async function verdicts() {
    const geometry = [at(0, 0), at(4000, 0)].map((point) => ({ ...point, ele: 1000 }));
    const along = await server.http.post("/conditions/along").send({ geometry }).expect(200);
    const reach = await server.http
      .get("/reachability")
      .query({ ...at(0, 0), hours: 8 })
      .expect(200);
    return [snowAlong(along.body, server.clock.now()).status, reach.body.items[0].snow];
  }

  async function tileOpacities(point) {
    const { z, x, y } = tileAt(point, 16);
    const { body } = await server.http.get(`/map/snow/${z}/${x}/${y}`).expect(200);
    return [...new Set(await sharp(body).ensureAlpha().extractChannel(3).raw().toBuffer())].map(Boolean).sort();
  }

  test("without cells, the planner and Reachability say so", async () => {
    server.clock.set("2027-05-10T18:00:00Z");
    expect(await verdicts()).toEqual(["noData", "no snow data"]);
    expect((await server.import(await day("2027-05-09", () => 250))).join()).toContain("changes nothing");
    expect(await verdicts()).toEqual(["noData", "no snow data"]);
  });

  test("MODIS is snow from an index of 40, and warns until it is over two days old", async () => {
    await server.import(await day("2027-05-10", (eastM) => (eastM > 3000 ? 40 : 39)));
    expect([cellAt(at(2900, 0)).snowCover, cellAt(at(3100, 0)).snowCover]).toEqual([false, true]);
    server.clock.set("2027-05-12T21:59:00Z");
    expect(await verdicts()).toEqual(["snow", "snow"]);
    expect([await tileOpacities(at(0, 0)), await tileOpacities(at(5000, 0))]).toEqual([[false], [true]]);
    server.clock.set("2027-05-12T22:00:00Z");
    expect(await verdicts()).toEqual(["outdated", "snow data outdated"]);
    expect(await tileOpacities(at(0, 0))).toEqual([false, true]);
  });

  test("cloud, an older day and an older gap-filled pixel change no cell", async () => {
    await server.import(await day("2027-05-12", () => 250), await day("2027-05-08", () => 0));
    await server.import(
      await snowFolder({
        "MOD10A1F.A2027132_CGF_NDSI_Snow_Cover.tif": () => 0,
        "MOD10A1F.A2027132_Cloud_Persistence.tif": (eastM) => (eastM > 3800 ? 3 : 1),
      }),
    );
    expect(cellAt(at(3900, 0))).toMatchObject({ snowCover: true, date: "2027-05-10" });
    expect(cellAt(at(3500, 0))).toMatchObject({ snowCover: false, date: "2027-05-11" });
    expect(await verdicts()).toEqual(["clear", "no snow"]);
  });

  test("Copernicus is snow from 30 %, in UTM, each pixel dated by its own time", async () => {
    const folder = scratchFolder();
    const grid = { width: 300, height: 300, west: 699_960, north: 5_200_020, stepX: 60, stepY: 60, epsg: 32632 };
    const layer = (name, Type, valueAt) =>
      writeGeoTiff(join(folder, `CLMS_WSI_GFSC_060m_T32TQS_20270512P7D_COMB_V102_${name}.tif`), {
        ...grid,
        values: new Type(300 * 300).map((_, index) => valueAt(index % 300, Math.floor(index / 300))),
      });
    const pixel = (column, row) => {
      const [lon, lat] = proj4("+proj=utm +zone=32 +datum=WGS84").inverse([
        grid.west + column * 60 + 30,
        grid.north - row * 60 - 30,
      ]);
      return cellAt({ lat, lon });
    };
    await layer("GF", Uint8Array, (column) => [29, 30, 205, 210, 255][column % 5]);
    expect((await server.import(folder)).join()).toContain("counts as 6 days old");
    expect(pixel(0, 0).date).toBe("2027-05-06");

    await layer("AT", Uint32Array, (_, row) => Date.parse(row % 2 ? "2027-05-07T10:20Z" : "2027-05-12T10:20Z") / 1000);
    await server.import(folder);
    expect([250, 251, 252, 253, 254].map((column) => pixel(column, 280)?.snowCover)).toEqual([
      false,
      true,
      undefined,
      undefined,
      undefined,
    ]);
    expect([pixel(1, 280).date, pixel(1, 281).date]).toEqual(["2027-05-12", "2027-05-07"]);
  });

  test("a file that is cut off, undated or without its ages is refused by name", async () => {
    const bytes = readFileSync(join(await snowFolder({ "a.tif": () => 90 }), "a.tif"));
    for (const [name, contents, cause] of [
      ["2027-05-12_NDSI_Snow_Cover.tif", bytes.subarray(0, -100), "is cut off"],
      ["NDSI_Snow_Cover.tif", bytes, "has no date"],
      ["2072-05-12_NDSI_Snow_Cover.tif", bytes, "is dated in the future"],
      ["2027-05-12_CGF_NDSI_Snow_Cover.tif", bytes, "does not say how old"],
      ["2027-05-12_Cloud_Persistence.tif", bytes, "holds only ages"],
    ]) {
      await expect(server.import(scratchFile(name, contents))).rejects.toThrow(`${name}: ${cause}`);
    }
    expect(cellAt(at(0, 0)).snowCover).toBe(false);
  });

  test("cells from over a year before the newest are forgotten", async () => {
    server.clock.set("2028-05-10T18:00:00Z");
    await server.import(await day("2028-05-10", (_, northM) => (northM > 200 ? 0 : 250)));
    expect([cellAt(at(3500, 0)).date, cellAt(at(3900, 0))]).toEqual(["2027-05-11", null]);
  });
}
