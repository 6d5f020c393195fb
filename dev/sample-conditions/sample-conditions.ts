import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Db } from "@gratweg/backend/db/database";
import { regionPack } from "@gratweg/backend/map/region-pack";
import { terrainPack } from "@gratweg/backend/map/terrain-pack";
import type { WriteTodaysFiles } from "../server/todays-files";
import type { SampleArea } from "./sample-area";
import { writeSampleBulletin } from "./sample-bulletin";
import { writeSampleSnow } from "./sample-snow";
import { sampleIssueTime, writeSampleWeather } from "./sample-weather";

/** Repeated down the list of lifts, longest first. The empty one is a lift without a status. */
const STATUSES = ["open", "open", "closed", "open", ""];

export const writeSampleConditions: WriteTodaysFiles = async (folder, { db, packs, services }) => {
  const region = packs.find(regionPack);
  if (!region) return;
  const terrain = packs.require(terrainPack);
  const now = services.clock.now();
  const area: SampleArea = { bounds: region.bounds, heightAt: (lat, lon) => terrain.heightAt(lat, lon), now };
  await writeSampleWeather(folder, area);
  await writeSampleSnow(folder, area);
  await writeSampleBulletin(folder, area);
  await writeSampleLiftStatus(folder, db, now);
};

async function writeSampleLiftStatus(folder: string, db: Db, now: Date): Promise<void> {
  const features = await db.selectFrom("winterFeatures").select(["id", "facts"]).orderBy("lengthM", "desc").execute();
  const rows = features
    .filter(({ facts }) => facts.kind === "lift")
    .map(({ id }, index) => [
      id.split("-")[0],
      STATUSES[index % STATUSES.length],
      sampleIssueTime(now).toISOString(),
      "yes",
    ])
    .filter(([, status]) => status);
  await writeFile(join(folder, "sample-lift-status.csv"), ["osm_id,status,updated,sample", ...rows].join("\n"));
}
