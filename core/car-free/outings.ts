import { secondsInMinute } from "date-fns/constants";
import { onceForEach } from "../functions/once-for-each";
import { minutesAfter } from "../pace/tour-days";
import { COMFORTABLE_MARGIN_MIN } from "../places/reach-in-time";
import { isFitToSuggest, type UpAndDown } from "../places/reachability";
import { tripBetween, type TripQuery } from "../routing/plan/trips";
import { daylightAt } from "../time/daylight";
import type { Station } from "../transit/timetable-data";
import { secondsOf, type Seconds } from "../transit/transit-day";
import { judgeReturn, returnTimeOf } from "../transit/way-home";
import type { HomeLinks, Link } from "./home-links";
import type { Region, Trailheads } from "./trailheads";

/** An hour more on foot must bring one home over half an hour sooner. */
const WALKING_WEIGHT = 0.5;

interface Crossing {
  start: Station;
  end: Station;
  trips: UpAndDown;
  startAt: Date;
  endAt: Date;
  afterDusk: boolean;
  out: Link;
}

/** A summit day from door to door. */
export interface Outing extends Crossing {
  summit: number;
  back: Link;
  marginMin: number;
}

/** Of the ways over a summit, picks one by daylight and with time to spare, and of those the one that is home soonest. */
export function outingPlanner(
  { graph, places, timetable: { stations } }: Region,
  links: HomeLinks,
  query: TripQuery & { startAt: string },
): (trailheads: Trailheads) => Outing | undefined {
  const approachTo = onceForEach((station: Station) => {
    const { dawn, dusk } = daylightAt(stations.pointAt(station), new Date(query.startAt));
    const firstLight = Math.ceil(secondsOf(dawn) / secondsInMinute) * secondsInMinute;
    const out = links.out(station, firstLight);
    return out && { out, dusk, startAt: new Date(1000 * Math.max(out.arrive, firstLight)) };
  });

  function crossingsOf({ summit, starts, ends }: Trailheads): Crossing[] {
    const top = places.pointAt(summit);
    const downTo = onceForEach((end: Station) => tripBetween(graph, top, stations.pointAt(end), query));
    return starts.flatMap((start) => {
      const up = tripBetween(graph, stations.pointAt(start), top, query);
      if (!up || up.durationMin > query.budgetMin) return [];
      return ends.flatMap((end) => {
        const down = downTo(end);
        if (!down) return [];
        const [trips, durationMin] = [{ out: up, back: down }, up.durationMin + down.durationMin];
        const approach = durationMin <= query.budgetMin && isFitToSuggest(trips) && approachTo(start);
        if (!approach) return [];
        const { out, startAt, dusk } = approach;
        const endAt = minutesAfter(startAt, durationMin);
        return { start, end, trips, out, startAt, endAt, afterDusk: endAt > dusk };
      });
    });
  }

  return (trailheads) => {
    const atBest = (crossing: Crossing): Rank => rankOf(crossing, secondsOf(crossing.endAt), Infinity);
    let best: { outing: Outing; rank: Rank } | undefined;
    const beatsBest = (rank: Rank): boolean => !best || compareRanks(rank, best.rank) < 0;

    for (const crossing of crossingsOf(trailheads).sort((a, b) => compareRanks(atBest(a), atBest(b)))) {
      const hope = atBest(crossing);
      if (!beatsBest(hope)) break;
      // A way home that is too late to win is not looked for.
      const leadSeconds = best?.rank.flaws === hope.flaws ? best.rank.effort - hope.effort : Infinity;
      const homeBy = Math.floor(secondsOf(crossing.endAt) + leadSeconds);
      const back = links.back(crossing.end, secondsOf(returnTimeOf(crossing.endAt)), homeBy);
      if (!back || !beatsBest(rankOf(crossing, back.arrive, Infinity))) continue;
      const last = links.last(crossing.end);
      const verdict = judgeReturn({ last, coverage: "covered", problem: null }, crossing.endAt);
      if (verdict.state !== "inTime") continue;
      const { marginMin } = verdict;
      const rank = rankOf(crossing, back.arrive, marginMin);
      if (beatsBest(rank)) best = { rank, outing: { ...crossing, summit: trailheads.summit, back, marginMin } };
    }
    return best?.outing;
  };
}

/** Lower is better, by `flaws` first. */
interface Rank {
  flaws: number;
  effort: Seconds;
}

function rankOf({ startAt, endAt, afterDusk }: Crossing, homeAt: Seconds, marginMin: number): Rank {
  return {
    flaws: 2 * Number(afterDusk) + Number(marginMin < COMFORTABLE_MARGIN_MIN),
    effort: homeAt + WALKING_WEIGHT * (secondsOf(endAt) - secondsOf(startAt)),
  };
}

function compareRanks(a: Rank, b: Rank): number {
  return a.flaws - b.flaws || a.effort - b.effort;
}
