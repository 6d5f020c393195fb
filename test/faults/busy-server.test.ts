import { serverBusy } from "@gratweg/backend/workers/turns";
import { Unreachable } from "@gratweg/core/contract/client";
import { notFound } from "@gratweg/core/contract/refusal";
import { expect, onTestFinished, test, vi } from "vitest";
import { createAnswerCache } from "@/api/answer-cache";

test.each([
  ["a busy server", 3, serverBusy()],
  ["a refusal", 1, notFound("route")],
  ["a lost connection", 1, new Unreachable()],
])("the app shows %s after %i tries", async (_, tries, error) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const queryFn = vi.fn().mockRejectedValue(error);
  const shown = createAnswerCache()
    .fetchQuery({ queryKey: ["call"], queryFn })
    .catch((thrown) => thrown);
  await vi.advanceTimersByTimeAsync(1_999);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(8_000);
  expect(await shown).toBe(error);
  expect(queryFn).toHaveBeenCalledTimes(tries);
});
