import { ascending, least, sum } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";
import type { Attempt, Standing } from "../contract/efforts";
import type { RankedAttempt, SplitAttempt } from "../contract/segments";

const QUARTER_MS = (365.25 / 4) * millisecondsInDay;

/** Quarter years since 1970. Efforts are filed by quarter, so that a page of them costs the same however many exist. */
export type Quarter = number;

/** All that lists and charts need of a user's efforts on one segment in one sport. */
export interface Digest {
  /** Those that have efforts, earliest first. */
  quarters: { quarter: Quarter; count: number; best: Attempt }[];
  /** Each effort that was faster than all before it, earliest first. The last is the best. */
  records: SplitAttempt[];
}

export const EMPTY_DIGEST: Digest = { quarters: [], records: [] };

export function quarterOf(time: string | Date): Quarter {
  return Math.floor(new Date(time).getTime() / QUARTER_MS);
}

export function earliestFirst(a: Pick<Attempt, "id" | "startedAt">, b: Pick<Attempt, "id" | "startedAt">): number {
  return ascending(a.startedAt, b.startedAt) || ascending(a.id, b.id);
}

function recordsAmong(attempts: readonly SplitAttempt[]): SplitAttempt[] {
  const records: SplitAttempt[] = [];
  for (const attempt of [...attempts].sort(earliestFirst)) {
    if (attempt.seconds < (records.at(-1)?.seconds ?? Infinity)) records.push(attempt);
  }
  return records;
}

/** `attempts` are all that the quarter now holds. Where a record has gone, build anew from the empty digest. */
export function withQuarter(digest: Digest, quarter: Quarter, attempts: readonly SplitAttempt[]): Digest {
  const quarters = digest.quarters.filter((other) => other.quarter !== quarter);
  const fastest = least(attempts, ({ seconds }) => seconds);
  if (fastest) quarters.push({ quarter, count: attempts.length, best: withoutSplits(fastest) });
  quarters.sort((a, b) => a.quarter - b.quarter);
  return { quarters, records: recordsAmong([...digest.records, ...attempts]) };
}

export function withoutSplits<Timed extends { splits: number[] }>({ splits, ...rest }: Timed): Omit<Timed, "splits"> {
  return rest;
}

export function standingOf({ quarters, records }: Digest, { id, seconds }: Attempt): Standing {
  const place = records.findIndex((record) => record.id === id);
  return {
    effortCount: sum(quarters, ({ count }) => count),
    bestSeconds: records.at(-1)?.seconds ?? seconds,
    recordBySeconds: place > 0 ? records[place - 1]!.seconds - seconds : null,
    isBest: place === records.length - 1,
  };
}

export function ranked(digest: Digest, attempt: Attempt): RankedAttempt {
  return { ...attempt, ...standingOf(digest, attempt) };
}

/** Earliest first, and each once. */
export function mergeAttempts<Item extends Attempt>(...lists: (readonly Item[])[]): Item[] {
  return [...new Map(lists.flat().map((attempt) => [attempt.id, attempt])).values()].sort(earliestFirst);
}
