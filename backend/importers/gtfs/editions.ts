import { foldName } from "@gratweg/core/places/search/fold";
import { textAt } from "@gratweg/core/places/text-column";
import { lastDayOf } from "@gratweg/core/transit/timetable";
import type { FeedData } from "@gratweg/core/transit/timetable-data";
import { dateOf, type Day } from "@gratweg/core/transit/transit-day";
import { intersection } from "d3-array";

const MIN_SHARED = 0.5;

export interface Succession {
  feeds: FeedData[];
  added: FeedData;
  remarks: string[];
}

/**
 * Adds a feed in place of its other editions. Next year's timetable comes out weeks ahead, so an edition stays for the
 * coming days before the new one begins, and so does one that only begins after its end.
 */
export function addEdition(feeds: FeedData[], edition: FeedData, today: Day): Succession {
  const others = feeds.filter((feed) => isSameFeed(feed, edition));
  const id = others[0]?.facts.id ?? freeId(edition.facts.id, feeds);
  const added = { ...edition, facts: { ...edition.facts, id } };
  const { firstDay } = edition.calendar;
  const remarks: string[] = [];
  const kept = feeds.flatMap((feed) => {
    const isOther = others.includes(feed);
    const endsSample = feed.facts.kind === "sample" && edition.facts.kind !== "sample";
    if (isOther ? feed.calendar.firstDay > lastDayOf(edition) : !endsSample) return feed;
    const until = Math.min(firstDay - 1, lastDayOf(feed));
    const stays = isOther && Math.max(today, feed.calendar.firstDay) <= until;
    remarks.push(stays ? `${feed.facts.fileName} stays until ${dateOf(until)}` : `replaces ${feed.facts.fileName}`);
    return stays ? endingOn(feed, until) : [];
  });
  return { feeds: [...kept, added], added, remarks };
}

/** By content, since file names change with each edition, and many publishers call theirs google_transit.zip. */
function isSameFeed(a: FeedData, b: FeedData): boolean {
  const lineNames = ({ lines, texts }: FeedData): string[] => Array.from(lines.names, (name) => textAt(texts, name));
  const stopNames = ({ sites }: FeedData): string[] => Array.from(sites.lats, (_, site) => textAt(sites.names, site));
  const signs = [
    a.facts.fileName === b.facts.fileName,
    a.facts.name === b.facts.name || shareMost(a.facts.agencies, b.facts.agencies),
    shareMost(lineNames(a), lineNames(b)),
  ];
  return signs.filter(Boolean).length >= 2 && shareMost(stopNames(a), stopNames(b));
}

function shareMost(a: string[], b: string[]): boolean {
  const [ofA, ofB] = [new Set(a.map(foldName)), new Set(b.map(foldName))];
  return intersection(ofA, ofB).size > MIN_SHARED * Math.max(ofA.size, ofB.size);
}

function freeId(wanted: string, feeds: FeedData[]): string {
  let id = wanted;
  for (let count = 2; feeds.some(({ facts }) => facts.id === id); count++) id = `${wanted}-${count}`;
  return id;
}

function endingOn(feed: FeedData, lastDay: Day): FeedData {
  const { firstDay, bytesPerDay, dayStarts, running } = feed.calendar;
  const days = lastDay - firstDay + 1;
  const cut = { dayStarts: dayStarts.slice(0, days), running: running.slice(0, days * bytesPerDay) };
  return { ...feed, calendar: { firstDay, bytesPerDay, ...cut } };
}
