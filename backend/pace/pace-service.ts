import type { FeedEntry } from "@gratweg/core/activities/feed";
import type { PastPrediction } from "@gratweg/core/contract/learned-pace";
import { LEARNED_FROM, MIN_GAIN_M } from "@gratweg/core/pace/learning/learned-pace";
import { hasClimb, isOutingAs, lessonsFrom } from "@gratweg/core/pace/learning/lessons";
import { footProfileOf, type PaceSample } from "@gratweg/core/pace/learning/pace-sample";
import { pastPredictions, type DatedSample } from "@gratweg/core/pace/learning/past-predictions";
import { descending } from "d3-array";
import { storeSettings, toAccount, withAccountLock, type Account } from "../account/user-repository";
import { readEntries } from "../activities/feed-index";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { selectSamples } from "./sample-repository";

const BATCH = 100;

/** What is learned from: whether the Feed's entry may be one, and whether its sample is. */
const KINDS: { mayBe: (entry: FeedEntry) => boolean; is: (sample: PaceSample) => boolean }[] = [
  { mayBe: ({ ascentM }) => ascentM >= MIN_GAIN_M, is: hasClimb },
  { mayBe: ({ sport }) => footProfileOf(sport) === "hike", is: (sample) => isOutingAs("hike", sample) },
  { mayBe: ({ sport }) => footProfileOf(sport) === "run", is: (sample) => isOutingAs("run", sample) },
];

export function learnPace({ db, keys }: ServerContext, ownerId: string): Promise<unknown> {
  return withAccountLock(db, ownerId, async (transaction, row) => {
    const owner = toAccount(keys, row);
    const lessons = lessonsFrom(await latestSamples(transaction, owner, LEARNED_FROM.max));
    return storeSettings(transaction, owner, { lessons });
  });
}

export async function checkPredictions(db: Db, owner: Account): Promise<PastPrediction[]> {
  return pastPredictions(await latestSamples(db, owner, 2 * LEARNED_FROM.max), owner.settings);
}

/** Latest first, reading only as far back as it takes to have `count` of each kind. */
async function latestSamples(db: Db, owner: Account, count: number): Promise<DatedSample[]> {
  const samples: DatedSample[] = [];
  const ids: string[] = [];
  let wanted = KINDS;
  for await (const entry of readEntries(db, owner)) {
    if (footProfileOf(entry.sport) && wanted.some(({ mayBe }) => mayBe(entry))) ids.push(entry.id);
    if (ids.length < BATCH) continue;
    samples.push(...(await selectSamples(db, owner, ids.splice(0))));
    wanted = wanted.filter(({ is }) => samples.filter(is).length < count);
    if (wanted.length === 0) break;
  }
  samples.push(...(await selectSamples(db, owner, ids)));
  return samples.sort((a, b) => descending(a.startedAt, b.startedAt));
}
