import { getRace, listRaceMarkers, listRaces } from "@gratweg/core/contract/discover";
import { alpineDayOf } from "@gratweg/core/time/day";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { findRace, selectCalendar, selectUpcomingMarkers } from "./race-repository";

export function racesRouter({ db, services }: ServerContext): Handler[] {
  const today = (): string => alpineDayOf(services.clock.now());
  return [
    handle(listRaces, ({ input }) => selectCalendar(db, today(), input.sport, Number(input.cursor ?? 0))),
    handle(listRaceMarkers, async ({ input }) => ({ items: await selectUpcomingMarkers(db, today(), input.sport) })),
    handle(getRace, ({ input }) => findRace(db, input.id)),
  ];
}
