import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { Packs } from "../../packs/packs";
import { ThreadPool } from "../thread-pool";
import { createRequestWorkers } from "../workers";

test("long work leaves threads for the rest, and all of it leaves threads for routing", async () => {
  const begun = [];
  const run = vi.spyOn(ThreadPool.prototype, "run");
  run.mockImplementation(({ name }) => new Promise(() => begun.push(name)));
  const workers = createRequestWorkers(new Packs(), console);
  for (const task of [{ name: "panorama", lane: "long" }, { name: "tile" }, { name: "plan", lane: "routing" }]) {
    for (let call = 0; call < 20; call++) void workers.run(task, null);
  }
  await nextTurn();
  run.mockRestore();
  expect(new Set(begun)).toEqual(new Set(["panorama", "tile", "plan"]));
  expect(begun.length).toBeLessThanOrEqual(8);
});
