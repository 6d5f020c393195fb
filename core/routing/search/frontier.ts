import FlatQueue from "flatqueue";
import { perGraph, type Graph } from "../graph/graph";
import type { Arc, Junction } from "../graph/graph-data";
import { measureArc, type Position } from "../graph/position";
import type { ArcCosts } from "./arc-costs";

const FIRST_CAPACITY = 1024;
/** What a thread keeps between searches, so that one route across the Alps does not hold its memory for good. */
const KEPT_CAPACITY = 1 << 19;

/** Numbers the junctions of one search in the order in which it met them. */
export type Label = number;

/** `OUTWARD` follows arcs away from where it starts, and `INWARD` finds the ways there. */
export const OUTWARD = 0;
export const INWARD = 1;
export type Sense = typeof OUTWARD | typeof INWARD;

/** Steers a search. It may differ between the ends of an arc by no more than the arc costs. */
export interface Potential {
  at(junction: Junction): number;
}

/** Dijkstra's search, one junction at a time. It is reused, and starting anew costs nothing however large the graph. */
export class Frontier {
  /** Never cleared: an entry counts only if `junctions` points back at it (Briggs and Torczon's sparse set). */
  private readonly labels: Int32Array;
  private readonly queue = new FlatQueue<Label>();
  private count = 0;
  private junctions: Int32Array = new Int32Array(FIRST_CAPACITY);
  /** The arc that the search came along, or its complement (`~arc`) where that is the edge it started on. */
  private arrivals: Int32Array = new Int32Array(FIRST_CAPACITY);
  private costs: Float64Array = new Float64Array(FIRST_CAPACITY);
  /** NaN once settled. */
  private potentials: Float64Array = new Float64Array(FIRST_CAPACITY);
  private arcCosts!: Pick<ArcCosts, "of">;
  private potential: Potential | undefined;

  constructor(
    private readonly graph: Graph,
    private readonly sense: Sense,
  ) {
    this.labels = new Int32Array(graph.junctionCount);
  }

  clear(arcCosts: Pick<ArcCosts, "of">, potential?: Potential): void {
    this.arcCosts = arcCosts;
    this.potential = potential;
    this.count = 0;
    this.queue.clear();
    if (this.junctions.length > KEPT_CAPACITY) this.resize(KEPT_CAPACITY);
  }

  startAt(position: Position, arcCosts: ArcCosts, potential?: Potential): void {
    this.clear(arcCosts, potential);
    for (let arc = 2 * position.edge; arc <= 2 * position.edge + 1; arc++) {
      this.offer(this.graph.endOf(arc), arcCosts.ofPart(arc ^ this.sense, measureArc(this.graph, arc, position)), ~arc);
    }
  }

  offer(junction: Junction, cost: number, arrival: number): void {
    if (cost === Infinity) return;
    let label = this.labelOf(junction);
    if (label < 0) {
      if (this.count === this.junctions.length) this.resize(2 * this.count);
      label = this.labels[junction] = this.count++;
      this.junctions[label] = junction;
      const potential = this.potential ? this.potential.at(junction) : 0;
      this.potentials[label] = this.sense === OUTWARD ? potential : -potential;
    } else if (cost >= this.costs[label]! || this.isSettled(label)) return;
    this.costs[label] = cost;
    this.arrivals[label] = arrival;
    this.queue.push(label, cost + this.potentials[label]!);
  }

  /** Cost plus potential of the junction that is next, or Infinity when none is left. */
  get nextKey(): number {
    return this.queue.length > 0 ? this.queue.peekValue()! : Infinity;
  }

  /** Fixes the cost of the next junction, and offers its neighbours. */
  settleNext(): Label {
    const { queue, sense, arcCosts } = this;
    const { firstArcs, arcs, edges } = this.graph.data;
    const label = queue.pop()!;
    const junction = this.junctions[label]!;
    const cost = this.costs[label]!;
    this.potentials[label] = NaN;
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
    const label = this.labels[junction]!;
    return label < this.count && this.junctions[label] === junction ? label : -1;
  }

  isSettled(label: Label): boolean {
    return Number.isNaN(this.potentials[label]);
  }

  junctionOf(label: Label): Junction {
    return this.junctions[label]!;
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
    let arrival = this.arrivals[this.labels[junction]!]!;
    for (; arrival >= 0; arrival = this.arrivals[this.labels[this.graph.startOf(arrival)]!]!) {
      arcs.push(arrival ^ this.sense);
    }
    arcs.push(~arrival ^ this.sense);
    return this.sense === OUTWARD ? arcs.reverse() : arcs;
  }

  private resize(capacity: number): void {
    const moved = <Values extends Int32Array | Float64Array>(values: Values, resized: Values): Values => {
      resized.set(values.subarray(0, this.count));
      return resized;
    };
    this.junctions = moved(this.junctions, new Int32Array(capacity));
    this.arrivals = moved(this.arrivals, new Int32Array(capacity));
    this.costs = moved(this.costs, new Float64Array(capacity));
    this.potentials = moved(this.potentials, new Float64Array(capacity));
  }
}

/** By sense. Searches run to their end without waiting, so one pair serves a whole thread. */
export const frontiersOf = perGraph((graph) => [new Frontier(graph, OUTWARD), new Frontier(graph, INWARD)] as const);
