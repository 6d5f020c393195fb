import type { Coverage, TimetableKind } from "@gratweg/core/contract/transit";
import { coverageOn } from "@gratweg/core/transit/coverage";
import { noteOf } from "@gratweg/core/transit/timetable";
import type { FeedData } from "@gratweg/core/transit/timetable-data";
import { secondsOf, travelDayOf, type Day } from "@gratweg/core/transit/transit-day";
import { OperatorError } from "../../command";
import { terrainPack } from "../../map/terrain-pack";
import { timetablePack } from "../../transit/timetable-pack";
import { counted } from "../counted";
import type { ImportRun } from "../importer";
import { joinFeeds } from "./join/join-feeds";

const WARNINGS: Partial<Record<Coverage | TimetableKind, string>> = {
  expired: "EXPIRED",
  notYetValid: "not yet valid",
  rebuilt: "repeats one day on every date, so it is labelled as not for real travel",
  sample: "sample data",
};

export function storedFeeds({ packs }: ImportRun): FeedData[] {
  return packs.find(timetablePack)?.data.feeds ?? [];
}

export function storeFeeds(run: ImportRun, feeds: FeedData[]): Promise<void> {
  run.progress("Joining timetables");
  return run.writePack(timetablePack, () => joinFeeds(feeds, run.packs.find(terrainPack)));
}

export function describeFeed(feed: FeedData, today: Day): string {
  const note = noteOf(feed);
  const facts = [
    counted(feed.stops.lats.length, "stop"),
    counted(feed.trips.starts.length, "trip"),
    `valid from ${note.validFrom} to ${note.validUntil}`,
    WARNINGS[coverageOn([note], today)],
    WARNINGS[note.kind],
  ];
  return `Timetable ${note.id} (${feed.facts.fileName}, ${note.name}): ${facts.filter(Boolean).join(", ")}`;
}

export function listFeeds(run: ImportRun): string[] {
  const lines = storedFeeds(run).map((feed) => describeFeed(feed, travelDayOf(secondsOf(run.now))));
  return lines.length > 0 ? lines : ["No timetable has been imported."];
}

/** An id stands for every edition of a feed, and a file name for one. */
export async function removeFeeds(run: ImportRun, names: string[]): Promise<string[]> {
  const feeds = storedFeeds(run);
  const removed = names.flatMap((name) => {
    const named = feeds.filter(({ facts }) => facts.id === name || facts.fileName === name);
    const ids = new Set(named.map(({ facts }) => facts.id));
    if (ids.size === 1) return named;
    const cause = ids.size === 0 ? `There is no timetable ${name}.` : `Several came as ${name}: give the id.`;
    throw new OperatorError([cause, ...listFeeds(run)].join("\n"));
  });
  await storeFeeds(
    run,
    feeds.filter((feed) => !removed.includes(feed)),
  );
  return [...new Set(removed)].map(({ facts }) => `Removed ${facts.id} (${facts.fileName}).`);
}
