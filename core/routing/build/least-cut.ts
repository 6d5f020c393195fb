import type { Graph } from "../graph/graph";
import type { Edge, Junction } from "../graph/graph-data";
import { Column } from "./column";

export const [SOURCE, MIDDLE, SINK] = [0, 1, 2];
const REMOVED = 0x7fffffff;

/** Finds the fewest edges that part the sources from the sinks, as the most paths that share no edge. */
export class LeastCut {
  /** By junction, for the caller to set. */
  readonly roles: Uint8Array;
  /** In the order of the graph's `arcs`. An edge that is not used leads back to where it starts. */
  private readonly neighbours: Uint32Array;
  /** By arc: 1 where a path runs along it, and -1 against it. */
  private readonly flows: Int8Array;
  private readonly flowing: number[] = [];
  /** By junction: the last round that reached it, and the arc by which. */
  private readonly rounds: Int32Array;
  private readonly arrivals: Uint32Array;
  /** By junction: the place in the queue of the source that it was reached from. */
  private readonly origins: Uint32Array;
  private readonly queue: Uint32Array;
  private queued = 0;
  private round = 0;

  constructor(
    private readonly graph: Graph,
    isUsed: (edge: Edge) => boolean,
  ) {
    const { junctionCount, data } = graph;
    this.neighbours = data.arcs.map((arc) => (isUsed(arc >> 1) ? graph.endOf(arc) : graph.startOf(arc)));
    this.flows = new Int8Array(data.arcs.length);
    this.roles = new Uint8Array(junctionCount);
    this.rounds = new Int32Array(junctionCount);
    this.arrivals = new Uint32Array(junctionCount);
    this.origins = new Uint32Array(junctionCount);
    this.queue = new Uint32Array(junctionCount);
  }

  /** Those from which a used edge leads to another. */
  joinedJunctions(): Uint32Array {
    const { firstArcs } = this.graph.data;
    const joined = new Column(Uint32Array);
    for (let junction = 0; junction < this.graph.junctionCount; junction++) {
      let index = firstArcs[junction]!;
      while (index < firstArcs[junction + 1]! && this.neighbours[index] === junction) index++;
      if (index < firstArcs[junction + 1]!) joined.push(junction);
    }
    return joined.values();
  }

  remove(junction: Junction): void {
    this.rounds[junction] = REMOVED;
  }

  /** Whether a neighbour that has not been removed is on another side. */
  borders(junction: Junction, sides: Uint8Array): boolean {
    const { firstArcs } = this.graph.data;
    for (let index = firstArcs[junction]!; index < firstArcs[junction + 1]!; index++) {
      const next = this.neighbours[index]!;
      if (sides[next] !== sides[junction] && this.rounds[next] !== REMOVED) return true;
    }
    return false;
  }

  /** The cut's size and the junctions on the sources' side, if it is under `tooMany`. No edge may leave the part. */
  find(part: Uint32Array, tooMany: number): { edges: number; near: number } | undefined {
    let [sources, rim, edges] = [0, 0, 0];
    for (let at = 0; at < part.length; at++) {
      if (this.roles[part[at]!] !== SOURCE) continue;
      sources++;
      if (this.borders(part[at]!, this.roles)) this.queue[rim++] = part[at]!;
    }
    for (let added = -1; added !== 0 && edges < tooMany; edges += added) added = this.addPaths(rim);
    for (const arc of this.flowing) this.flows[arc] = this.flows[arc ^ 1] = 0;
    this.flowing.length = 0;
    return edges < tooMany ? { edges, near: sources + this.queued - rim } : undefined;
  }

  /** Of the cut that was found last. */
  isNear(junction: Junction): boolean {
    return this.roles[junction] === SOURCE || this.rounds[junction] === this.round;
  }

  /** One search in breadth from the sources at the head of the queue, each of which may add a path. */
  private addPaths(rim: number): number {
    const { queue, neighbours, flows, rounds, roles, arrivals, origins } = this;
    const { firstArcs, arcs } = this.graph.data;
    const round = ++this.round;
    const isServed = new Array<boolean>(rim).fill(false);
    let [queued, added] = [rim, 0];
    for (let at = 0; at < queued; at++) {
      const junction = queue[at]!;
      const origin = at < rim ? at : origins[junction]!;
      for (
        let index = firstArcs[junction]!, end = firstArcs[junction + 1]!;
        index < end && !isServed[origin];
        index++
      ) {
        const next = neighbours[index]!;
        if (rounds[next]! >= round || roles[next] === SOURCE || flows[arcs[index]!] === 1) continue;
        arrivals[next] = arcs[index]!;
        if (roles[next] === SINK) {
          this.addPathTo(next);
          isServed[origin] = true;
          added++;
        } else {
          rounds[next] = round;
          origins[next] = origin;
          queue[queued++] = next;
        }
      }
    }
    this.queued = queued;
    return added;
  }

  private addPathTo(sink: Junction): void {
    for (let junction = sink; this.roles[junction] !== SOURCE;) {
      const arc = this.arrivals[junction]!;
      this.flows[arc]!++;
      this.flows[arc ^ 1]!--;
      this.flowing.push(arc);
      junction = this.graph.startOf(arc);
    }
  }
}
