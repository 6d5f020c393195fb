import { clamp } from "../../math/interpolate";
import type { Junction } from "../graph/graph-data";
import type { Draft } from "./draft";
import { findNeighbourhood, type Neighbourhood } from "./neighbourhood";
import { HEIGHT_SLACK_M } from "./taut-string";

const SMOOTHING_ROUNDS = 12;
const RESTORING_ROUNDS = 4;
const LEVEL_WITHIN_M = 1e-5;
const MAX_LEVELLING_ROUNDS = 100_000;

/** One height for each junction, shared by all its edges, so that noise between short edges is filtered too. */
export function findJunctionHeights(draft: Draft, ground: Float32Array): Float64Array {
  const around = findNeighbourhood(draft);
  const { places, firsts } = around;
  const terrain = new Float32Array(draft.junctionCount);
  draft.edges.junctions.forEach((junction, arc) => (terrain[junction] = ground[draft.edges.points[arc]!]!));
  const net = new HeightNet(around, ground, Float64Array.from(terrain));

  const known = places.filter((place, junction) => place === junction && !Number.isNaN(terrain[place]));
  const aloft = new Set(known.filter(around.isAloft));
  // A dead end has neighbours on one side only, and is often a summit.
  const grounded = known.filter((place) => !aloft.has(place) && firsts[place + 1]! - firsts[place]! > 1);

  net.level(aloft);
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
    for (const place of grounded) {
      net.heights[place] = clamp(
        net.between(place),
        terrain[place]! - HEIGHT_SLACK_M,
        terrain[place]! + HEIGHT_SLACK_M,
      );
    }
  }
  for (let round = 0; round < RESTORING_ROUNDS; round++) {
    for (const place of grounded) net.heights[place] = net.backTowards(place, terrain[place]!);
  }
  net.level(aloft);
  return net.heights.map((_, junction) => net.heights[places[junction]!]!);
}

class HeightNet {
  constructor(
    private readonly around: Neighbourhood,
    private readonly ground: Float32Array,
    readonly heights: Float64Array,
  ) {}

  /** The height at which the slopes to all neighbours balance. */
  between(place: Junction): number {
    const { firsts, distancesCm } = this.around;
    let sum = 0;
    let weights = 0;
    for (let index = firsts[place]!; index < firsts[place + 1]!; index++) {
      const height = this.neighbourHeight(index);
      if (Number.isNaN(height)) continue;
      sum += height / distancesCm[index]!;
      weights += 1 / distancesCm[index]!;
    }
    return weights > 0 ? sum / weights : this.heights[place]!;
  }

  /** Smoothing also rounds off the foot of a slope. This undoes as much of it as adds no ascent to the place's ways. */
  backTowards(place: Junction, terrain: number): number {
    const { firsts } = this.around;
    const own = this.heights[place]!;
    const others: number[] = [];
    for (let index = firsts[place]!; index < firsts[place + 1]!; index++) others.push(this.neighbourHeight(index));
    const sorted = others.filter((height) => !Number.isNaN(height)).sort((a, b) => a - b);
    const lowMedian = sorted[(sorted.length - 1) >> 1] ?? own;
    const highMedian = sorted[sorted.length >> 1] ?? own;
    return clamp(terrain, Math.min(own, lowMedian), Math.max(own, highMedian));
  }

  /** Moves the places inside tunnels and on bridges until each lies between its neighbours. */
  level(aloft: ReadonlySet<Junction>): void {
    const { firsts, neighbours } = this.around;
    let unsettled = aloft;
    for (let round = 0; unsettled.size > 0 && round < MAX_LEVELLING_ROUNDS; round++) {
      const next = new Set<Junction>();
      for (const place of unsettled) {
        const before = this.heights[place]!;
        this.heights[place] = this.between(place);
        if (Math.abs(this.heights[place] - before) < LEVEL_WITHIN_M) continue;
        for (let index = firsts[place]!; index < firsts[place + 1]!; index++) {
          if (aloft.has(neighbours[index]!)) next.add(neighbours[index]!);
        }
      }
      unsettled = next;
    }
  }

  /** NaN where it tells nothing. */
  private neighbourHeight(index: number): number {
    const neighbour = this.around.neighbours[index]!;
    if (this.around.distancesCm[index] === 0) return NaN;
    return neighbour < 0 ? this.ground[~neighbour]! : this.heights[neighbour]!;
  }
}
