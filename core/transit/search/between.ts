import { lerp } from "../../math/interpolate";
import type { Seconds } from "../transit-day";
import type { Raptor } from "./raptor";
import { nearEnd, type Connection, type Searcher } from "./searcher";
import { FORWARD, opposite, type Sense } from "./sense";

/** Past so many stops, a search from one end alone costs more than two that meet. */
function aloneUpToStops({ isLarge }: Searcher): { near: number; far: number } {
  // In a large timetable, one that has left its valley seldom ends soon.
  return isLarge ? { near: 200, far: 100 } : { near: 1_200, far: 400 };
}

/** Over half, since the far search must also go all the way. */
const NEAR_SHARE_OF_LOSS = 0.58;

/** The best connection between two times that lie not much further apart than it takes. It may wait too long. */
export function bestBetween(
  searcher: Searcher,
  sense: Sense,
  time: Seconds,
  limit: Seconds,
  maxRides?: number,
): Connection | null {
  const alone = searcher.search(sense, time, { limit, maxRides, maxStops: aloneUpToStops(searcher).near });
  if (!alone.hasGivenUp) return tightened(searcher, alone, maxRides);
  const fence = fenceFor(searcher, sense, time, limit, maxRides);
  return tightened(searcher, searcher.search(sense, time, { limit, maxRides, fence }), maxRides);
}

/**
 * A search from the far end that reaches every stop on any journey between two times. It has to allow for only a part
 * of the time that a journey may lose, since one from the near end has found all that loses less than the rest.
 */
function fenceFor(searcher: Searcher, sense: Sense, time: Seconds, limit: Seconds, maxRides?: number): Raptor {
  const [back, everywhere] = [opposite(sense), { targets: [], maxRides }];
  const alone = searcher.search(back, limit, { ...everywhere, limit: time, maxStops: aloneUpToStops(searcher).far });
  if (!alone.hasGivenUp) return alone;
  const atBest = searcher.firstSettingOut(sense, time, limit) + sense * searcher.leastSeconds;
  const nearLimit = Math.round(lerp(atBest, searcher.firstSettingOut(back, limit, time), NEAR_SHARE_OF_LOSS));
  const near = searcher.search(sense, time, { ...everywhere, limit: nearLimit });
  const fence = searcher.prospectsOf(near, time, nearLimit);
  return searcher.search(back, limit, { ...everywhere, limit: time, fence });
}

/** The way back, fenced in by the way there, takes the slack out of the near end. */
export function tightened(searcher: Searcher, there: Raptor, maxRides?: number): Connection | null {
  let fence = there;
  function turnRound(found: Connection): Connection {
    const back = opposite(fence.sense);
    fence = searcher.search(back, nearEnd(found, back), { limit: nearEnd(found, fence.sense), maxRides, fence });
    return searcher.connectionOf(fence.rides()) ?? found;
  }
  const loose = searcher.connectionOf(there.rides());
  if (!loose) return null;
  const tight = turnRound(loose);
  if (there.sense !== FORWARD || tight.rides.length <= 2) return searcher.eased(tight);
  // A backward search takes each ride in between as late as it can. The earliest leaves a later one to fall back on.
  return searcher.eased(tight.depart === loose.depart ? loose : turnRound(tight));
}
