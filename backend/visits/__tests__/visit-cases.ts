import { randomUUID } from "node:crypto";
import { signIn } from "@gratweg/test/support/sign-in";
import { beforeEach, expect, test } from "vitest";

export function visitCases(server) {
  const idOf = async (q) => (await server.http.get("/places").query({ q })).body.items[0].id;
  const log = async () => (await http.get("/visits").expect(200)).body.items;
  const put = (changes) => http.put("/visits").send({ ...visit, ...changes });
  let http, user, visit;

  beforeEach(async () => {
    ({ http, user } = await signIn(server));
    visit = { id: randomUUID(), placeId: await idOf("Walkable"), date: "2027-07-01", note: "Fog" };
    await put().expect(200);
  });

  test("a visit is changed in place, and a deleted one stays deleted", async () => {
    await put({ note: "Sun" }).expect(200);
    expect(await log()).toMatchObject([{ ...visit, note: "Sun", ownerId: user.id, name: "Walkable" }]);
    for (const { id } of [visit, visit]) await http.delete(`/visits/${id}`).expect(204);
    await put().expect(410);
    expect(await log()).toEqual([]);
  });

  test("two devices' notes are both kept, however often they arrive", async () => {
    const edits = ["Phone", "Tablet"].map((note) => ({ note, base: { ...visit, copyId: randomUUID() } }));
    for (const edit of [...edits, ...edits]) await put(edit).expect(200);
    expect((await log()).map(({ note }) => note).sort()).toEqual(["Phone", "Tablet"]);
  });

  test("a day that does not exist or is yet to come, a long note and a hut are refused", async () => {
    await put({ date: "2027-02-30" }).expect(400);
    await put({ date: "2027-07-20" }).expect(422);
    await put({ note: "x".repeat(1001) }).expect(400);
    await put({ id: randomUUID(), placeId: await idOf("Third") }).expect(404);
  });
}
