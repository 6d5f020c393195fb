import type { ActivityRecord } from "@gratweg/core/activities/activity-record";
import { nameOf } from "@gratweg/core/activities/names";
import type { ParsedInputOf } from "@gratweg/core/contract/endpoint";
import { MAX_RIVALS, type getReplay, type Racer, type Replay, type Rival } from "@gratweg/core/contract/segments";
import { isListed } from "@gratweg/core/segments/listing";
import { descending, rollups, sum } from "d3-array";
import type { Account } from "../account/user-repository";
import { loadPackedTrack, loadRecords, requireRecord } from "../activities/activity-repository";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";
import { selectEfforts } from "./effort-repository";
import { historyFile, quarterFile, SegmentFiles } from "./segment-files";
import { lineUpTask, type Entrant } from "./segment-tasks";

/** The longest segments stand for the whole way. */
const COMPARED_SEGMENTS = 24;
const MIN_SHARE = 0.1;

type Outing = Omit<Racer, "points">;

export async function findRivals(db: Db, owner: Account, id: string): Promise<Rival[]> {
  const { sport } = await requireRecord(db, owner, id);
  const listed = (await selectEfforts(db, owner, id)).filter(isListed);
  const segments = [...new Map(listed.map(({ segment }) => [segment.id, segment])).values()]
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, COMPARED_SEGMENTS);

  const files = await new SegmentFiles(db, owner).load(segments.map((segment) => historyFile(segment.id)));
  const quarters = segments.flatMap((segment) => {
    const digest = files.get(historyFile(segment.id))?.sports[sport];
    return digest?.quarters.map(({ quarter }) => ({ segment, name: quarterFile(segment.id, sport, quarter) })) ?? [];
  });
  await files.load(quarters.map(({ name }) => name));

  const wholeM = sum(segments, ({ lengthM }) => lengthM);
  const others = rollups(
    quarters.flatMap(({ segment, name }) => (files.get(name) ?? []).map((attempt) => ({ segment, attempt }))),
    (passes) => ({
      share: sum(new Set(passes.map(({ segment }) => segment)), ({ lengthM }) => lengthM) / wholeM,
      at: passes[0]!.attempt.startedAt,
    }),
    ({ attempt }) => attempt.activityId,
  ).filter(([activityId, { share }]) => activityId !== id && share >= MIN_SHARE);

  const closest = new Map(
    others.sort(([, a], [, b]) => b.share - a.share || descending(a.at, b.at)).slice(0, MAX_RIVALS),
  );
  return (await loadRecords(db, owner, [...closest.keys()]))
    .map((record) => ({
      ...outingOf(record),
      elapsedSeconds: record.elapsedSeconds,
      distanceM: record.distanceM,
      share: closest.get(record.id)!.share,
    }))
    .sort((a, b) => descending(a.startedAt, b.startedAt));
}

export async function prepareReplay(
  { db, workers }: ServerContext,
  owner: Account,
  { id, effortId, rivalId, rivalEffortId }: ParsedInputOf<typeof getReplay>,
): Promise<Replay> {
  const [own, rival] = await Promise.all([enter(db, owner, id, effortId), enter(db, owner, rivalId, rivalEffortId)]);
  const points = await workers.run(lineUpTask, { own, rival });
  return { own: { ...own.outing, points: points.own }, rival: { ...rival.outing, points: points.rival } };
}

async function enter(db: Db, owner: Account, id: string, effortId?: string): Promise<Entrant & { outing: Outing }> {
  return {
    outing: outingOf(await requireRecord(db, owner, id)),
    packedTrack: await loadPackedTrack(db, owner, id),
    efforts: (await selectEfforts(db, owner, id)).filter((effort) => !effortId || effort.id === effortId),
  };
}

function outingOf(record: ActivityRecord): Outing {
  return { activityId: record.id, name: nameOf(record).name, startedAt: record.startedAt };
}
