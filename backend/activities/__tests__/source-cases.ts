import { finishedImport, madeGpx } from "@gratweg/test/support/made-activities";
import { afterEach, expect, test, vi } from "vitest";
import { newHiker } from "./new-hiker";

export function sourceCases(server) {
  const { fitnessSources } = server.services;
  afterEach(() => void fitnessSources.splice(0));

  function offer(provider, changes = {}) {
    const download = vi.fn(async () => Buffer.from(madeGpx()));
    const source = { provider, name: provider, source: "import-service", download, connect: async () => "grant" };
    fitnessSources.push(
      Object.assign(source, { listActivities: async () => [{ id: "7", name: "Seven", download }] }, changes),
    );
    return source;
  }
  const connected = async ({ http }) =>
    (await http.get("/import-sources")).body.items.map(({ isConnected }) => isConnected);
  const connect = async (hiker) =>
    finishedImport(hiker, (await hiker.http.post("/import-sources/connect")).body.importId);

  test("a server offers only the sources that it was given", async () => {
    expect(await connected(await newHiker(server))).toEqual([]);
  });

  test("a refused permission changes nothing", async () => {
    const hiker = await newHiker(server);
    offer("strict", { connect: async () => null });
    expect((await hiker.http.post("/import-sources/connect")).body).toMatchObject({ importId: null });
    expect([await connected(hiker), await hiker.feed()]).toEqual([[false], []]);
  });

  test("one step connects all that agree; a later one fetches nothing twice and brings nothing back", async () => {
    const hiker = await newHiker(server);
    offer("strict", { connect: async () => null });
    offer("down", { listActivities: () => Promise.reject(new Error("down")) });
    const club = offer("club");
    expect(await connect(hiker)).toMatchObject({
      imported: 1,
      skipped: [{ file: "down", code: "source_unavailable" }],
    });
    expect(await connected(hiker)).toEqual([false, true, true]);
    const [activity] = await hiker.feed();
    expect(activity).toMatchObject({ externalId: "club:7", name: "Seven" });

    await hiker.http.delete(`/activities/${activity.id}`).expect(204);
    expect(await connect(hiker)).toMatchObject({ imported: 0 });
    expect(club.download).toHaveBeenCalledOnce();

    club.listActivities = async () => null;
    await connect(hiker);
    await hiker.http.delete("/import-sources/down").expect(204);
    expect(await connected(hiker)).toEqual([false, false, false]);
  });
}
