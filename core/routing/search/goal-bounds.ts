// Strasser and Zeitz, "A Fast and Tight Heuristic for A* in Road Networks" (2021).
import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { perGraph, type Graph } from "../graph/graph";
import { ON_DEAD_END, UNITS_PER_DEGREE, type Hierarchy, type Hub, type Junction } from "../graph/graph-data";
import type { Position } from "../graph/position";
import { fromShortCost } from "../graph/short-cost";
import { COST_PER_M, type ArcCosts } from "./arc-costs";
import { Frontier, INWARD, OUTWARD, type Potential, type Sense } from "./frontier";
import { Numbering, resized, type Label } from "./numbering";

/** Makes bounds that hold only for paths from the start that cost under the ceiling, which are less work. */
export interface Reach {
  start: Point;
  ceiling: number;
}

/** A search leaves the dead end that it starts on, and enters no other. */
class DeadEnds {
  areBehind = false;

  blocks(hub: Hub): boolean {
    if (hub === ON_DEAD_END) return this.areBehind;
    this.areBehind = true;
    return false;
  }
}

/** The least cost from each hub to one goal, worked out from the hierarchy for just the hubs that a search meets. */
export class GoalBounds implements Potential {
  private readonly hierarchy: Hierarchy;
  private readonly lastCell: Frontier;
  private readonly withinCell: Potential;
  private readonly deadEnds = new DeadEnds();
  private readonly hubs = new Numbering((capacity) => this.resize(capacity));
  /** At first by links that only lead down, and once final by any. */
  private costs = new Float64Array(this.hubs.capacity);
  private isFinal = new Uint8Array(this.hubs.capacity);
  private upCosts!: Uint16Array;
  private isInReach?: (lat: number, lon: number) => boolean;

  constructor(
    graph: Graph,
    private readonly sense: Sense,
  ) {
    const { hubs } = (this.hierarchy = graph.data.hierarchy!);
    this.lastCell = new Frontier(graph, sense);
    this.withinCell = {
      at: (junction) => (this.deadEnds.blocks(hubs[junction]!) || hubs[junction]! >= 0 ? Infinity : 0),
    };
  }

  aimAt(goal: Position, arcCosts: ArcCosts, reach?: Reach): this {
    const { lastCell } = this;
    const { hubs, firstLinks, links } = this.hierarchy;
    const { up, down = up } = arcCosts.bounds!;
    const downCosts = this.sense === INWARD ? down : up;
    const ceiling = reach?.ceiling ?? Infinity;
    this.upCosts = this.sense === INWARD ? up : down;
    this.isInReach = reach && ellipseAround(reach.start, goal.point, ceiling / COST_PER_M);
    this.hubs.clear();
    this.deadEnds.areBehind = false;
    lastCell.startAt(goal, arcCosts, this.withinCell);
    while (lastCell.nextKey !== Infinity) lastCell.settleNext();

    let hub = -1;
    for (let label = 0; label < lastCell.labelCount; label++) {
      const entrance = hubs[lastCell.junctionOf(label)]!;
      if (entrance < 0) continue;
      this.lower(entrance, lastCell.costOf(label));
      if (hub < 0 || entrance < hub) hub = entrance;
    }
    // Each hub's lowest link leads on to all of its others, and the hubs around one cell are all linked.
    for (; hub >= 0 && firstLinks[hub]! < firstLinks[hub + 1]!; hub = links[firstLinks[hub]!]!) {
      const label = this.labelFor(hub);
      const cost = this.costs[label]!;
      if (cost >= ceiling) continue;
      for (let link = firstLinks[hub]!; link < firstLinks[hub + 1]!; link++)
        this.lower(links[link]!, cost + fromShortCost(downCosts[link]!));
    }
    return this;
  }

  forNewStart(): this {
    this.deadEnds.areBehind = false;
    return this;
  }

  raise(junction: Junction, cost: number): void {
    const hub = this.hierarchy.hubs[junction]!;
    if (hub >= 0 && cost > this.from(hub)) this.costs[this.hubs.labelOf(hub)] = cost;
  }

  /** Nothing is known inside a cell, so a search goes through each cell that it enters. */
  at(junction: Junction): number {
    const hub = this.hierarchy.hubs[junction]!;
    if (this.deadEnds.blocks(hub)) return this.lastCell.isSettled(this.lastCell.labelOf(junction)) ? 0 : Infinity;
    return hub < 0 ? 0 : this.from(hub);
  }

  private from(hub: Hub): number {
    const label = this.labelFor(hub);
    return this.isFinal[label] ? this.costs[label]! : this.finish(hub, label);
  }

  private finish(hub: Hub, label: Label): number {
    let least = this.costs[label]!;
    this.isFinal[label] = 1;
    const { firstLinks, links, lats, lons } = this.hierarchy;
    if (this.isInReach?.(lats[hub]! / UNITS_PER_DEGREE, lons[hub]! / UNITS_PER_DEGREE) === false) return least;
    for (let link = firstLinks[hub]!, end = firstLinks[hub + 1]!; link < end; link++) {
      const cost = fromShortCost(this.upCosts[link]!);
      if (cost >= least) continue;
      const through = cost + this.from(links[link]!);
      if (through < least) least = through;
    }
    return (this.costs[label] = least);
  }

  private lower(hub: Hub, cost: number): void {
    const label = this.labelFor(hub);
    if (cost < this.costs[label]!) this.costs[label] = cost;
  }

  private labelFor(hub: Hub): Label {
    let label = this.hubs.labelOf(hub);
    if (label < 0) {
      label = this.hubs.add(hub);
      this.costs[label] = Infinity;
      this.isFinal[label] = 0;
    }
    return label;
  }

  private resize(capacity: number): void {
    this.costs = resized(this.costs, capacity);
    this.isFinal = resized(this.isFinal, capacity);
  }
}

/** Holds every point that a way of this length between the two may pass. */
function ellipseAround(a: Point, b: Point, lengthM: number): (lat: number, lon: number) => boolean {
  const northM = metresPerDegree(0).lat;
  const eastM = metresPerDegree(Math.min(90, Math.abs(a.lat) + lengthM / northM)).lon;
  const metresTo = (end: Point, lat: number, lon: number): number =>
    Math.sqrt(((lat - end.lat) * northM) ** 2 + ((lon - end.lon) * eastM) ** 2);
  return (lat, lon) => metresTo(a, lat, lon) + metresTo(b, lat, lon) <= lengthM;
}

/** By the sense of the search from the goal. */
export const goalBoundsOf = perGraph(
  (graph) => [new GoalBounds(graph, OUTWARD), new GoalBounds(graph, INWARD)] as const,
);
