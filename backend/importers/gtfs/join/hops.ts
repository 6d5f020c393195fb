import type { FeedData, Shortcuts, TimetableData } from "@gratweg/core/transit/timetable-data";
import { buildShortcuts, HopGraph } from "./shortcuts";

type Joined = Pick<TimetableData, "feeds" | "firstStops" | "firstSites" | "siteStations" | "changesFrom">;

/** Links the stations by the quickest ride from each to the next, and by the changes between them. */
export function shortcutsOf(joined: Joined, stationCount: number): Shortcuts {
  const { feeds, firstStops, firstSites, siteStations, changesFrom } = joined;
  // Trains also pass places where nothing calls.
  let nodeCount = stationCount;
  const siteNodes = siteStations.map((station) => (station >= 0 ? station : nodeCount++));
  const stopNodes = new Uint32Array(firstStops.at(-1)!);
  const graph = new HopGraph(nodeCount);
  feeds.forEach((feed, index) => {
    const nodes = feed.stops.sites.map((site) => siteNodes[firstSites[index]! + site]!);
    stopNodes.set(nodes, firstStops[index]);
    linkRides(graph, feed, nodes);
  });
  stopNodes.forEach((node, stop) => {
    for (let change = changesFrom.firsts[stop]!; change < changesFrom.firsts[stop + 1]!; change++) {
      graph.link(node, stopNodes[changesFrom.stops[change]!]!, changesFrom.seconds[change]!);
    }
  });
  return buildShortcuts(graph, stopNodes);
}

function linkRides(graph: HopGraph, { patterns, calls, trips, offsets }: FeedData, nodes: Uint32Array): void {
  patterns.lines.forEach((_, pattern) => {
    const timings = [
      ...new Set(trips.timings.subarray(patterns.firstTrips[pattern], patterns.firstTrips[pattern + 1])),
    ];
    const stops = calls.stops.subarray(patterns.firstCalls[pattern], patterns.firstCalls[pattern + 1]);
    for (let position = 1; position < stops.length; position++) {
      let least = Infinity;
      for (const timing of timings) {
        least = Math.min(least, offsets[timing + 2 * position]! - offsets[timing + 2 * position - 1]!);
      }
      graph.link(nodes[stops[position - 1]!]!, nodes[stops[position]!]!, least | 0);
    }
  });
}
