import { hasRealData } from "@gratweg/test/support/real-data";
import { startTestServer } from "@gratweg/test/support/test-server";
import { writeTinyRegion } from "@gratweg/test/support/tiny-region";
import { afterAll, describe } from "vitest";
import { forecastCases } from "./forecast-cases";
import { realFileCases } from "./real-file-cases";
import { snowCases } from "./snow-cases";
import { winterCases } from "./winter-cases";

const server = await startTestServer();
afterAll(() => server.close());

// prettier-ignore
await server.import(await writeTinyRegion({
  nodes: { start: [0, 0], top: [4000, 0, { natural: "peak", name: "Horn", ele: "1400" }] },
  ways: [
    { nodes: ["start", "top"], tags: { highway: "path", sac_scale: "hiking" } },
    { nodes: [[0, 500], [2000, 500]], tags: { aerialway: "chair_lift", name: "Täli" } },
    { nodes: [[2000, 600], [0, 600]], tags: { "piste:type": "downhill", "piste:difficulty": "easy", name: "Täli" } },
    { nodes: [[0, 900], [300, 900]], tags: { aerialway: "platter", name: "Übungslift" } },
    { nodes: [[8000, 900], [8200, 900]], tags: { aerialway: "platter", name: "Übungslift" } },
  ],
  height: (eastM) => 1000 + eastM / 10,
  arcSeconds: 3,
}));

describe("forecasts", () => forecastCases(server));
describe("snow", () => snowCases(server));
describe("winter", () => winterCases(server));
describe.runIf(hasRealData)("published files", realFileCases);
