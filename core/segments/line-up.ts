import { pairs } from "d3-array";
import type { Fix, Track } from "../activities/track";
import type { RacePoint } from "../contract/segments";
import { distancesAlong } from "../geo/line";
import { interpolate } from "../math/interpolate";
import type { Checkpoint } from "./common-way";
import { fitToPath } from "./follow";
import { samplesWithin, trailOf } from "./trail";

const MAX_POINTS = 2000;

/** Puts two tracks on one clock from their first checkpoint, and on one scale of metres, which is the own track's. */
export function lineUp(own: Track, rival: Track, checkpoints: Checkpoint[]): Record<"own" | "rival", RacePoint[]> {
  const [ownBetween, rivalBetween] = [samplerOf(own), samplerOf(rival)];
  const legs = pairs(checkpoints, (from, to) => {
    const [ownFixes, rivalFixes] = [ownBetween(from.own, to.own), rivalBetween(from.rival, to.rival)];
    const times = fitToPath(rivalFixes, ownFixes)?.times ?? timesByShare(rivalFixes, ownFixes);
    return { ownFixes, rivalFixes, rivalTimes: [from.rival, ...times.slice(1, -1), to.rival] };
  });

  const ownFixes = legs.flatMap((leg) => leg.ownFixes);
  const rivalFixes = legs.flatMap((leg) => leg.rivalFixes);
  const rivalTimes = legs.flatMap((leg) => leg.rivalTimes);
  const distancesM = distancesAlong(ownFixes);
  return {
    own: toRacePoints(ownFixes, (_, index) => distancesM[index]!),
    rival: toRacePoints(rivalFixes, ({ time }, index) => index && interpolate(rivalTimes, distancesM, time)),
  };
}

function samplerOf(track: Track): (fromTime: number, toTime: number) => Fix[] {
  const trail = trailOf(track);
  const [times, indexes] = [track.map(({ time }) => time), [...track.keys()]];
  return (fromTime, toTime) => {
    const fixes = samplesWithin(trail, {
      from: interpolate(times, indexes, fromTime),
      to: interpolate(times, indexes, toTime),
    });
    // An effort's seconds are rounded, so it may end a moment after its track does.
    fixes.at(-1)!.time = toTime;
    return fixes;
  };
}

/** Where the two part ways between checkpoints, each is as far as the share of their own way that is done. */
function timesByShare(fixes: Fix[], path: Fix[]): number[] {
  const [fixesM, pathM] = [distancesAlong(fixes), distancesAlong(path)];
  const times = fixes.map(({ time }) => time);
  const scale = fixesM[fixes.length - 1]! / (pathM[path.length - 1]! || 1);
  return Array.from(pathM, (atM) => interpolate(fixesM, times, atM * scale));
}

function toRacePoints(fixes: Fix[], alongOf: (fix: Fix, index: number) => number): RacePoint[] {
  const every = Math.ceil(fixes.length / MAX_POINTS);
  const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));
  return fixes.flatMap((fix, index) => {
    if (index % every !== 0 && index < fixes.length - 1) return [];
    return {
      lat: rounded(fix.lat, 6),
      lon: rounded(fix.lon, 6),
      ele: rounded(fix.ele, 1),
      seconds: rounded((fix.time - fixes[0]!.time) / 1000, 1),
      alongM: rounded(alongOf(fix, index), 2),
      hr: fix.hr,
    };
  });
}
