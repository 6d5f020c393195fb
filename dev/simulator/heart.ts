import { clamp, lerp } from "@gratweg/core/math/interpolate";
import { secondsInHour } from "date-fns/constants";
import { drifting, type Random } from "./random";

export interface Heart {
  restingBpm: number;
  highestBpm: number;
  /** The climb rate that takes this heart two thirds of the way from resting to its highest. */
  fitnessMh: number;
}

export const AVERAGE_HEART: Heart = { restingBpm: 72, highestBpm: 186, fitnessMh: 520 };

/** On foot, a level kilometre takes as much energy as climbing about this far. */
const CLIMB_PER_LEVEL_METRE = 0.055;
const DESCENT_SHARE_OF_CLIMB = 0.15;
const RESPONSE_S = 40;
const FLUTTER = { sigmaBpm: 2.5, memoryS: 60 };

export interface Step {
  seconds: number;
  distanceM: number;
  riseM: number;
}

/** The rate after each step: it follows the work with a lag. */
export function beating({ restingBpm, highestBpm, fitnessMh }: Heart, random: Random): (step: Step) => number {
  const flutter = drifting(random, FLUTTER.sigmaBpm, FLUTTER.memoryS);
  let bpm = restingBpm;
  return ({ seconds, distanceM, riseM }) => {
    const workM = distanceM * CLIMB_PER_LEVEL_METRE + Math.max(riseM, -riseM * DESCENT_SHARE_OF_CLIMB);
    const workMh = seconds > 0 ? (workM * secondsInHour) / seconds : 0;
    const targetBpm = lerp(highestBpm, restingBpm, Math.exp(-workMh / fitnessMh));
    bpm = lerp(targetBpm, bpm, Math.exp(-seconds / RESPONSE_S));
    return Math.round(clamp(bpm + flutter(seconds), restingBpm, highestBpm));
  };
}
