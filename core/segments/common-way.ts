import type { PublicEffort } from "../contract/efforts";

/** Bounds the table below for a day of laps on a short loop. */
const MAX_EFFORTS = 2000;

export type Passage = Pick<PublicEffort, "segment" | "startedAt" | "seconds">;

/** The times, in epoch milliseconds, at which each of two activities passed one junction. */
export interface Checkpoint {
  own: number;
  rival: number;
}

/** The junctions of the longest series of segments that both took in the same order. */
export function checkpointsOf(ownEfforts: readonly Passage[], rivalEfforts: readonly Passage[]): Checkpoint[] {
  const checkpoints: Checkpoint[] = [];
  for (const [own, rival] of longestCommonSeries(
    ownEfforts.slice(0, MAX_EFFORTS),
    rivalEfforts.slice(0, MAX_EFFORTS),
  )) {
    const start = { own: Date.parse(own.startedAt), rival: Date.parse(rival.startedAt) };
    const end = { own: start.own + own.seconds * 1000, rival: start.rival + rival.seconds * 1000 };
    for (const checkpoint of [start, end]) {
      const last = checkpoints.at(-1);
      if (!last || (checkpoint.own > last.own && checkpoint.rival > last.rival)) checkpoints.push(checkpoint);
    }
  }
  return checkpoints;
}

/** The longest common subsequence, by metres. */
function longestCommonSeries(a: readonly Passage[], b: readonly Passage[]): [Passage, Passage][] {
  const sharedM = Array.from({ length: a.length + 1 }, () => new Uint32Array(b.length + 1));
  const withPair = (i: number, j: number): number =>
    a[i]!.segment.id === b[j]!.segment.id ? sharedM[i + 1]![j + 1]! + Math.ceil(a[i]!.segment.lengthM) : -1;
  for (let i = a.length - 1; i >= 0; i--) {
    for (let j = b.length - 1; j >= 0; j--) {
      sharedM[i]![j] = Math.max(withPair(i, j), sharedM[i + 1]![j]!, sharedM[i]![j + 1]!);
    }
  }

  const pairs: [Passage, Passage][] = [];
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    if (sharedM[i]![j] === withPair(i, j)) pairs.push([a[i++]!, b[j++]!]);
    else if (sharedM[i]![j] === sharedM[i + 1]![j]) i++;
    else j++;
  }
  return pairs;
}
