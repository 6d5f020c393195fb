// Dibbelt, Strasser and Wagner, "Customizable Contraction Hierarchies" (2016), without the levels inside the cells.
import type { Graph } from "../graph/graph";
import { IN_CELL, ON_DEAD_END, type Hierarchy, type Hub, type Junction } from "../graph/graph-data";
import { toShortCost } from "../graph/short-cost";
import { leastCostsOf, YARDSTICKS, yardstickKey } from "../profiles/yardsticks";
import type { ArcCosts } from "../search/arc-costs";
import { Frontier, OUTWARD, type Potential } from "../search/frontier";
import { Column } from "./column";
import { trimDeadEnds } from "./dead-ends";
import { dissect } from "./dissect";

type Links = Pick<Hierarchy, "firstLinks" | "links">;

export function buildHierarchy(graph: Graph, progress?: (fraction: number) => void): Hierarchy {
  const costs = YARDSTICKS.map((yardstick) => leastCostsOf(graph, yardstick));
  const used = new Uint8Array(graph.edgeCount).map((_, edge) =>
    Number(costs.some((each) => each.allows(2 * edge) || each.allows(2 * edge + 1))),
  );
  const hubs = new Int32Array(graph.junctionCount).fill(IN_CELL);
  trimDeadEnds(graph, used, (junction) => (hubs[junction] = ON_DEAD_END));
  const junctions = dissect(graph, (edge) => used[edge] === 1);
  junctions.forEach((junction, hub) => (hubs[junction] = hub));
  const cells = new Cells(graph, hubs, junctions);
  const links = linkHubs(cells, { of: (arc) => (used[arc >> 1] ? 0 : Infinity) });
  const { edges, points, arcs, firstArcs } = graph.data;
  const atHubs = (values: Int32Array): Int32Array =>
    new Int32Array(junctions).map((junction) => values[edges.points[arcs[firstArcs[junction]!]!]!]!);
  return {
    hubs,
    lats: atHubs(points.lats),
    lons: atHubs(points.lons),
    ...links,
    costs: YARDSTICKS.map((yardstick, index) => {
      progress?.((1 + index / YARDSTICKS.length) / 2);
      const { up, down } = measureLinks(cells, links, costs[index]!);
      return {
        key: yardstickKey(yardstick),
        up: shortened(up),
        down: yardstick.heedsOneways ? shortened(down) : undefined,
      };
    }),
  };
}

/** Searches from a hub through the cells beside it, as far as the next hubs. */
class Cells implements Potential {
  private readonly frontier: Frontier;
  private start: Junction = -1;

  constructor(
    graph: Graph,
    private readonly hubs: Int32Array,
    readonly junctions: Uint32Array,
  ) {
    this.frontier = new Frontier(graph, OUTWARD);
  }

  at(junction: Junction): number {
    return this.hubs[junction] === IN_CELL || junction === this.start ? 0 : Infinity;
  }

  visitNeighbours(hub: Hub, costs: Pick<ArcCosts, "of">, visit: (other: Hub, cost: number) => void): void {
    const { frontier } = this;
    this.start = this.junctions[hub]!;
    frontier.clear(costs, this);
    frontier.offer(this.start, 0, -1);
    while (frontier.nextKey !== Infinity) frontier.settleNext();
    for (let label = 1; label < frontier.labelCount; label++) {
      const other = this.hubs[frontier.junctionOf(label)]!;
      if (other >= 0) visit(other, frontier.costOf(label));
    }
  }
}

/** A hub is linked to its higher neighbours, and hands all its links on to the lowest of them. */
function linkHubs(cells: Cells, anyWay: Pick<ArcCosts, "of">): Links {
  const count = cells.junctions.length;
  const firstLinks = new Uint32Array(count + 1);
  const links = new Column(Uint32Array);
  const [lastChildren, elderSiblings] = [new Int32Array(count).fill(-1), new Int32Array(count)];
  for (let hub = 0; hub < count; hub++) {
    const others = new Set<Hub>();
    cells.visitNeighbours(hub, anyWay, (other) => others.add(other));
    for (let child = lastChildren[hub]!; child >= 0; child = elderSiblings[child]!) {
      for (const other of links.values().subarray(firstLinks[child], firstLinks[child + 1])) others.add(other);
    }
    const higher = [...others].filter((other) => other > hub).sort((a, b) => a - b);
    for (const other of higher) links.push(other);
    firstLinks[hub + 1] = links.length;
    const [parent] = higher;
    if (parent !== undefined) [elderSiblings[hub], lastChildren[parent]] = [lastChildren[parent]!, hub];
  }
  return { firstLinks, links: links.values() };
}

/** A link costs the least of the way through a cell, and of the ways by each lower hub that is linked to both ends. */
function measureLinks(
  cells: Cells,
  { firstLinks, links }: Links,
  costs: ArcCosts,
): Record<"up" | "down", Float32Array> {
  const count = cells.junctions.length;
  const [up, down] = [new Float32Array(links.length).fill(Infinity), new Float32Array(links.length).fill(Infinity)];
  for (let hub = 0; hub < count; hub++) {
    // Rounded down to whole numbers, which add up exactly in 32 bits.
    cells.visitNeighbours(hub, costs, (other, cost) => {
      if (other > hub) up[links.indexOf(other, firstLinks[hub])] = Math.floor(cost);
      else down[links.indexOf(hub, firstLinks[other])] = Math.floor(cost);
    });
  }
  for (let hub = 0; hub < count; hub++) {
    const end = firstLinks[hub + 1]!;
    for (let toLow = firstLinks[hub]!; toLow < end; toLow++) {
      if (up[toLow] === Infinity && down[toLow] === Infinity) continue;
      for (let toHigh = toLow + 1, across = firstLinks[links[toLow]!]!; toHigh < end; toHigh++) {
        while (links[across]! < links[toHigh]!) across++;
        up[across] = Math.min(up[across]!, down[toLow]! + up[toHigh]!);
        down[across] = Math.min(down[across]!, down[toHigh]! + up[toLow]!);
      }
    }
  }
  return { up, down };
}

function shortened(costs: Float32Array): Uint16Array {
  return new Uint16Array(costs.length).map((_, link) => toShortCost(costs[link]!));
}
