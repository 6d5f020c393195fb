import { searchJourneys } from "@gratweg/core/contract/journeys";
import { listNearbyStops } from "@gratweg/core/contract/transit";
import { boardsNear } from "@gratweg/core/transit/board/board";
import { planJourneys } from "@gratweg/core/transit/journey/plan-journeys";

export function fakeTransit({ timetable, graph, clock }) {
  return [
    [listNearbyStops, ({ input }) => boardsNear(timetable, input, new Date(input.at ?? clock.now()), input.limit)],
    [searchJourneys, ({ input, user }) => planJourneys({ timetable, graph }, { ...user, ...input })],
  ];
}
