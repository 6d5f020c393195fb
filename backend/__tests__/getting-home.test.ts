import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, beforeAll, describe } from "vitest";
import { carFreeCases } from "../car-free/__tests__/car-free-cases";
import { escapeCases } from "../escape/__tests__/escape-cases";

describe.runIf(hasRealData)("getting home in Liechtenstein", { timeout: 120_000 }, () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ settings: { RATE_LIMIT_PER_MINUTE: "100000" } });
    server.clock.set(new Date("2026-11-23T05:00:00+01:00"));
    await server.import(realData("regions/liechtenstein"));
  }, 600_000);
  afterAll(() => server.close());

  carFreeCases(() => server);
  escapeCases(() => server);
});
