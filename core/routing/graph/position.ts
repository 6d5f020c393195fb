import type { Point3 } from "../../geo/point";
import type { Extent } from "../../pace/climb";
import type { Graph } from "./graph";
import type { Arc, Edge } from "./graph-data";

/** Whole numbers, so that parts add up exactly. */
export interface Measure {
  lengthCm: number;
  ascentDm: number;
  descentDm: number;
}

/** A place on an edge, measured from the edge's start. */
export interface Position extends Measure {
  edge: Edge;
  /** The index of the graph's point that it lies on, or half way between two indexes. */
  order: number;
  point: Point3;
}

/** Its first arc is entered at `from`, and its last is left at `to`. */
export interface Path {
  from: Position;
  to: Position;
  arcs: Arc[];
  cost: number;
}

/** An arc, or the part of it after `from` and before `to`. */
export function measureArc(graph: Graph, arc: Arc, from?: Position, to?: Position): Measure {
  const { lengthsCm, ascentsDm } = graph.data.edges;
  const isBackward = (arc & 1) === 1;
  const first = isBackward ? to : from;
  const last = isBackward ? from : to;
  const up = (last?.ascentDm ?? ascentsDm[arc & ~1]!) - (first?.ascentDm ?? 0);
  const down = (last?.descentDm ?? ascentsDm[arc | 1]!) - (first?.descentDm ?? 0);
  return {
    lengthCm: (last?.lengthCm ?? lengthsCm[arc >> 1]!) - (first?.lengthCm ?? 0),
    ascentDm: isBackward ? down : up,
    descentDm: isBackward ? up : down,
  };
}

/** The part of a path's arc that is travelled. */
export function measureStep(graph: Graph, { arcs, from, to }: Path, step: number): Measure {
  return measureArc(graph, arcs[step]!, step === 0 ? from : undefined, step === arcs.length - 1 ? to : undefined);
}

export function pathLengthCm(graph: Graph, path: Path): number {
  return path.arcs.reduce((lengthCm, _, step) => lengthCm + measureStep(graph, path, step).lengthCm, 0);
}

/** Leaves out a first or last arc that is only touched, where a path starts or ends on a junction. */
export function travelledArcs(graph: Graph, path: Path): Arc[] {
  const last = path.arcs.length - 1;
  return path.arcs.filter((_, step) => (step > 0 && step < last) || measureStep(graph, path, step).lengthCm > 0);
}

export function extentOf({ lengthCm, ascentDm, descentDm }: Measure): Extent {
  return { distanceM: lengthCm / 100, ascentM: ascentDm / 10, descentM: descentDm / 10 };
}
