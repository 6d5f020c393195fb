import type { UsableReading } from "../reading";

/** Each distance is so many metres, plus a multiple of the fix's accuracy. */
const TOLERANCES = {
  offRoute: [25, 2],
  onRoute: [15, 0.8],
  /** Movement over less than this may be drift. */
  moved: [20, 2],
  wrongWay: [35, 3],
  arrival: [10, 1],
  /** How far before a turn it is announced, at a standstill. */
  lead: [25, 2.5],
} as const;

export function toleranceM(kind: keyof typeof TOLERANCES, { accuracyM }: UsableReading): number {
  const [metres, accuracies] = TOLERANCES[kind];
  return metres + accuracies * accuracyM;
}
