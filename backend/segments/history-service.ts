import type { Sport } from "@gratweg/core/contract/activities";
import type { List } from "@gratweg/core/contract/common";
import { readCursor, toPage, type PageRequest } from "@gratweg/core/contract/paging";
import { notFound } from "@gratweg/core/contract/refusal";
import type { RankedAttempt, RouteSegment, SegmentDetail } from "@gratweg/core/contract/segments";
import {
  earliestFirst,
  mergeAttempts,
  quarterOf,
  ranked,
  withoutSplits,
  type Digest,
} from "@gratweg/core/segments/history";
import { findSegmentLine } from "@gratweg/core/segments/junctions";
import type { SegmentOnRoute } from "@gratweg/core/segments/route-segments";
import type { Packs } from "../packs/packs";
import { graphPack } from "../routing/graph-pack";
import { historyFile, quarterFile, type SegmentFiles, type SegmentHistory } from "./segment-files";

interface SegmentInSport {
  id: string;
  sport: Sport;
}

export async function describeHistory(
  files: SegmentFiles,
  packs: Packs,
  asked: SegmentInSport,
): Promise<SegmentDetail> {
  const { segment, sports, digest } = await requireHistory(files, asked);
  const graph = packs.find(graphPack);
  const records = digest.records.map(withoutSplits);
  const bests = digest.quarters.map(({ best }) => best);
  return {
    ...segment,
    geometry: graph ? findSegmentLine(graph, segment) : [],
    sports: Object.keys(sports) as Sport[],
    best: ranked(digest, records.at(-1)!),
    highlights: mergeAttempts(records, bests).map((attempt) => ranked(digest, attempt)),
  };
}

export async function pageOfEfforts(
  files: SegmentFiles,
  asked: SegmentInSport & PageRequest,
): Promise<List<RankedAttempt>> {
  const { id, sport, limit } = asked;
  const { digest } = await requireHistory(files, asked);
  const cursor = asked.cursor ? readCursor(asked.cursor) : undefined;
  const last = cursor && { id: cursor.id, startedAt: cursor.time.toISOString() };
  const begun = cursor ? quarterOf(cursor.time) : Infinity;

  const names = [];
  let wanted = limit + 1;
  for (const { quarter, count } of digest.quarters.toReversed()) {
    if (quarter > begun || wanted <= 0) continue;
    names.push(quarterFile(id, sport, quarter));
    if (quarter < begun) wanted -= count;
  }
  await files.load(names);
  const attempts = names
    .flatMap((name) => files.get(name) ?? [])
    .filter((attempt) => !last || earliestFirst(attempt, last) < 0)
    .sort((a, b) => earliestFirst(b, a));
  const page = toPage(attempts, limit, ({ startedAt }) => new Date(startedAt));
  return { ...page, items: page.items.map((attempt) => ranked(digest, withoutSplits(attempt))) };
}

export async function withBests(files: SegmentFiles, along: SegmentOnRoute[], sport: Sport): Promise<RouteSegment[]> {
  await files.load(along.map(({ segment }) => historyFile(segment.id)));
  return along.map((each) => ({
    ...each,
    best: files.get(historyFile(each.segment.id))?.sports[sport]?.records.at(-1) ?? null,
  }));
}

async function requireHistory(
  files: SegmentFiles,
  { id, sport }: SegmentInSport,
): Promise<SegmentHistory & { digest: Digest }> {
  const history = (await files.load([historyFile(id)])).get(historyFile(id));
  const digest = history?.sports[sport];
  if (!digest) throw notFound("segment");
  return { ...history, digest };
}
