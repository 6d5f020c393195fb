import { getAvalancheRegion } from "@gratweg/core/contract/avalanche";
import { pointQuerySchema } from "@gratweg/core/contract/common";
import { getRace } from "@gratweg/core/contract/discover";
import { followDeparture } from "@gratweg/core/contract/journeys";
import { getPlace } from "@gratweg/core/contract/places";
import { getReplay, getSegment, listRivals } from "@gratweg/core/contract/segments";
import { getBoard } from "@gratweg/core/contract/transit";
import type { z } from "zod";
import type { SCREENS } from "./screens";

export interface OpenedScreen {
  name: string;
  params?: object;
}

/** What a screen cannot do without. Those of activities, routes and live shares explain a wrong id themselves. */
const NEEDED: Partial<Record<string, z.ZodType>> = {
  Panorama: pointQuerySchema,
  AddPhotoSpot: pointQuerySchema,
  Race: getRace.input,
  Place: getPlace.input,
  Stop: getBoard.input,
  Trip: followDeparture.input,
  Bulletin: getAvalancheRegion.input,
  Segment: getSegment.input,
  Rivals: listRivals.input,
  Replay: getReplay.input,
} satisfies Partial<Record<keyof typeof SCREENS, z.ZodType>>;

/** A link gives a screen whatever was typed, and a list for a parameter that it repeats. */
export function hasUsableParams({ name, params = {} }: OpenedScreen): boolean {
  return !Object.values(params).some(Array.isArray) && (NEEDED[name]?.safeParse(params).success ?? true);
}
