import type { Opening, OpeningInterval, OpeningStatus } from "../contract/places";

export interface CurrentStatus extends OpeningStatus {
  /** The first later interval with another state, where the intervals reach that far. */
  next?: OpeningInterval;
}

export function statusAt({ intervals }: Opening, at: Date): CurrentStatus {
  const time = at.getTime();
  const index = intervals.findIndex(({ from, to }) => Date.parse(from) <= time && time < Date.parse(to));
  if (index < 0) return { state: "unknown", reason: "outdated" };
  const { from, to, ...status } = intervals[index]!;
  return { ...status, next: intervals.slice(index + 1).find(({ state }) => state !== status.state) };
}
