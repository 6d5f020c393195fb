import { followDeparture, searchJourneys } from "@gratweg/core/contract/journeys";
import { notFound } from "@gratweg/core/contract/refusal";
import { getBoard, listNearbyStops, listTimetables } from "@gratweg/core/contract/transit";
import { boardAt, boardsNear } from "@gratweg/core/transit/board/board";
import { noteOf } from "@gratweg/core/transit/timetable";
import type { ServerContext } from "../context";
import { handle, WrittenJson, type Handler } from "../http/handler";
import { withSettingsOf } from "../routing/routing-service";
import { journeysTask, tripTask } from "./journey-tasks";
import { timetablePack } from "./timetable-pack";

export function transitRouter({ packs, workers, services }: ServerContext): Handler[] {
  const orNow = (at: string | undefined): Date => new Date(at ?? services.clock.now());
  return [
    handle(listTimetables, () => ({ items: packs.find(timetablePack)?.data.feeds.map(noteOf) ?? [] })),
    handle(listNearbyStops, ({ input: { lat, lon, at, limit } }) =>
      boardsNear(packs.find(timetablePack), { lat, lon }, orNow(at), limit),
    ),
    handle(getBoard, ({ input: { id, at } }) => {
      const station = packs.find(timetablePack)?.findStation(id);
      if (station === undefined) throw notFound("stop");
      return boardAt(packs.require(timetablePack), station, orNow(at));
    }),
    handle(searchJourneys, async ({ input, user, response }) => {
      return new WrittenJson(await workers.run(journeysTask, withSettingsOf(user, input), { caller: response }));
    }),
    handle(followDeparture, async ({ input, user, response }) => {
      return new WrittenJson(await workers.run(tripTask, withSettingsOf(user, input), { caller: response }));
    }),
  ];
}
