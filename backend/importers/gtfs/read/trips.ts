import { Column } from "@gratweg/core/routing/build/column";
import type { Services } from "./calendar";
import type { Lines } from "./lines";
import type { Tables } from "./tables";
import { numberOf, readTime, type Texts } from "./values";

/** A gondola comes every few seconds. One departure a minute says as much. */
const MIN_HEADWAY_SECONDS = 60;

export interface Frequency {
  start: number;
  end: number;
  headway: number;
  isExact: boolean;
}

/** By the order of trips.txt. */
export interface Trips {
  numbers: Map<string, number>;
  lines: Uint32Array;
  services: Uint32Array;
  headsigns: Uint32Array;
  names: Uint32Array;
  /** 0 for none. */
  blocks: Uint32Array;
  frequencies: Map<number, Frequency[]>;
}

export async function readTrips(tables: Tables, allLines: Lines, allServices: Services, texts: Texts): Promise<Trips> {
  const numbers = new Map<string, number>();
  const blockNumbers = new Map([["", 0]]);
  const [lines, services, blocks] = [new Column(Uint32Array), new Column(Uint32Array), new Column(Uint32Array)];
  const [headsigns, names] = [new Column(Uint32Array), new Column(Uint32Array)];
  const optional = ["trip_headsign", "trip_short_name", "block_id"] as const;
  await tables.read("trips.txt", { needed: ["trip_id", "route_id", "service_id"], optional }, (row) => {
    const [line, service] = [allLines.numbers.get(row.route_id), allServices.numbers.get(row.service_id)];
    if (line === undefined) return "unknown route";
    if (service === undefined) return "unknown service";
    if (numbers.has(row.trip_id)) return "repeated id";
    // SNCF puts the train's number where the destination belongs.
    const isNumber = /^\d+$/.test(row.trip_headsign);
    numbers.set(row.trip_id, lines.push(line));
    services.push(service);
    headsigns.push(isNumber ? 0 : texts.add(row.trip_headsign));
    names.push(texts.add(row.trip_short_name || (isNumber ? row.trip_headsign : "")));
    blocks.push(numberOf(blockNumbers, row.block_id));
  });
  return {
    numbers,
    lines: lines.values(),
    services: services.values(),
    headsigns: headsigns.values(),
    names: names.values(),
    blocks: blocks.values(),
    frequencies: await readFrequencies(tables, numbers),
  };
}

async function readFrequencies(tables: Tables, trips: Map<string, number>): Promise<Map<number, Frequency[]>> {
  const frequencies = new Map<number, Frequency[]>();
  const needed = ["trip_id", "start_time", "end_time", "headway_secs"] as const;
  await tables.read("frequencies.txt", { needed, optional: ["exact_times"] }, (row) => {
    const trip = trips.get(row.trip_id);
    if (trip === undefined) return "unknown trip";
    // Even if the row is skipped: the times of such a trip are only a template, and no departure.
    if (!frequencies.has(trip)) frequencies.set(trip, []);
    const [start, end, headway] = [readTime(row.start_time), readTime(row.end_time), parseInt(row.headway_secs)];
    if (!(start < end && headway > 0)) return "no valid times";
    const isExact = row.exact_times === "1" && headway >= MIN_HEADWAY_SECONDS;
    frequencies.get(trip)!.push({ start, end, headway: Math.max(headway, MIN_HEADWAY_SECONDS), isExact });
  });
  return frequencies;
}
