import type { JourneyRequest, TripRequest } from "@gratweg/core/contract/journeys";
import { followTrip } from "@gratweg/core/transit/journey/follow-trip";
import { noJourneys, planJourneys } from "@gratweg/core/transit/journey/plan-journeys";
import type { Network } from "@gratweg/core/transit/journey/walks";
import type { Packs } from "../packs/packs";
import { graphPack } from "../routing/graph-pack";
import type { Task } from "../workers/task";
import { timetablePack } from "./timetable-pack";

// Both give JSON, which is far cheaper to hand between threads than the points of the walks.

export const journeysTask: Task<JourneyRequest, string> = {
  name: "journeys",
  run: (request, packs) =>
    JSON.stringify(
      packs.find(timetablePack)?.stopCount ? planJourneys(networkIn(packs), request) : noJourneys("noTimetable"),
    ),
};

export const tripTask: Task<TripRequest, string> = {
  name: "trip",
  run: (request, packs) => JSON.stringify(followTrip(networkIn(packs), request)),
};

function networkIn(packs: Packs): Network {
  return { timetable: packs.require(timetablePack), graph: packs.find(graphPack) };
}
