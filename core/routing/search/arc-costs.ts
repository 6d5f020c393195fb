import type { Direction } from "../edge-facts";
import { directionOf, type Graph } from "../graph/graph";
import type { Arc, LinkCosts, WholeNumbers } from "../graph/graph-data";
import type { Measure } from "../graph/position";

/** On an ideal way. */
export const COST_PER_M = 10;

export interface CostRules {
  /** The cost of a length, at least 1, or Infinity where there is no passing. */
  factorOf(kind: number, direction: Direction): number;
  /** The cost of a height, up or down. */
  climb: number;
  /** Lower bounds for these costs. Without them the search is as right, but slower. */
  bounds?: LinkCosts;
}

/** All that the search knows of a traveller. Costs are in decimetres of ideal way. */
export class ArcCosts {
  readonly bounds: LinkCosts | undefined;
  /** By kind and direction. 0 until first needed. */
  private readonly factors: Float32Array;
  private readonly kinds: WholeNumbers;
  private readonly lengthsCm: Uint32Array;
  private readonly ascentsDm: WholeNumbers;
  private readonly climb: number;

  constructor(
    graph: Graph,
    private readonly rules: CostRules,
  ) {
    const { edges, kinds } = graph.data;
    this.bounds = rules.bounds;
    this.factors = new Float32Array(2 * kinds.starts.length);
    this.kinds = edges.kinds;
    this.lengthsCm = edges.lengthsCm;
    this.ascentsDm = edges.ascentsDm;
    this.climb = rules.climb;
  }

  allows(arc: Arc): boolean {
    return this.factor(arc) !== Infinity;
  }

  of(arc: Arc): number {
    return this.cost(arc, this.lengthsCm[arc >> 1]!, this.ascentsDm[arc]! + this.ascentsDm[arc ^ 1]!);
  }

  /** Nothing for no length, so that a position on a junction is not bound to its own edge's one-way. */
  ofPart(arc: Arc, { lengthCm, ascentDm, descentDm }: Measure): number {
    return lengthCm === 0 ? 0 : this.cost(arc, lengthCm, ascentDm + descentDm);
  }

  private cost(arc: Arc, lengthCm: number, heightDm: number): number {
    const factor = this.factor(arc);
    return factor === Infinity ? Infinity : lengthCm * 0.1 * factor + heightDm * this.climb;
  }

  private factor(arc: Arc): number {
    const kind = this.kinds[arc >> 1]!;
    const index = 2 * kind + (arc & 1);
    if (this.factors[index] === 0) this.factors[index] = this.rules.factorOf(kind, directionOf(arc));
    return this.factors[index]!;
  }
}
