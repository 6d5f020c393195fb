import FlatQueue from "flatqueue";
import type { Grid } from "./grid";

const MERGE_FROM_CELLS = 120;
const MERGE_WITHIN_M = 80;

export interface Flow {
  /** The cell that each cell drains into; itself where the water ends. */
  receivers: Int32Array;
  /** All cells, each after its receiver. */
  upwards: Int32Array;
}

/** How many cells drain through each cell, itself included. */
export function catchments({ receivers, upwards }: Flow): Float32Array {
  const counts = new Float32Array(receivers.length).fill(1);
  for (let index = upwards.length - 1; index >= 0; index--) {
    const cell = upwards[index]!;
    if (receivers[cell] !== cell) counts[receivers[cell]!]! += counts[cell]!;
  }
  return counts;
}

/** Fills each hollow until it spills, so that all water reaches the edge (Priority-Flood, Barnes et al. 2014). */
export function floodHollows(heights: Grid): Flow {
  const { values, around } = heights;
  const receivers = new Int32Array(values.length).fill(-1);
  const upwards = new Int32Array(values.length);
  const shore = new FlatQueue(values.length);
  for (let cell = 0; cell < values.length; cell++) {
    if (!heights.isAtEdge(cell)) continue;
    receivers[cell] = cell;
    shore.push(cell, values[cell]!);
  }
  for (let index = 0; index < values.length; index++) {
    const cell = (upwards[index] = shore.pop()!);
    for (let side = 0; side < 8; side++) {
      const next = cell + around[side]!;
      if (next < 0 || next >= values.length || receivers[next] !== -1) continue;
      receivers[next] = cell;
      // Queued by its height before filling, so that water crosses a hollow along its deepest line.
      shore.push(next, values[next]!);
      values[next] = Math.max(values[next]!, values[cell]!);
    }
  }
  return { receivers, upwards };
}

/** On a smooth floor, streams would run side by side for miles. This leads each into a larger one that it comes near. */
export function mergeNearStreams(heights: Grid, flow: Flow): void {
  const sizes = catchments(flow);
  const { values } = heights;
  for (const cell of flow.upwards.filter((candidate) => sizes[candidate]! >= MERGE_FROM_CELLS)) {
    let nearestM = Infinity;
    heights.forEachNear(heights.spotOf(cell), MERGE_WITHIN_M, (other, distanceM) => {
      if (sizes[other]! < 1.5 * sizes[cell]! || values[other]! >= values[cell]! || distanceM >= nearestM) return;
      nearestM = distanceM;
      flow.receivers[cell] = other;
    });
  }
}
