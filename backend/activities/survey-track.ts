import { surroundingsOf, type Surroundings } from "@gratweg/core/activities/surroundings";
import type { Track } from "@gratweg/core/activities/track";
import type { Sport } from "@gratweg/core/contract/activities";
import type { Packs } from "../packs/packs";
import { placesPack } from "../places/places-pack";

/** What the map says of a track. */
export type Survey = Surroundings;

/** Runs on a worker thread, whenever an activity joins the Feed or changes its sport. */
export function surveyTrack(track: Track, _sport: Sport, packs: Packs): Survey {
  return surroundingsOf(track, packs.find(placesPack));
}
