import { gzipSync } from "node:zlib";
import { madeGpx } from "@gratweg/test/support/made-activities";
import { zipOf } from "@gratweg/test/support/zip-of";
import { expect, test } from "vitest";
import { newHiker } from "./new-hiker";

const onDay = (day) => madeGpx({ startAt: `2026-07-0${day}T06:00:00Z` });

/** An archive whose directory lists one member many times over, at any unpacked size. */
async function claiming(count, bytes) {
  const zip = await zipOf({ "a.gpx": "<gpx/>" });
  const [start, end] = [zip.indexOf("PK\x01\x02"), zip.indexOf("PK\x05\x06")];
  zip.writeUInt32LE(bytes, start + 24);
  zip.writeUInt16LE(count, end + 10);
  return Buffer.concat([zip.subarray(0, start), ...Array(count).fill(zip.subarray(start, end)), zip.subarray(end)]);
}

export function archiveCases(server) {
  test.each([",", ";"])("Strava's list gives id, name and sport, in German and split by '%s'", async (separator) => {
    const hiker = await newHiker(server);
    const rows = [
      ["Aktivitäts-ID", "Datum", "Name", "Art", "Beschreibung", "Dateiname"],
      ["4711", '"04.07.2026, 06:00:00"', "Früh los", "Radfahrt", '"Zwei\nZeilen"', "activities/99.gpx.gz"],
    ];
    const list = rows.map((row) => row.join(separator)).join("\r\n");
    await hiker.upload(
      "export.zip",
      await zipOf({ "activities.csv": list, "activities/99.gpx.gz": gzipSync(onDay(4)) }),
    );
    expect(await hiker.feed()).toMatchObject([{ externalId: "strava:4711", name: "Früh los", sport: "road" }]);
  });

  test("Strava's columns are found by their headers, and a list that cannot be read is reported", async () => {
    const hiker = await newHiker(server);
    const upload = async (header, day) => {
      const list = `${header}\nRun,activities/9.gpx,Tôt,,${day}`;
      return hiker.upload("export.zip", await zipOf({ "activities.csv": list, "activities/9.gpx": onDay(day) }));
    };
    await upload("Type d'activité,Nom du fichier,Nom de l'activité,Type,ID de l'activité", 1);
    expect(await hiker.feed()).toMatchObject([{ externalId: "strava:1", name: "Tôt", sport: "run" }]);
    expect(await upload("a,b,c,d,e", 2)).toMatchObject({
      imported: 1,
      skipped: [{ file: "activities.csv", code: "list_unreadable" }],
    });
  });

  test("zips inside a zip are read, and what is broken or too deep is reported beside the rest", async () => {
    const hiker = await newHiker(server);
    const part = await zipOf({ "1.gpx": onDay(1), "2.fit": "?", "deep.zip": await zipOf({ "3.gpx": onDay(3) }) });
    const archive = await zipOf({
      "DI_CONNECT/cut.zip": part.subarray(0, 99),
      "DI_CONNECT/part.zip": part,
      "4.GPX": onDay(4),
    });
    const report = await hiker.upload("garmin.zip", archive);
    expect(report).toMatchObject({ status: "done", imported: 2, filesRead: 5, filesFound: 5 });
    expect(report.skipped.map(({ file, code }) => `${file} ${code}`)).toEqual([
      "DI_CONNECT/cut.zip archive_damaged",
      "DI_CONNECT/part.zip/2.fit unknown_format",
      "DI_CONNECT/part.zip/deep.zip nested_too_deep",
    ]);
    expect((await hiker.feed())[1].externalId).toMatch(/^garmin:/);
  });

  test("Apple Health's heart rate and pauses are joined by time, and a broken list costs only those", async () => {
    const at = (clock) => `"2026-07-04 ${clock} +0200"`;
    const beat = (clock, value) =>
      `<Record type="HKQuantityTypeIdentifierHeartRate" startDate=${at(clock)} value="${value}"/>`;
    const records = `<!DOCTYPE HealthData [<!ELEMENT HealthData ANY>]><HealthData>${beat("08:10:00", 140)}${beat("08:00:00", 90)}
      <Workout workoutActivityType="HKWorkoutActivityTypeRunning" startDate=${at("08:00:00")} endDate=${at("09:00:00")}>
        <WorkoutEvent type="HKWorkoutEventTypePause" date=${at("08:20:00")}/>
        <WorkoutEvent type="HKWorkoutEventTypeResume" date=${at("08:22:00")}/>
        <WorkoutRoute><FileReference path="/workout-routes/route.gpx"/></WorkoutRoute>
      </Workout></HealthData>`;
    const route = { "health/workout-routes/route.gpx": madeGpx({ heart: null }) };
    const [hiker, other] = [await newHiker(server), await newHiker(server)];
    await hiker.upload(
      "Export.zip",
      await zipOf({ "health/export_cda.xml": "", "health/Export.xml": records, ...route }),
    );
    const { track, ...activity } = await hiker.open((await hiker.feed())[0].id);
    expect(activity).toMatchObject({ source: "health", sport: "run", maxHr: 140 });
    expect([0, 15, 30].map((index) => track[index].hr)).toEqual([90, null, 140]);
    expect(track.filter(({ resumes }) => resumes)).toMatchObject([{ t: "2026-07-04T06:22:00.000Z" }]);

    const report = await other.upload("cut.zip", await zipOf({ "health/export.xml": records.slice(0, 200), ...route }));
    expect(report).toMatchObject({
      imported: 1,
      skipped: [{ file: "health/export.xml", code: "health_export_damaged" }],
    });
  });

  test.each([
    ["too_many_files", "failed", () => claiming(20_001, 6)],
    ["archive_too_large", "failed", () => claiming(21, 100e6)],
    ["track_too_large", "done", () => claiming(1, 100e6 + 1)],
    ["archive_damaged", "done", () => claiming(1, 2)],
    ["archive_damaged", "failed", () => "PK\x03\x04"],
    ["archive_empty", "failed", () => zipOf({ "photo.jpg": "" })],
  ])("%s is named in an import that has %s", async (code, status, make) => {
    const hiker = await newHiker(server);
    expect(await hiker.upload("a.zip", await make())).toMatchObject({ status, imported: 0, skipped: [{ code }] });
  });
}
