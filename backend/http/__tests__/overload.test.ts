import { PassThrough } from "node:stream";
import { setImmediate as nextRound } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import { readJsonBody } from "../json-body";
import { shedOverload } from "../overload";

afterEach(() => vi.restoreAllMocks());

const KEPT_CONNECTION = {};

function callOn(gate, { path = "/places", socket = KEPT_CONNECTION } = {}) {
  const call = { state: "waiting", destroyed: false };
  gate({ path, socket }, call, (refusal) => (call.state = refusal?.code ?? "begun"));
  return call;
}
const statesOf = (calls) => calls.map(({ state }) => state);

test("one call begins in each round, in order, unless its caller has left", async () => {
  const gate = shedOverload({ waitingCount: 0 });
  const calls = [1, 2, 3, 4].map(() => callOn(gate));
  calls[2].destroyed = true;
  expect(statesOf(calls)).toEqual(["begun", "waiting", "waiting", "waiting"]);
  while (calls[1].state === "waiting") await nextRound();
  expect(statesOf(calls)).toEqual(["begun", "begun", "waiting", "waiting"]);
  await expect.poll(() => statesOf(calls)).toEqual(["begun", "begun", "waiting", "begun"]);
});

test("new connections are accepted before waiting calls begin, but not for good", async () => {
  const gate = shedOverload({ waitingCount: 0 });
  const [, second] = [callOn(gate), callOn(gate)];
  let rounds = 0;
  vi.spyOn(performance, "now").mockImplementation(() => rounds);
  for (; second.state === "waiting"; rounds++) {
    callOn(gate, { socket: {} });
    await nextRound();
  }
  expect(rounds).toBe(6);
});

test("calls are refused while the queue is both long and old, but not the probe, and are taken again afterwards", async () => {
  const clock = vi.spyOn(performance, "now").mockReturnValue(0);
  const gate = shedOverload({ waitingCount: 0 });
  const burst = Array.from({ length: 100 }, () => callOn(gate));
  clock.mockReturnValue(101);
  expect(statesOf([callOn(gate), callOn(gate, { path: "/healthz" })])).toEqual(["busy", "begun"]);
  await expect.poll(() => new Set(statesOf(burst))).toEqual(new Set(["begun"]));
  expect(callOn(gate).state).not.toBe("busy");
});

test("calls are refused while many wait for the database", () => {
  expect(callOn(shedOverload({ waitingCount: 201 })).state).toBe("busy");
});

test("unfinished bodies cannot fill the memory, small ones still pass, and abandoned ones make room", async () => {
  const begin = (bytes, body) => {
    const headers = { "content-length": String(bytes), "content-type": "application/json" };
    const request = Object.assign(new PassThrough(), { headers, is: () => "json" });
    const read = readJsonBody(request, {}).catch(() => undefined);
    request.write(body);
    return { request, read };
  };
  const spaces = Buffer.alloc(9e6, " ");
  const large = Array.from({ length: 30 }, () => begin(1e7, spaces));
  await nextRound();
  expect(large.filter(({ request }) => request.destroyed)).toHaveLength(2);
  const small = begin(2, "[]");
  small.request.end();
  await small.read;
  expect(small.request.body).toEqual([]);

  for (const { request } of large) request.destroy();
  await nextRound();
  const next = begin(spaces.length + 2, spaces);
  next.request.end("[]");
  await next.read;
  expect(next.request.body).toEqual([]);
});
