import { createHash } from "node:crypto";
import { factsOf, type OutingFacts } from "@gratweg/core/activities/activity-record";
import { cleanTrack } from "@gratweg/core/activities/clean-track";
import { pauseOnLifts } from "@gratweg/core/activities/lift-rides";
import type { Outing, Track } from "@gratweg/core/activities/track";
import { liftsPack } from "../lifts/lifts-pack";
import { terrainPack } from "../map/terrain-pack";
import type { Packs } from "../packs/packs";
import { packTrack } from "./packed-track";
import { surveyTrack, type Survey } from "./survey-track";

/** An outing with all the long work done. */
export interface PreparedOuting {
  facts: OutingFacts;
  survey: Survey;
  packedTrack: Uint8Array;
  trackHash: string;
}

export function prepareOuting(outing: Outing, packs: Packs): PreparedOuting {
  const track = pauseOnLifts(cleanTrack(outing.parts, packs.find(terrainPack)), packs.find(liftsPack)?.all ?? []);
  const facts = factsOf(outing, track);
  return {
    facts,
    survey: surveyTrack(track, facts.sport, packs),
    packedTrack: packTrack(track),
    trackHash: hashTrack(track),
  };
}

/** Without heights, which can change with the terrain. */
function hashTrack(track: Track): string {
  const values = new Float64Array(3 * track.length);
  track.forEach(({ lat, lon, time }, index) => {
    values[3 * index] = lat;
    values[3 * index + 1] = lon;
    values[3 * index + 2] = time;
  });
  return createHash("sha256").update(values).digest("base64url");
}
