import type { HutAlong } from "../contract/places";
import { timeAtDistance, type Timeline } from "../pace/timeline";
import { reachInTime, type Reach } from "./reach-in-time";

export interface HutVisit extends HutAlong {
  atM: number;
  /** Null where no route leads from the line to the hut. */
  reach: Reach | null;
}

/** One for each time that the route passes a hut, in order: it may be shut on the way up and open on the way down. */
export function hutVisits(huts: readonly HutAlong[], timeline: Timeline): HutVisit[] {
  return huts
    .flatMap((hut) =>
      hut.passesM.map((atM) => {
        const { access, place } = hut;
        const passing = timeAtDistance(timeline, atM);
        return {
          ...hut,
          atM,
          reach: access && place.opening && reachInTime(place.opening, passing, access.durationMin),
        };
      }),
    )
    .sort((a, b) => a.atM - b.atM);
}
