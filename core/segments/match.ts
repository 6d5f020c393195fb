import { sum } from "d3-array";
import type { Track } from "../activities/track";
import type { Graph } from "../routing/graph/graph";
import { chainLine, chainsFrom, endOfChain, type Chain } from "./chains";
import { junctionsWithin } from "./junctions";
import { findPasses } from "./passes";
import { overlapOf } from "./track-position";
import { trailOf } from "./trail";
import { findTraversals, type Traversal } from "./traversals";

export interface Match extends Traversal {
  chain: Chain;
  /** No device tells a road from its pavement, so both count. This is the one that fits worse. */
  isBeside: boolean;
}

export interface MatchedTrack {
  track: Track;
  matches: Match[];
}

/** `parts` come from `partsUnderOwnPower`. Without a map nothing matches. */
export function matchParts(parts: readonly Track[], graph?: Graph): MatchedTrack[] {
  return parts.map((track) => ({ track, matches: graph ? matchSegments(graph, track) : [] }));
}

/** Every segment that an unbroken track follows from junction to junction, in order. */
function matchSegments(graph: Graph, track: Track): Match[] {
  const passes = findPasses(track, (bounds) => junctionsWithin(graph, bounds));
  if (passes.size === 0) return [];

  const trail = trailOf(track);
  const matches: Match[] = [];
  for (const [junction, starts] of passes) {
    for (const chain of chainsFrom(graph, junction)) {
      const ends = passes.get(endOfChain(graph, chain));
      if (!ends || ends.at(-1)!.arrival <= starts[0]!.departure) continue;
      for (const traversal of findTraversals(trail, chainLine(graph, chain), starts, ends)) {
        matches.push({ ...traversal, chain, isBeside: false });
      }
    }
  }
  return markThoseBeside(matches.sort((a, b) => a.from - b.from || a.to - b.to));
}

function markThoseBeside(inOrder: Match[]): Match[] {
  const overlapping = new Map(inOrder.map((match): [Match, Match[]] => [match, []]));
  inOrder.forEach((match, index) => {
    for (let later = index + 1; later < inOrder.length && inOrder[later]!.from < match.to; later++) {
      overlapping.get(match)!.push(inOrder[later]!);
      overlapping.get(inOrder[later]!)!.push(match);
    }
  });
  for (const match of [...inOrder].sort((a, b) => a.offM - b.offM)) {
    const better = overlapping.get(match)!.filter((other) => other.offM < match.offM && !other.isBeside);
    match.isBeside = sum(better, (other) => overlapOf(match, other)) > (match.to - match.from) / 2;
  }
  return inOrder;
}
