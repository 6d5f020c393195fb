import { least } from "d3-array";
import { growBounds } from "../../geo/bounds";
import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";
import type { Graph } from "../graph/graph";
import type { Arc, Edge } from "../graph/graph-data";
import { nearestOnEdge } from "../graph/nearest";

/** A line that stays further than this from a way does not follow it. */
const ON_WAY_M = 25;
/** A few bad fixes may lie this far off. */
const IN_REACH_M = 50;
/** What turning round or changing to a way that does not join costs, in metres off the way summed over samples. */
const JUMP_M = 60;
/** A step against an arc counts as this much further off, and one across it as half of that. */
const AGAINST_M = 12;

/** A reading of the line up to one sample: its latest arc, or null off all ways, and what came before that arc. */
interface Reading {
  arc: Arc | null;
  firstSample: number;
  cost: number;
  before?: Reading;
}

/**
 * The edge that each of a line's evenly spaced samples is on, or null. The nearest edge would take in every path that
 * branches off, so this finds the nearest connected ones, by the Viterbi algorithm (as Newson and Krumm, 2009).
 */
export function followWays(graph: Graph, samples: readonly Point[]): (Edge | null)[] {
  const joins = (from: Arc | null, to: Arc | null): boolean =>
    from === to || (from !== null && to !== null && to !== (from ^ 1) && graph.endOf(from) === graph.startOf(to));

  let readings: Reading[] = [{ arc: null, firstSample: 0, cost: 0 }];
  for (const [sample, point] of samples.entries()) {
    const earlier = readings;
    readings = choicesAt(graph, point, samples[sample - 1], samples[sample + 1]).map(({ arc, offM }) => {
      const costAfter = (reading: Reading): number =>
        reading.cost + offM + (sample === 0 || joins(reading.arc, arc) ? 0 : JUMP_M);
      const before = least(earlier, costAfter)!;
      const cost = costAfter(before);
      return before.arc === arc ? { ...before, cost } : { arc, firstSample: sample, cost, before };
    });
  }

  const edges = Array<Edge | null>(samples.length);
  let end = samples.length;
  for (let reading = least(readings, ({ cost }) => cost); reading; reading = reading.before) {
    edges.fill(reading.arc === null ? null : reading.arc >> 1, reading.firstSample, end);
    end = reading.firstSample;
  }
  return edges;
}

function choicesAt(graph: Graph, point: Point, previous = point, next = point): { arc: Arc | null; offM: number }[] {
  const scale = metresPerDegree(point.lat);
  const edges = graph.edgesWithin(growBounds([point.lon, point.lat, point.lon, point.lat], IN_REACH_M));
  const angleOf = (from: Point, to: Point): number =>
    Math.atan2((to.lat - from.lat) * scale.lat, (to.lon - from.lon) * scale.lon);
  const onWays = edges.flatMap((edge) => {
    const { distanceM, index } = nearestOnEdge(graph, edge, point, scale);
    if (distanceM > IN_REACH_M) return [];
    const turn = angleOf(previous, next) - angleOf(graph.pointAt(index), graph.pointAt(index + 1));
    const againstM = AGAINST_M * Math.sin(turn / 2) ** 2;
    return [
      { arc: 2 * edge, offM: distanceM + againstM },
      { arc: 2 * edge + 1, offM: distanceM + AGAINST_M - againstM },
    ];
  });
  return [...onWays, { arc: null, offM: ON_WAY_M }];
}
