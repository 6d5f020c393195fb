import { randomFor } from "../chance";
import { catchments, type Flow } from "./drainage";
import type { Grid } from "./grid";

/** In cells. Larger streams cut no faster, so the valley floors keep their heights. */
const LARGEST_CUTTING_CATCHMENT = 250;
/** Water cuts only where it falls more steeply than this. */
const RESTING_SLOPE = 0.16;
/** The share of a hollow's depth that debris fills in each round. */
const INFILL = 0.3;

/** Cuts gullies by the stream power law, solved implicitly (Braun and Willett 2013, Geomorphology 180). */
export function erode(heights: Grid, { rounds, strength }: { rounds: number; strength: number }): void {
  const { values, cellM } = heights;
  const random = randomFor("erosion");
  // Water that always took the steepest of eight ways would draw the grid on the slopes.
  const whims = Float32Array.from({ length: 65_521 }, () => random(0.45, 1));
  for (let round = 0; round < rounds; round++) {
    const flow = flowDownhill(heights, whims);
    const catchment = catchments(flow);
    for (let index = 0; index < values.length; index++) {
      const cell = flow.upwards[index]!;
      const restingM = values[flow.receivers[cell]!]! + RESTING_SLOPE * cellM;
      if (values[cell]! <= restingM) continue;
      const power = strength * Math.sqrt(Math.min(catchment[cell]! - 1, LARGEST_CUTTING_CATCHMENT));
      values[cell] = (values[cell]! + power * restingM) / (1 + power);
    }
    const smooth = heights.blurred().values;
    for (let cell = 0; cell < values.length; cell++)
      values[cell]! += INFILL * Math.max(0, smooth[cell]! - values[cell]!);
  }
}

function flowDownhill(heights: Grid, whims: Float32Array): Flow {
  const { values, around } = heights;
  const receivers = new Int32Array(values.length);
  const donorCounts = new Uint8Array(values.length);
  for (let cell = 0; cell < values.length; cell++) {
    receivers[cell] = cell;
    if (heights.isAtEdge(cell)) continue;
    for (let side = 0, steepest = 0; side < 8; side++) {
      const drop = values[cell]! - values[cell + around[side]!]!;
      if (drop <= steepest) continue;
      const pull = drop * (side < 4 ? 1 : Math.SQRT1_2) * whims[(cell * 8 + side) % whims.length]!;
      if (pull <= steepest) continue;
      steepest = pull;
      receivers[cell] = cell + around[side]!;
    }
    if (receivers[cell] !== cell) donorCounts[receivers[cell]!]!++;
  }
  return { receivers, upwards: orderUpwards(receivers, donorCounts) };
}

function orderUpwards(receivers: Int32Array, donorCounts: Uint8Array): Int32Array {
  const upwards = new Int32Array(receivers.length);
  const waiting = donorCounts.slice();
  for (let source = 0, free = upwards.length; source < upwards.length; source++) {
    if (donorCounts[source]! > 0) continue;
    for (let cell = source; ; cell = receivers[cell]!) {
      upwards[--free] = cell;
      if (receivers[cell] === cell || --waiting[receivers[cell]!]! > 0) break;
    }
  }
  return upwards;
}
