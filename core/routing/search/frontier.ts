import FlatQueue from "flatqueue";
import { perGraph, type Graph } from "../graph/graph";
import type { Arc, Junction } from "../graph/graph-data";
import { measureArc, type Position } from "../graph/position";
import type { ArcCosts } from "./arc-costs";
import { Numbering, resized, type Label } from "./numbering";

/** `OUTWARD` follows arcs away from where it starts, and `INWARD` finds the ways there. */
export const OUTWARD = 0;
export const INWARD = 1;
export type Sense = typeof OUTWARD | typeof INWARD;

/** Steers a search: the least that is still to come from a junction. At Infinity the search goes no further. */
export interface Potential {
  at(junction: Junction): number;
}

/**
 * Dijkstra's search, or A* with a potential, one junction at a time. It is reused, and starting anew costs nothing.
 * Only with a potential may a junction be settled again, when a cheaper way to it turns up.
 */
export class Frontier {
  private readonly junctions = new Numbering((capacity) => this.resize(capacity));
  private readonly queue = new FlatQueue<Label>();
  /** The arc that the search came along, or its complement (`~arc`) where that is the edge it started on. */
  private arrivals = new Int32Array(this.junctions.capacity);
  private costs = new Float64Array(this.junctions.capacity);
  private potentials = new Float64Array(this.junctions.capacity);
  private settled = new Uint8Array(this.junctions.capacity);
  private arcCosts!: Pick<ArcCosts, "of">;
  private potential: Potential | undefined;

  constructor(
    private readonly graph: Graph,
    private readonly sense: Sense,
  ) {}

  clear(arcCosts: Pick<ArcCosts, "of">, potential?: Potential): void {
    this.arcCosts = arcCosts;
    this.potential = potential;
    this.queue.clear();
    this.junctions.clear();
  }

  startAt(position: Position, arcCosts: ArcCosts, potential?: Potential): void {
    this.clear(arcCosts, potential);
    for (let arc = 2 * position.edge; arc <= 2 * position.edge + 1; arc++) {
      this.offer(this.graph.endOf(arc), arcCosts.ofPart(arc ^ this.sense, measureArc(this.graph, arc, position)), ~arc);
    }
  }

  offer(junction: Junction, cost: number, arrival: number): void {
    if (cost === Infinity) return;
    let label = this.junctions.labelOf(junction);
    if (label < 0) {
      label = this.junctions.add(junction);
      this.potentials[label] = this.potential ? this.potential.at(junction) : 0;
    } else if (cost >= this.costs[label]!) return;
    this.costs[label] = cost;
    this.arrivals[label] = arrival;
    this.settled[label] = 0;
    const key = cost + this.potentials[label]!;
    if (key !== Infinity) this.queue.push(label, key);
  }

  /** Cost plus potential of the junction that is next, or Infinity when none is left. */
  get nextKey(): number {
    return this.queue.length > 0 ? this.queue.peekValue()! : Infinity;
  }

  /** How many junctions the search has met. */
  get labelCount(): number {
    return this.junctions.count;
  }

  /** Fixes the cost of the next junction, and offers its neighbours. */
  settleNext(): Label {
    const { queue, sense, arcCosts } = this;
    const { firstArcs, arcs, edges } = this.graph.data;
    const label = queue.pop()!;
    const junction = this.junctionOf(label);
    const cost = this.costs[label]!;
    this.settled[label] = 1;
    const back = this.arrivals[label]! ^ 1;
    for (let index = firstArcs[junction]!, end = firstArcs[junction + 1]!; index < end; index++) {
      const arc = arcs[index]!;
      if (arc !== back) this.offer(edges.junctions[arc ^ 1]!, cost + arcCosts.of(arc ^ sense), arc);
    }
    while (queue.length > 0 && this.isSettled(queue.peek()!)) queue.pop();
    return label;
  }

  /** -1 for a junction that the search has not met. */
  labelOf(junction: Junction): Label {
    return this.junctions.labelOf(junction);
  }

  isSettled(label: Label): boolean {
    return label >= 0 && this.settled[label] === 1;
  }

  junctionOf(label: Label): Junction {
    return this.junctions.keyOf(label);
  }

  costOf(label: Label): number {
    return label < 0 ? Infinity : this.costs[label]!;
  }

  arrivalOf(label: Label): number {
    return this.arrivals[label]!;
  }

  /** The arcs between the start and the junction, in the order and direction in which they are travelled. */
  arcsTo(junction: Junction): Arc[] {
    const arcs: Arc[] = [];
    let arrival = this.arrivals[this.labelOf(junction)]!;
    for (; arrival >= 0; arrival = this.arrivals[this.labelOf(this.graph.startOf(arrival))]!) {
      arcs.push(arrival ^ this.sense);
    }
    arcs.push(~arrival ^ this.sense);
    return this.sense === OUTWARD ? arcs.reverse() : arcs;
  }

  private resize(capacity: number): void {
    this.arrivals = resized(this.arrivals, capacity);
    this.costs = resized(this.costs, capacity);
    this.potentials = resized(this.potentials, capacity);
    this.settled = resized(this.settled, capacity);
  }
}

/** By sense. Searches run to their end without waiting, so one pair serves a whole thread. */
export const frontiersOf = perGraph((graph) => [new Frontier(graph, OUTWARD), new Frontier(graph, INWARD)] as const);
