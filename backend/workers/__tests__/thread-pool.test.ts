import { Piscina } from "piscina";
import { expect, onTestFinished, test, vi } from "vitest";
import { Packs } from "../../packs/packs";
import { heightsTask } from "../../saved-routes/heights-task";
import { ThreadPool } from "../thread-pool";

test("a task that outlasts its time is ended", async () => {
  const pool = new ThreadPool(new Packs(), console, { maxThreads: 1, idleTimeout: 0, taskTimeoutMs: 1 });
  await expect(pool.run({ name: "plan" }, null)).rejects.toThrow("The task plan took too long");
  await pool.close();
});

test("threads that hold a replaced pack go on working until their successors have loaded", async () => {
  vi.useFakeTimers({ toFake: ["setInterval"] });
  const [run, close] = [vi.spyOn(Piscina.prototype, "run"), vi.spyOn(Piscina.prototype, "close")];
  const packs = new Packs();
  packs.put({ name: "probe", version: "1", data: {} });
  const pool = new ThreadPool(packs, console, { maxThreads: 1, idleTimeout: Infinity, taskTimeoutMs: 60_000 });
  onTestFinished(() => {
    vi.useRealTimers().restoreAllMocks();
    return pool.close();
  });
  const answeringPool = async () => {
    await expect(pool.run(heightsTask, [])).rejects.toMatchObject({ code: "not_imported" });
    return run.mock.contexts.at(-1);
  };
  await pool.warmUp();
  const first = await answeringPool();

  packs.put({ name: "probe", version: "2", data: {} });
  vi.advanceTimersToNextTimer().useRealTimers();
  expect(close).not.toHaveBeenCalled();
  expect((await answeringPool()) === first).toBe(true);

  await expect.poll(() => close.mock.contexts[0] === first, { timeout: 60_000 }).toBe(true);
  expect((await answeringPool()) === first).toBe(false);
});
