import { setImmediate as nextTurn } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import { SharedCallers } from "../callers";
import { Turns } from "../turns";

afterEach(() => vi.restoreAllMocks());

/** Takes a place until the function that it returns is called. */
function occupy(turns: Turns) {
  let leave;
  void turns.take(() => new Promise((resolve) => (leave = resolve)));
  return leave;
}

test("work waits for a place, in order, and is dropped once its caller has left", async () => {
  const turns = new Turns(1);
  const leave = occupy(turns);
  const done = [];
  const callers = ["a", "b", "c"].map((name) => ({ name, destroyed: false }));
  const all = Promise.allSettled(callers.map((caller) => turns.take(async () => done.push(caller.name), caller)));
  await nextTurn();
  expect(done).toEqual([]);
  callers[1].destroyed = true;
  leave();
  await all;
  expect(done).toEqual(["a", "c"]);
});

test("shared work has a caller until the last has left", () => {
  const [shared, first, second] = [new SharedCallers(), { destroyed: true }, { destroyed: false }];
  const seen = [];
  for (const caller of [first, second]) void shared.waitFor("tile", caller, (all) => new Promise(() => seen.push(all)));
  expect(seen[0].destroyed).toBe(false);
  second.destroyed = true;
  expect(seen[0].destroyed).toBe(true);
});

test("work that fails gives its place back", async () => {
  const turns = new Turns(1);
  await expect(turns.take(() => Promise.reject(new Error("broken")))).rejects.toThrow("broken");
  expect(await turns.take(async () => "next")).toBe("next");
});

test.each([
  [1, 128],
  [100, 21],
  [5000, 8],
])("of work that takes %i ms, %i may wait and the rest is refused at once", async (ms, mayWait) => {
  let now = 0;
  vi.spyOn(performance, "now").mockImplementation(() => now);
  const turns = new Turns(1);
  for (let round = 0; round < 50; round++) await turns.take(async () => (now += ms));
  occupy(turns);
  const refusals = [];
  for (let call = 0; call < 200; call++) turns.take(async () => call).catch((refusal) => refusals.push(refusal));
  await nextTurn();
  expect(refusals).toHaveLength(200 - mayWait);
  expect(refusals[0]).toMatchObject({ status: 503, code: "busy" });
});
