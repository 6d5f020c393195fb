// Goldberg and Harrelson, "Computing the Shortest Path: A* Search Meets Graph Theory" (2005).
import { lerp } from "../../math/interpolate";
import { findComponents } from "../graph/components";
import type { Graph } from "../graph/graph";
import type { Junction, Landmarks } from "../graph/graph-data";
import type { Position } from "../graph/position";
import type { ArcCosts } from "./arc-costs";
import { Frontier, OUTWARD, type Potential } from "./frontier";

/** Bounds that hold for each of the given costs, in both directions. Each landmark lies farthest from those before. */
export function measureLandmarks(graph: Graph, costs: readonly ArcCosts[], count: number): Omit<Landmarks, "key"> {
  const { junctionCount } = graph;
  // Rounded down edge by edge, so that whole numbers keep the triangle inequality.
  const least = new Float64Array(graph.edgeCount).map((_, edge) =>
    Math.floor(costs.reduce((cost, each) => Math.min(cost, each.of(2 * edge), each.of(2 * edge + 1)), Infinity)),
  );
  const components = findComponents(graph.data.edges, junctionCount, (edge) => least[edge] !== Infinity);
  const roots = components.filter((root, junction) => root === junction);
  const leastCosts = { of: (arc: number) => least[arc >> 1]! };
  const frontier = new Frontier(graph, OUTWARD);

  const table = new Int32Array(junctionCount * count);
  const toNearest = new Int32Array(junctionCount);
  const farthest = components.slice();
  // The round before the first starts anywhere, and only finds the rim.
  for (let landmark = -1; landmark < count; landmark++) {
    frontier.clear(leastCosts);
    for (const root of roots) {
      let rim = farthest[root]!;
      frontier.offer(rim, 0, -1);
      while (frontier.nextKey !== Infinity) {
        const label = frontier.settleNext();
        const junction = frontier.junctionOf(label);
        const cost = frontier.costOf(label);
        if (landmark >= 0) table[junction * count + landmark] = cost;
        if (landmark <= 0 || cost < toNearest[junction]!) toNearest[junction] = cost;
        if (toNearest[junction]! > toNearest[rim]!) rim = junction;
      }
      farthest[root] = rim;
    }
  }
  return { count, components, costs: table };
}

/** Half of the bound to the goal less half of that to the start, which suits the searches from both ends at once. */
export class LandmarkPotential implements Potential {
  private readonly table: Int32Array;
  private readonly count: number;
  private readonly start: number[];
  private readonly goal: number[];

  constructor(graph: Graph, landmarks: Landmarks, from: Position, to: Position) {
    this.table = landmarks.costs;
    this.count = landmarks.count;
    this.start = this.costsAt(graph, from);
    this.goal = this.costsAt(graph, to);
  }

  at(junction: Junction): number {
    const { table, count, start, goal } = this;
    let toStart = 0;
    let toGoal = 0;
    for (let landmark = 0, index = junction * count; landmark < count; landmark++, index++) {
      toStart = Math.max(toStart, Math.abs(table[index]! - start[landmark]!));
      toGoal = Math.max(toGoal, Math.abs(table[index]! - goal[landmark]!));
    }
    return (toGoal - toStart) / 2;
  }

  /** An estimate is enough: the potential is valid whatever these are, and only steers worse the more they are off. */
  private costsAt(graph: Graph, { edge, lengthCm }: Position): number[] {
    const { table, count } = this;
    const share = lengthCm / graph.data.edges.lengthsCm[edge]!;
    const first = graph.startOf(2 * edge) * count;
    const last = graph.endOf(2 * edge) * count;
    const costs: number[] = [];
    for (let landmark = 0; landmark < count; landmark++) {
      costs.push(lerp(table[first + landmark]!, table[last + landmark]!, share) | 0);
    }
    return costs;
  }
}
