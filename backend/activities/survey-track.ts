import { surroundingsOf, type Surroundings } from "@gratweg/core/activities/surroundings";
import type { Track } from "@gratweg/core/activities/track";
import type { Sport } from "@gratweg/core/contract/activities";
import { samplePace, type PaceSample } from "@gratweg/core/pace/learning/pace-sample";
import { findEfforts } from "@gratweg/core/segments/efforts";
import { matchParts } from "@gratweg/core/segments/match";
import { partsUnderOwnPower } from "@gratweg/core/segments/own-power";
import timeZoneAt from "@photostructure/tz-lookup";
import { liftsPack } from "../lifts/lifts-pack";
import type { Packs } from "../packs/packs";
import { placesPack } from "../places/places-pack";
import { graphPack } from "../routing/graph-pack";
import type { FoundEfforts } from "../segments/effort-repository";
import { mapIdOf } from "../segments/map-edition";

/** What the map says of a track. */
export interface Survey extends Surroundings, FoundEfforts {
  timeZone: string;
  paceSample: PaceSample | null;
}

/** Runs on a worker thread, whenever an activity joins the Feed or changes its sport. */
export function surveyTrack(track: Track, sport: Sport, packs: Packs): Survey {
  const [graph, places] = [packs.find(graphPack), packs.find(placesPack)];
  const parts = matchParts(partsUnderOwnPower(track, packs.find(liftsPack)?.all ?? []), graph);
  const surroundings = surroundingsOf(track, places);
  return {
    ...surroundings,
    timeZone: timeZoneAt(surroundings.highPoint.lat, surroundings.highPoint.lon),
    efforts: graph ? findEfforts(parts, sport, graph, places) : [],
    mapId: mapIdOf(packs),
    paceSample: samplePace(parts, sport),
  };
}
