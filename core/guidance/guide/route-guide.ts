import type { Landmark, RouteGuide } from "../../contract/guidance";
import type { LineTravel, PlaceType } from "../../contract/places";
import { distancesAlong } from "../../geo/line";
import { placesAlongLine, WATER_WITHIN_M } from "../../places/along-line";
import type { Surroundings } from "../../places/radar";
import { STATED_GAP_M } from "../../routing/plan/snap";
import { choiceAt } from "./choices";
import { findCrossings } from "./crossings";
import { viewJunctions } from "./junction-view";

const PASSED_WITHIN_M: [PlaceType, number][] = [
  ["summit", STATED_GAP_M],
  ["pass", STATED_GAP_M],
  ["hut", 100],
  ["water", WATER_WITHIN_M],
  ["village", 300],
];

export type GuidedLine = Pick<LineTravel, "geometry" | "rides">;

export function guideAlong({ graph, places }: Surroundings, { geometry, rides = [] }: GuidedLine): RouteGuide {
  const distancesM = distancesAlong(geometry);
  const { crossings, isAllMapped } = findCrossings(graph, geometry, rides);
  const landmarks = PASSED_WITHIN_M.flatMap(([type, withinM]) =>
    placesAlongLine(places, geometry, distancesM, type, withinM, rides).flatMap(({ index, passesM }) => {
      const { name, untested } = places.at(index);
      return passesM.map((atM): Landmark => ({ type, name, untested, atM: Math.round(atM) }));
    }),
  );
  return {
    choices: viewJunctions(graph, crossings, distancesM).flatMap((view) => choiceAt(view) ?? []),
    landmarks: landmarks.sort((a, b) => a.atM - b.atM),
    knowsAllJunctions: isAllMapped,
  };
}
