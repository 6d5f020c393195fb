import type { ActivitySummary } from "../contract/activities";
import { distancesAlong } from "../geo/line";
import { lastIndexAtMost } from "../math/interpolate";
import { placesAlongLine } from "../places/along-line";
import type { PlaceIndex } from "../places/place-index";
import { highestFix } from "./figures";
import { hideEnds } from "./hidden-ends";
import { partsBetweenPauses, type Fix, type Track } from "./track";

const SUMMIT_WITHIN_M = 50;
/** A hut or pass this near to the high point was the goal. */
const GOAL_WITHIN_M = 150;
const LOCALITY_WITHIN_M = 5_000;
/** The first kind that is near. */
const LOCALITY_TYPES = ["village", "hut", "pass"] as const;

export interface Surroundings extends Pick<ActivitySummary, "summits" | "locality"> {
  /** Where the place and the weather are taken. Both can become public, so it lies outside the hidden ends. */
  highPoint: Fix;
}

export function surroundingsOf(track: Track, places?: PlaceIndex): Surroundings {
  const { shown, hides } = hideEnds(track);
  const highPoint = highestFix(shown.length > 0 ? shown : track);
  if (!places) return { summits: [], locality: null, highPoint };

  const summits = new Map<number, Surroundings["summits"][number]>();
  for (const part of partsBetweenPauses(track)) {
    const distances = distancesAlong(part);
    for (const { index, passesM } of placesAlongLine(places, part, distances, "summit", SUMMIT_WITHIN_M)) {
      const { id, name, lat, lon, ele } = places.at(index);
      const reachedAt = new Date(part[lastIndexAtMost(distances, passesM[0]!)]!.time).toISOString();
      if (name && !summits.has(index)) summits.set(index, { id, name, lat, lon, ele, reachedAt });
    }
  }
  const near = [
    ...places.near(highPoint, GOAL_WITHIN_M, { types: ["hut", "pass"] }).filter((goal) => !hides(goal)),
    ...LOCALITY_TYPES.flatMap((type) => places.near(highPoint, LOCALITY_WITHIN_M, { types: [type] })),
  ];
  return { summits: [...summits.values()], locality: near.find(({ name }) => name)?.name ?? null, highPoint };
}
