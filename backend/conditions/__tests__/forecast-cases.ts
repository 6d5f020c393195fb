import { readFileSync } from "node:fs";
import { forecastFile } from "@gratweg/test/support/condition-files";
import { mutationsOf } from "@gratweg/test/support/mutations";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import { at } from "@gratweg/test/support/tiny-region";
import { expect, test } from "vitest";
import { readMosmix } from "../../importers/forecasts/read-mosmix";
import { pastWeather } from "../weather/weather-service";

const SITE = { ...at(0, 0), ele: 1000 };
const ROME = { lat: 41.9, lon: 12.5, ele: 20 };

function openMeteo(firstTime, hourly, more = {}) {
  const time = Array.from({ length: 48 }, (_, step) =>
    new Date(Date.parse(`${firstTime}Z`) + step * 3_600_000).toISOString().slice(0, 16),
  );
  const lists = Object.entries(hourly).map(([name, value]) => [name, time.map(() => value)]);
  const place = { latitude: 46, longitude: 7, elevation: 500, utc_offset_seconds: 7200, ...more };
  return scratchFile("open-meteo.json", JSON.stringify([{ ...place, hourly: { time, ...Object.fromEntries(lists) } }]));
}

export function forecastCases(server) {
  const weather = async (point) => (await server.http.get("/weather").query(point).expect(200)).body;
  const issue = (issuedAt, given, options = {}) =>
    forecastFile([{ ...SITE, ...given }, ROME], { issuedAt, ...options });

  test("before any import there is no forecast", async () => {
    expect(await weather(at(0, 0))).toEqual({ hours: [], days: [], bestWindow: null, ele: 1000, source: null });
  });

  test("a point's weather is for the height of the ground, with source and issue time", async () => {
    server.clock.set("2026-07-10T10:30:00Z");
    await server.import(await issue("2026-07-10T09:00:00Z", { tempC: 20 }));
    const { hours, ele, source } = await weather(at(4000, 0));
    expect([ele, hours[0].time, hours[0].tempC]).toEqual([1400, "2026-07-10T10:00:00.000Z", 17.4]);
    expect(source).toMatchObject({
      issuedAt: "2026-07-10T09:00:00.000Z",
      isSample: false,
      nearest: { name: "SÄNTIS" },
    });
  });

  test("an older issue does not replace a newer one", async () => {
    const summary = await server.import(await issue("2026-07-10T03:00:00Z", { tempC: 5 }));
    expect(summary.join()).toContain("Left out 2 points");
    expect((await weather(SITE)).hours[0].tempC).toBe(20);
  });

  test("a broken file is refused by name, and the last good forecast keeps serving", async () => {
    const [kmz, kml] = await Promise.all(
      ["a.kmz", "a.kml"].map(async (name) => readFileSync(await issue("2026-07-10T10:00:00Z", { tempC: 1 }, { name }))),
    );
    const json = readFileSync(openMeteo("2026-07-10T00:00", { temperature_2m: 1 }));
    for (const [name, bytes, cause] of [
      ["cut.kmz", kmz.subarray(0, -50), /cut off/],
      ["cut.kml", kml.subarray(0, kml.lastIndexOf("<kml:Placemark>")), /cut off/],
      ["short.kml", kml.toString("latin1").replace("274.15", ""), /239 values for 240 times/],
      ["celsius.kml", kml.toString("latin1").replace("274.15", "1.00"), /impossible value/],
      ["cut.json", json.subarray(0, 500), /cut off/],
      ["daily.json", '{"latitude":46,"longitude":7,"elevation":1,"utc_offset_seconds":0,"daily":{}}', /hourly/],
    ]) {
      const { message } = await server.import(scratchFile(name, bytes)).catch((error) => error);
      expect(message).toMatch(new RegExp(`^${name}: .*${cause.source}`));
    }
    expect((await weather(SITE)).hours[1].tempC).toBe(20);
  });

  test("a damaged MOSMIX file gives an error or finite values", async () => {
    const file = readFileSync(await issue("2026-07-10T10:00:00Z", {}, { name: "a.kml", steps: 6 }));
    let refused = 0;
    for (const bytes of mutationsOf(file, 300)) {
      const values = [];
      try {
        for await (const station of readMosmix([bytes]))
          values.push(station.lat, ...Object.values(station.values).flat());
      } catch {
        refused++;
      }
      expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
    }
    expect(refused).toBeGreaterThan(200);
  });

  test("Open-Meteo is read in any of its units, and a later copy of an earlier download is no newer", async () => {
    const units = { temperature_2m: "°F", precipitation: "inch", windgusts_10m: "m/s" };
    const hourly = { temperature_2m: 50, precipitation: 0.1, windgusts_10m: 10, weathercode: 61 };
    await server.import(openMeteo("2026-07-10T00:00", hourly, { hourly_units: units }));
    await server.import(openMeteo("2026-07-09T00:00", { temperature_2m: 30 }));
    const { hours } = await weather({ lat: 46, lon: 7 });
    expect(hours[0]).toMatchObject({ tempC: 10, rainMm: 2.5, gustKmh: 36, condition: "rain" });
    expect(hours.at(-1).time).toBe("2026-07-11T21:00:00.000Z");
  });

  test("a forecast that has run out gives no hours, and still tells its age", async () => {
    server.clock.set("2026-07-21T00:00:00Z");
    expect(await weather(SITE)).toMatchObject({
      hours: [],
      bestWindow: null,
      source: { issuedAt: "2026-07-10T09:00:00.000Z" },
    });
  });

  test("past hours keep their last forecast near the region, for 400 days", async () => {
    const past = (time, site = SITE) => pastWeather(server.db, site, new Date(time));
    server.clock.set("2026-07-10T16:00:00Z");
    await server.import(await issue("2026-07-10T15:00:00Z", { tempC: 10, code: 61 }));
    expect(await past("2026-07-10T12:00:00Z")).toMatchObject({ tempC: 20, condition: "clear", isDaylight: true });

    server.clock.set("2026-08-20T10:00:00Z");
    await server.import(await issue("2026-08-20T09:00:00Z"));
    expect(await past("2026-07-10T12:00:00Z")).toMatchObject({ tempC: 20, condition: "clear", isDaylight: true });
    expect(await past("2026-07-10T23:30:00Z", { ...SITE, ele: 3000 })).toMatchObject({
      tempC: -3,
      condition: "snow",
      isDaylight: false,
    });
    expect([await past("2026-08-01T12:00:00Z"), await past("2026-07-10T12:00:00Z", ROME)]).toEqual([null, null]);
    const { steps } = await server.db
      .selectFrom("forecasts")
      .select("steps")
      .where("id", "=", "mosmix:T0")
      .executeTakeFirst();
    expect(steps.tempC).toHaveLength(240);

    server.clock.set("2027-09-01T10:00:00Z");
    await server.import(await issue("2027-09-01T09:00:00Z"));
    expect([await past("2026-07-10T12:00:00Z"), (await past("2026-08-21T12:00:00Z")).tempC]).toEqual([null, 15]);
  });
}
