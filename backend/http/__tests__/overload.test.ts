import { PassThrough } from "node:stream";
import { setImmediate as nextRound } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import { readJsonBody } from "../json-body";
import { shedOverload } from "../overload";

afterEach(() => vi.restoreAllMocks());

function refusalsAmong(gate, calls, msEach, path = "/places") {
  let [now, refusals] = [0, 0];
  vi.spyOn(performance, "now").mockImplementation(() => now);
  for (let call = 0; call < calls; call++) gate({ path }, {}, (refusal) => (refusal ? refusals++ : (now += msEach)));
  return refusals;
}

test("calls are refused once a round of the event loop is both crowded and long, and taken again in the next", async () => {
  const gate = shedOverload({ waitingCount: 0 });
  expect(refusalsAmong(gate, 500, 1)).toBe(399);
  expect(refusalsAmong(gate, 1, 1, "/healthz")).toBe(0);
  await nextRound();
  expect(refusalsAmong(gate, 500, 0.1)).toBe(0);
  await nextRound();
  expect(refusalsAmong(gate, 20, 1000)).toBe(0);
});

test("calls are refused while many wait for the database, but not the probe", () => {
  const gate = shedOverload({ waitingCount: 201 });
  expect([refusalsAmong(gate, 1, 0), refusalsAmong(gate, 1, 0, "/healthz")]).toEqual([1, 0]);
});

test("unfinished bodies cannot fill the memory, and small ones still pass", async () => {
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
});
