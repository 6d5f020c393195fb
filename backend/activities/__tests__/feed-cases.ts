import { randomUUID } from "node:crypto";
import { latestFirst, totalsOf } from "@gratweg/core/activities/feed";
import { madeRecording } from "@gratweg/test/support/made-activities";
import { beforeAll, expect, test } from "vitest";
import { dropEntry, putEntry, readEntries } from "../feed-index";
import { newHiker } from "./new-hiker";

export function feedCases(server) {
  let hiker;
  const names = async (query) => (await hiker.feed(query)).map(({ name }) => name);
  beforeAll(async () => {
    hiker = await newHiker(server);
    await hiker.record(madeRecording({ name: "Pfälzer Hütte", startAt: "2025-08-01T06:00:00Z" }));
    await hiker.record(madeRecording({ name: "Spring run", sport: "run", startAt: "2026-04-01T06:00:00Z" }));
    await hiker.record(madeRecording({ name: "New Year", startAt: "2025-12-31T23:30:00Z" }));
  });

  test("lists the latest start first, page by page", async () => {
    const { items, nextCursor } = (await hiker.http.get("/activities?limit=2")).body;
    expect(items.map(({ name }) => name)).toEqual(["Spring run", "New Year"]);
    expect((await hiker.http.get(`/activities?cursor=${nextCursor}`)).body).toEqual({
      items: [expect.objectContaining({ name: "Pfälzer Hütte" })],
    });
  });

  test("filters by words, sport and the year in the Alps", async () => {
    expect(await names({ q: "huette PFALZ" })).toEqual(["Pfälzer Hütte"]);
    expect(await names({ sport: "hike", year: 2026 })).toEqual(["New Year"]);
    expect(await names({ q: "glacier" })).toEqual([]);
  });

  test("adds up years and months", async () => {
    const { years, sports } = (await hiker.http.get("/activities/totals")).body;
    expect(sports).toEqual(["hike", "run"]);
    expect(years).toMatchObject([
      { year: 2026, count: 2, ascentM: 400 },
      { year: 2025, count: 1, ascentM: 200 },
    ]);
    expect(years[0].months.map(({ count }) => count).join("")).toBe("100100000000");
  });

  test("keeps its order and totals while pages split and empty", async () => {
    const { account, http } = await newHiker(server);
    const entries = Array.from({ length: 210 }, (_, at) => ({
      id: randomUUID(),
      startMs: (at * 37) % 50,
      endMs: 99,
      day: `202${at % 3}-0${1 + (at % 4)}-15`,
      sport: ["hike", "ski", "run", "hike", "hike"][at % 5],
      words: `horn${at % 7} tal${at % 2}`,
      distanceM: at,
      ascentM: 2 * at,
      movingSeconds: 60,
      summitCount: at % 2,
    }));
    const read = [];
    await server.db.transaction().execute(async (db) => {
      for (const entry of entries) await putEntry(db, account, entry);
      for (const entry of entries.sort(latestFirst).splice(0, 120)) await dropEntry(db, account, entry);
      for await (const entry of readEntries(db, account)) read.push(entry);
    });
    expect(read).toEqual(entries);
    for (const filter of [{}, { sport: "ski" }, { q: "horn3 tal1" }, { q: "glacier" }]) {
      expect((await http.get("/activities/totals").query(filter)).body).toEqual(totalsOf(entries, filter));
    }
  });
}
