import { modeSchema, VEHICLES } from "@gratweg/core/contract/transit";
import type { Point } from "@gratweg/core/geo/point";
import { textAt } from "@gratweg/core/places/text-column";
import { MODES } from "@gratweg/core/transit/run";
import { CALL, type FeedData } from "@gratweg/core/transit/timetable-data";

export const TRAIN = 1 << modeSchema.options.indexOf("train");
const PASSES_THROUGH = CALL.noPickUp | CALL.noDropOff;

/** A station as one feed has it. */
export interface Site extends Point {
  id: string;
  name: string;
  feed: number;
  /** One bit for each mode that calls. */
  modes: number;
  trips: number;
}

export function sitesOf({ facts, sites, stops, lines, patterns, calls }: FeedData, feed: number): Site[] {
  const all = Array.from(sites.lats, (lat, site) => {
    const id = `${facts.id}:${textAt(sites.ids, site)}`;
    return { id, name: textAt(sites.names, site), lat, lon: sites.lons[site]!, feed, modes: 0, trips: 0 };
  });
  patterns.lines.forEach((line, pattern) => {
    const mode = 1 << modeSchema.options.indexOf(MODES[VEHICLES[lines.vehicles[line]!]!]);
    for (let call = patterns.firstCalls[pattern]!; call < patterns.firstCalls[pattern + 1]!; call++) {
      if ((calls.flags[call]! & PASSES_THROUGH) === PASSES_THROUGH) continue;
      const site = all[stops.sites[calls.stops[call]!]!]!;
      site.modes |= mode;
      site.trips += patterns.firstTrips[pattern + 1]! - patterns.firstTrips[pattern]!;
    }
  });
  return all;
}
