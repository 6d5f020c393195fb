import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { lastIndexAtMost } from "@gratweg/core/math/interpolate";
import { Column } from "@gratweg/core/routing/build/column";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import { estimateChangeSeconds, isForAllTrips } from "@gratweg/core/transit/change-rules";
import { MAX_WAIT_SECONDS } from "@gratweg/core/transit/search/sweep";
import type { Changes, FeedData, Station, Stop, TimetableData } from "@gratweg/core/transit/timetable-data";
import { group } from "d3-array";
import { groupIndexes } from "../group-indexes";
import { neighboursAmong } from "./neighbours";

const WALK_WITHIN_M = 400;
/** A smaller difference in height is as likely the terrain model's error. */
const MIN_RISE_M = 30;
/** Neither feed's times for the station apply, and one operator does not wait for another. */
const BETWEEN_FEEDS_SECONDS = 4 * 60;

/** A stop at which something calls. */
export interface ServedStop extends Point {
  stop: Stop;
  station: Station;
  feed: number;
}

interface Change {
  seconds: number;
  isRuled: boolean;
}

/** Within each station, to the stops a short walk away, and wherever a feed's transfers lead. */
export function buildChanges(
  { feeds, firstStops }: Pick<TimetableData, "feeds" | "firstStops">,
  served: ServedStop[],
  terrain: Terrain | undefined,
): Pick<TimetableData, "changesFrom" | "changesTo"> {
  const stopCount = firstStops.at(-1)!;
  const near = neighboursAmong(served);
  const byStation = group(served, ({ station }) => station);
  const heights = new Float32Array(stopCount);
  for (const { stop, lat, lon } of served) heights[stop] = terrain?.heightAt(lat, lon) ?? NaN;
  const [froms, tos] = [new Column(Uint32Array), new Column(Uint32Array)];
  const [seconds, isRuled] = [new Column(Uint16Array), new Column(Uint8Array)];

  for (const from of served) {
    const changes = new Map<Stop, Change>();
    for (const to of new Set([...byStation.get(from.station)!, ...near(from, WALK_WITHIN_M)])) {
      const riseM = heights[to.stop]! - heights[from.stop]!;
      const walk = estimateChangeSeconds(planeDistanceM(from, to), Math.abs(riseM) >= MIN_RISE_M ? riseM : 0);
      const least = from.feed === to.feed ? 0 : BETWEEN_FEEDS_SECONDS;
      changes.set(to.stop, { seconds: Math.max(walk, least), isRuled: false });
    }
    applyRules(changes, from, feeds[from.feed]!, firstStops[from.feed]!);
    for (const [to, change] of changes) {
      if (change.seconds > MAX_WAIT_SECONDS) continue;
      froms.push(from.stop);
      tos.push(to);
      seconds.push(Math.max(0, change.seconds));
      isRuled.push(Number(change.isRuled));
    }
  }

  const [allSeconds, allRuled] = [seconds.values(), isRuled.values()];
  function listBy(owners: Uint32Array, others: Uint32Array): Changes {
    const { firsts, indexes } = groupIndexes(owners, stopCount);
    return {
      firsts,
      stops: indexes.map((change) => others[change]!),
      seconds: allSeconds.map((_, place) => allSeconds[indexes[place]!]!),
      isRuled: allRuled.map((_, place) => allRuled[indexes[place]!]!),
    };
  }
  return { changesFrom: listBy(froms.values(), tos.values()), changesTo: listBy(tos.values(), froms.values()) };
}

function applyRules(changes: Map<Stop, Change>, from: ServedStop, feed: FeedData, firstStop: Stop): void {
  const { pairs, seconds } = feed.changeRules;
  const { lats, lons } = feed.stops;
  const firstPair = (from.stop - firstStop) * lats.length;
  for (let rule = lastIndexAtMost(pairs, firstPair - 1) + 1; pairs[rule]! < firstPair + lats.length; rule++) {
    const to = pairs[rule]! - firstPair;
    const isRuled = !isForAllTrips(feed.changeRules, rule);
    const otherwise =
      changes.get(firstStop + to)?.seconds ??
      estimateChangeSeconds(planeDistanceM(from, { lat: lats[to]!, lon: lons[to]! }));
    changes.set(firstStop + to, { seconds: isRuled ? Math.min(otherwise, seconds[rule]!) : seconds[rule]!, isRuled });
  }
}
