import type { LiftDetail } from "@gratweg/core/contract/lifts";
import type { Opening } from "@gratweg/core/contract/places";
import type { Station } from "@gratweg/core/contract/planning";
import { notFound } from "@gratweg/core/contract/refusal";
import type { TimetableNote } from "@gratweg/core/contract/transit";
import { otherStation, stationOf } from "@gratweg/core/lifts/stations";
import { hoursFromTimetable } from "@gratweg/core/lifts/timetable-hours";
import { liftTimetable } from "@gratweg/core/transit/lift-hours";
import type { Packs } from "../packs/packs";
import { timetablePack } from "../transit/timetable-pack";
import { liftsPack } from "./lifts-pack";

export async function liftWithHours(packs: Packs, id: string, at: Date): Promise<LiftDetail> {
  const { byId, dataAt } = packs.require(liftsPack);
  const mapped = byId.get(id);
  if (!mapped) throw notFound("lift");
  const { country, ...lift } = mapped;
  const { openingOf, openingWindow } = await import("../places/opening/opening");
  const timetable = packs.find(timetablePack);
  const notesById = new Map<string, TimetableNote>();

  function departuresFrom(station: Station, day: Date): Date[] | null {
    const [from, to] = [stationOf(lift, station), stationOf(lift, otherStation(station))];
    const found = timetable && liftTimetable(timetable, from, to, day);
    for (const note of found?.timetables ?? []) notesById.set(note.id, note);
    return found?.rides.map(({ depart }) => new Date(depart)) ?? null;
  }

  function hoursAt(station: Station): Opening {
    const timetabled = hoursFromTimetable((day) => departuresFrom(station, day), at);
    if (timetabled) return timetabled;
    const site = { ...stationOf(lift, station), country, dataAt: dataAt === null ? null : new Date(dataAt) };
    return openingOf({ ...site, openingHours: lift.openingHours, unstaffed: false }, undefined, openingWindow(at));
  }

  return { ...lift, hours: { bottom: hoursAt("bottom"), top: hoursAt("top") }, timetables: [...notesById.values()] };
}
