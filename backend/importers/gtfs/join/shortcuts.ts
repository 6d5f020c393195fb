// Geisberger, Sanders, Schultes and Delling, "Contraction Hierarchies" (2008).
import { Column } from "@gratweg/core/routing/build/column";
import type { Shortcuts } from "@gratweg/core/transit/timetable-data";
import FlatQueue from "flatqueue";

/** Taking out a node with more links than this would cost more than the search among those that are left. */
const MAX_LINKS = 48;
/** How many nodes a search for another way looks at, for each link of the node that is taken out. */
const LOOKS_PER_LINK = 2;

/** Nodes with the least seconds between neighbours, whichever way is quicker. */
export class HopGraph {
  /** By node: a neighbour, the seconds to it, the next neighbour, and so on. */
  readonly links: number[][];

  constructor(nodeCount: number) {
    this.links = Array.from({ length: nodeCount }, () => []);
  }

  link(a: number, b: number, seconds: number): void {
    if (a !== b && this.lower(a, b, seconds)) this.lower(b, a, seconds);
  }

  /** The node keeps its own links. */
  takeOut(node: number): void {
    const own = this.links[node]!;
    for (let at = 0; at < own.length; at += 2) {
      const links = this.links[own[at]!]!;
      links.splice(placeOf(links, node), 2);
    }
  }

  private lower(from: number, to: number, seconds: number): boolean {
    const links = this.links[from]!;
    const at = placeOf(links, to);
    if (at < links.length && links[at + 1]! <= seconds) return false;
    links[at] = to;
    links[at + 1] = seconds;
    return true;
  }
}

function placeOf(links: readonly number[], neighbour: number): number {
  let at = 0;
  while (at < links.length && links[at] !== neighbour) at += 2;
  return at;
}

/** Takes the nodes out one by one, the least linked first, and links their neighbours wherever that loses a quickest way. */
export function buildShortcuts(graph: HopGraph, nodeOfStop: Uint32Array): Shortcuts {
  const nodeCount = graph.links.length;
  const bridge = bridger(graph);
  const levels = new Uint16Array(nodeCount);
  const weightOf = (node: number): number => graph.links[node]!.length + levels[node]!;
  const queue = new FlatQueue<number>();
  for (let node = 0; node < nodeCount; node++) queue.push(node, weightOf(node));
  const ranks = new Int32Array(nodeCount).fill(-1);
  const order = new Column(Uint32Array);
  while (queue.length > 0) {
    const [weight, node] = [queue.peekValue()!, queue.pop()!];
    const links = graph.links[node]!;
    if (ranks[node]! >= 0 || weight !== weightOf(node) || links.length > 2 * MAX_LINKS) continue;
    ranks[node] = order.push(node);
    graph.takeOut(node);
    bridge(links);
    for (let at = 0; at < links.length; at += 2) {
      const other = links[at]!;
      levels[other] = Math.max(levels[other]!, levels[node]! + 1);
      queue.push(other, weightOf(other));
    }
  }
  const firstOfCore = order.length;
  for (let node = 0; node < nodeCount; node++) if (ranks[node]! < 0) ranks[node] = order.push(node);

  const firstLinks = new Uint32Array(nodeCount + 1);
  const [nodes, seconds] = [new Column(Uint32Array), new Column(Uint32Array)];
  order.values().forEach((node, rank) => {
    graph.links[node]!.forEach((value, at) => (at % 2 === 0 ? nodes.push(ranks[value]!) : seconds.push(value)));
    firstLinks[rank + 1] = nodes.length;
  });
  return {
    stopNodes: nodeOfStop.map((node) => ranks[node]!),
    firstOfCore,
    firstLinks,
    nodes: nodes.values(),
    seconds: seconds.values(),
  };
}

/** Gives the function that joins each two of a removed node's neighbours, unless a short search finds as quick a way. */
function bridger(graph: HopGraph): (links: readonly number[]) => void {
  const times = new Float64Array(graph.links.length).fill(Infinity);
  const touched: number[] = [];
  const queue = new FlatQueue<number>();
  function reach(node: number, time: number): void {
    touched.push(node);
    queue.push(node, (times[node] = time));
  }
  function searchFrom(start: number, longest: number, looks: number): void {
    while (touched.length > 0) times[touched.pop()!] = Infinity;
    queue.clear();
    reach(start, 0);
    while (queue.length > 0 && looks > 0) {
      const [time, node] = [queue.peekValue()!, queue.pop()!];
      if (time > times[node]!) continue;
      looks--;
      const links = graph.links[node]!;
      for (let at = 0; at < links.length; at += 2) {
        const further = time + links[at + 1]!;
        if (further <= longest && further < times[links[at]!]!) reach(links[at]!, further);
      }
    }
  }
  return (links) => {
    for (let from = 2, longest = 0; from < links.length; from += 2) {
      longest = Math.max(longest, links[from - 1]!);
      searchFrom(links[from]!, links[from + 1]! + longest, (LOOKS_PER_LINK * links.length) / 2);
      for (let to = 0; to < from; to += 2) {
        const seconds = links[from + 1]! + links[to + 1]!;
        if (seconds < times[links[to]!]!) graph.link(links[from]!, links[to]!, seconds);
      }
    }
  };
}
