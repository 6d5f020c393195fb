import { secondsInMinute } from "date-fns/constants";
import { onceForEach } from "../../functions/once-for-each";
import type { Timetable } from "../timetable";
import type { Stop } from "../timetable-data";
import type { Seconds } from "../transit-day";
import { tightened } from "./between";
import { latestDepartures } from "./reach";
import type { SharedSearch } from "./searcher";
import { BACKWARD, FORWARD } from "./sense";
import type { Access, LowerBounds } from "./sweep";

// Many relations with one end in common search from that end only once, and are fenced in by what it has found.

const FENCE_EVERY_SECONDS = 30 * secondsInMinute;
/** Where a search has longer to go before a fence begins, it is better off without. */
const MOST_UNFENCED_SECONDS = 90 * secondsInMinute;

/** Takes the answer of `earliestArrivals`, for relations whose starts are among its own. */
export function fromSharedStart(arrivals: Map<Stop, Seconds>, departAt: Seconds, until: Seconds): SharedSearch {
  const fence = { at: (stop: Stop): Seconds => arrivals.get(stop) ?? Infinity };
  return (searcher, time, limit) => {
    const arrival = Math.min(...searcher.relation.ends.map(({ stop, seconds }) => fence.at(stop) + seconds));
    if (time !== departAt || arrival > Math.min(limit, until)) return undefined;
    return tightened(searcher, searcher.search(BACKWARD, arrival, { limit: time, fence })) ?? undefined;
  };
}

/** For relations whose ends are among these. Each half hour of arrival gets a search that goes back so many seconds. */
export function toSharedEnd(timetable: Timetable, ends: readonly Access[], spanSeconds: number): SharedSearch {
  const fenceFor = onceForEach((arriveBy: Seconds): LowerBounds => {
    const since = arriveBy - spanSeconds;
    const departures = latestDepartures(timetable, ends, arriveBy, since);
    return { at: (stop) => -(departures.get(stop) ?? since) };
  });
  return (searcher, time, limit) => {
    const setOut = searcher.firstSettingOut(FORWARD, time, limit);
    const [atBest, atWorst] = [setOut + searcher.leastSeconds, searcher.firstSettingOut(BACKWARD, limit, time)];
    if (atBest > atWorst) return null;
    let arriveBy = Math.ceil(atBest / FENCE_EVERY_SECONDS) * FENCE_EVERY_SECONDS;
    for (; arriveBy - spanSeconds <= setOut + MOST_UNFENCED_SECONDS; arriveBy += FENCE_EVERY_SECONDS) {
      const order = { limit: Math.min(arriveBy, atWorst), fence: fenceFor(arriveBy) };
      const found = tightened(searcher, searcher.search(FORWARD, time, order));
      if (found || arriveBy >= atWorst) return found;
    }
    return undefined;
  };
}
