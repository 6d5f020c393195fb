import { importPaths } from "@gratweg/backend/importers/import-paths";
import { bulletinFile, forecastFile, regionsFile, snowFolder } from "../../support/condition-files";
import { scratchFile } from "../../support/scratch-folder";
import { at, writeTinyRegion } from "../../support/tiny-region";
import { test as base } from "./fixtures";

export const MORNING = "2026-02-17T09:00:00+01:00";

const line = (northM, tags) => ({
  nodes: [
    [0, northM],
    [4000, northM],
  ],
  tags,
});

/** It rises from 1,000 m to a summit of 2,000 m, 4 km to the east. */
const WINTER_SLOPE = {
  height: (eastM) => 1000 + eastM / 4,
  arcSeconds: 3,
  nodes: { summit: [4000, 0, { natural: "peak", name: "Horn", ele: "2000" }] },
  ways: [
    { nodes: [[0, 0], "summit"], tags: { highway: "path", sac_scale: "mountain_hiking" } },
    line(-1000, { aerialway: "chair_lift", name: "Hornbahn" }),
    line(-2000, { "piste:type": "downhill", "piste:difficulty": "advanced", name: "Steilhang" }),
    line(1000, { "piste:type": "nordic" }),
    line(2000, { "piste:type": "sled" }),
    line(3000, { "piste:type": "hike", "piste:grooming": "backcountry" }),
  ],
};

/** 3 °C in the valley, thunder today from 11:00, snow on the upper half, and danger level 3 above 1,800 m. */
async function conditionFiles() {
  const isStormy = (step) => step >= 5 && step <= 9;
  const station = {
    ...at(0, 0),
    ele: 1000,
    tempC: 3.2,
    code: (step) => (isStormy(step) ? 95 : 0),
    rainMm: (step) => (isStormy(step) ? 2 : 0),
  };
  const high = { elevation: { lowerBound: "1800" } };
  return [
    await forecastFile([station], { issuedAt: "2026-02-17T06:00:00+01:00" }),
    await snowFolder({ "2026-02-17_NDSI_Snow_Cover.tif": (eastM) => (eastM > 2000 ? 80 : 0) }),
    regionsFile([{ id: "LI-1", fromM: -3000, toM: 7000 }]),
    bulletinFile("LI-1", "moderate", "2026-02-17T08:00:00+01:00", "2026-02-17T17:00:00+01:00", {
      dangerRatings: [
        { mainValue: "moderate", elevation: { upperBound: "1800" } },
        { mainValue: "considerable", ...high },
      ],
      avalancheProblems: [{ problemType: "wind_slab", aspects: ["N", "NE"], ...high }],
      source: { provider: { name: "Warndienst" } },
    }),
    scratchFile("lifts.csv", "lift,status,updated\nHornbahn,open,2026-02-17 08:30"),
  ];
}

export const test = base.extend({
  region: [async ({}, use) => use(await writeTinyRegion(WINTER_SLOPE)), { scope: "worker" }],
  server: [
    async ({ server }, use) => {
      await importPaths(server.context.config, await conditionFiles(), { now: new Date(MORNING) });
      await server.refreshPacks();
      await use(server);
    },
    { scope: "worker" },
  ],
});
