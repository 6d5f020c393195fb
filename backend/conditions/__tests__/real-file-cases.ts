import { readdirSync, readFileSync } from "node:fs";
import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { snowAlong } from "@gratweg/core/conditions/snow";
import { realData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, beforeAll, expect, test } from "vitest";
import { withGeoTiff } from "../../files/geotiff";
import { pointOfPixel, wholeOf } from "../../files/raster";
import { withZip } from "../../files/zip";
import { snowPack } from "../snow/snow-pack";

const MALBUN = { lat: 47.1027, lon: 9.6083, ele: 1600 };
const NAAFKOPF = { lat: 47.0608, lon: 9.607, ele: 2570 };
const LEVELS = ["low", "moderate", "considerable", "high", "very_high"];

const filesIn = (folder, name) =>
  readdirSync(realData(folder))
    .filter((each) => name.test(each))
    .map((each) => realData(folder, each));

export function realFileCases() {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  const weather = async (point) => (await server.http.get("/weather").query(point).expect(200)).body;
  const conditionsAt = async (point) =>
    (
      await server.http
        .post("/conditions/along")
        .send({ geometry: [point] })
        .expect(200)
    ).body;

  test("every MOSMIX station reads back with its temperatures and rain", async () => {
    let stations = 0;
    for (const path of [/^MOSMIX_S/, /^MOSMIX_L/].flatMap((name) => filesIn("weather", name))) {
      const kml = (path.endsWith("z") ? await withZip(path, ([member]) => member.read()) : readFileSync(path)).toString(
        "latin1",
      );
      server.clock.set(/TimeStep>([^<]+Z)/.exec(kml)[1]);
      await server.import(path);
      for (const placemark of kml.split("<kml:Placemark>").slice(1)) {
        const values = (name) =>
          new RegExp(`"${name}">\\s*<dwd:value>([^<]+)`).exec(placemark)[1].trim().split(/\s+/).map(Number);
        const [lon, lat, ele] = /coordinates>([^<]+)/.exec(placemark)[1].split(",");
        const { hours } = await weather({ lat, lon, ele });
        expect(hours.length).toBeGreaterThan(144);
        expect(hours.map(({ tempC }) => tempC)).toEqual(
          values("TTT")
            .slice(0, hours.length)
            .map((kelvin) => expect.closeTo(kelvin - 273.15, 1)),
        );
        expect(hours.map(({ rainMm }) => rainMm ?? NaN)).toEqual(values("RR1c").slice(1, hours.length + 1));
        stations++;
      }
    }
    expect(stations).toBe(8);
  });

  test("Open-Meteo reads back from its first model, and from the next where that ends", async () => {
    const { latitude: lat, longitude: lon, hourly } = JSON.parse(readFileSync(filesIn("weather", /meran/)[0], "utf8"));
    server.clock.set("2026-09-13T00:00:00+02:00");
    expect(await server.import(realData("weather"))).toHaveLength(4);
    const { hours } = await weather({ lat, lon });
    const temperatures = [
      ...hourly.temperature_2m_meteoswiss_icon_ch1.slice(0, 48),
      ...hourly.temperature_2m_meteoswiss_icon_ch2.slice(48, 135),
    ];
    expect(hours.slice(0, 135).map(({ tempC }) => tempC)).toEqual(temperatures);
    expect([hours.length, hours[0].freezingLevelM]).toEqual([168, 3910]);
  });

  test("the snow of four days reads back, and a day of cloud changes nothing", async () => {
    const snowAt = async (point) => snowAlong(await conditionsAt(point), server.clock.now());
    async function importDay(day) {
      server.clock.set(`${day}T18:00:00Z`);
      await server.import(...filesIn("snow", new RegExp(day)));
      const cover = server.packs.require(snowPack);
      await withGeoTiff(filesIn("snow", new RegExp(`${day}_CGF`))[0], async (tiff) => {
        const raster = await tiff.raster();
        const { values, width } = await raster.read(wholeOf(raster));
        const cellOf = (index) => cover.cellAt(pointOfPixel(raster, index % width, Math.floor(index / width)));
        expect(values.filter((value, index) => value <= 100 && cellOf(index)?.snowCover !== value >= 40)).toHaveLength(
          0,
        );
      });
    }
    await importDay("2024-04-30");
    expect(await snowAt(NAAFKOPF)).toMatchObject({ status: "outdated", seenOn: "2024-04-13" });
    await importDay("2024-05-10");
    expect([(await snowAt(NAAFKOPF)).status, (await snowAt(MALBUN)).status]).toEqual(["snow", "clear"]);
    await importDay("2024-08-10");

    server.clock.set("2025-02-17T18:00:00Z");
    await server.import(...filesIn("snow", /2025-02-17_MOD10A1/));
    expect(await snowAt(NAAFKOPF)).toMatchObject({ status: "outdated", seenOn: "2024-08-10", snowShare: 0 });
    await importDay("2025-02-17");
    expect(await snowAt(MALBUN)).toMatchObject({ status: "snow", seenOn: "2025-02-16" });
  });

  test("every bulletin reads back, and Malbun has its region's level", async () => {
    const summary = (await server.import(realData("avalanche"))).join("\n");
    expect(summary).toMatch(/outlines are imported: SI-/);
    expect(summary).not.toMatch(/Passed over|imported: (CH|AT|IT)/);
    for (const path of filesIn("avalanche", /json$/)) {
      for (const { regions, validTime, dangerRatings, avalancheProblems = [] } of JSON.parse(readFileSync(path, "utf8"))
        .bulletins) {
        server.clock.set(validTime.startTime);
        const { body } = await server.http.get(`/avalanche/regions/${regions.at(-1).regionID}`).expect(200);
        const { level, bulletin } = dangerAt(body.bulletins, server.clock.now());
        expect(level).toBe(Math.max(...dangerRatings.map(({ mainValue }) => LEVELS.indexOf(mainValue) + 1)));
        expect(bulletin.problems.map(({ type }) => type)).toEqual(
          avalancheProblems.map(({ problemType }) => problemType),
        );
      }
    }
    for (const [time, level] of [
      ["2026-02-16T18:00:00Z", 4],
      ["2026-04-06T06:00:00Z", 3],
      ["2026-04-06T15:00:00Z", null],
    ]) {
      server.clock.set(time);
      const [region] = (await conditionsAt(MALBUN)).avalanche;
      expect([region.id, region.name]).toEqual(["CH-3311", "Liechtenstein"]);
      expect(dangerAt(region.bulletins, new Date(time))).toMatchObject({ level, bulletin: { publisher: "SLF" } });
    }
  });
}
