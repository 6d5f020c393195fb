import type { LiftDetail } from "@gratweg/core/contract/lifts";
import type { Opening } from "@gratweg/core/contract/places";
import type { Station } from "@gratweg/core/contract/planning";
import { notFound } from "@gratweg/core/contract/refusal";
import { stationOf } from "@gratweg/core/lifts/stations";
import type { Packs } from "../packs/packs";
import { liftsPack } from "./lifts-pack";

export async function liftWithHours(packs: Packs, id: string, at: Date): Promise<LiftDetail> {
  const { byId, dataAt } = packs.require(liftsPack);
  const mapped = byId.get(id);
  if (!mapped) throw notFound("lift");
  const { country, ...lift } = mapped;
  const { openingOf, openingWindow } = await import("../places/opening/opening");

  function hoursAt(station: Station): Opening {
    const site = { ...stationOf(lift, station), country, dataAt: dataAt === null ? null : new Date(dataAt) };
    return openingOf({ ...site, openingHours: lift.openingHours, unstaffed: false }, undefined, openingWindow(at));
  }

  return { ...lift, hours: { bottom: hoursAt("bottom"), top: hoursAt("top") } };
}
