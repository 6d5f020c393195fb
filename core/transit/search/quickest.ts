import { secondsInMinute } from "date-fns/constants";
import type { Seconds } from "../transit-day";
import { bestBetween, tightened } from "./between";
import { nearEnd, type Connection, type Searcher } from "./searcher";
import { FORWARD, opposite, type Sense } from "./sense";

/** What a journey is expected to lose against its least time, until one has been found. */
function firstLossOf({ isLarge, leastSeconds }: Searcher): number {
  // In a small timetable a second search costs more than a generous first.
  return (isLarge ? 50 : 75) * secondsInMinute + 0.5 * leastSeconds;
}

/** Multiples of the expected loss that are tried in turn, as long as a guess that is too high costs little. */
const GUESSES = { factors: [1, 1.4], least: 20 * secondsInMinute, most: 140 * secondsInMinute };
const SKETCH_BREADTHS = [100, 1_000];
/** A valley that no bus leaves that day has fewer. */
const CUT_OFF_STOPS = 100;

/**
 * The best connection between two times, however long it waits on the way. What a search looks at grows steeply with
 * the time that it may lose, so all of this only looks for a limit that is not much too late.
 */
export function quickestConnection(searcher: Searcher, sense: Sense, time: Seconds, limit: Seconds): Connection | null {
  const { leastSeconds, lostSeconds = firstLossOf(searcher) } = searcher;
  const atBest = searcher.firstSettingOut(sense, time, limit) + sense * leastSeconds;
  const lastArrivalBy = (end: Seconds): Seconds => searcher.firstSettingOut(opposite(sense), end, time);
  function noted(found: Connection | null): Connection | null {
    if (found) searcher.lostSeconds = sense * (nearEnd(found, opposite(sense)) - atBest);
    return found;
  }

  const shared = sense === FORWARD ? searcher.relation.sharedSearch?.(searcher, time, limit) : undefined;
  if (shared !== undefined) return noted(shared);

  let tried = atBest - sense;
  for (const factor of GUESSES.factors) {
    const loss = Math.round(factor * Math.max(lostSeconds, GUESSES.least));
    if (loss > GUESSES.most && searcher.isLarge) break;
    const isFinal = sense * atBest + loss >= sense * limit;
    const end = lastArrivalBy(isFinal ? limit : atBest + sense * loss);
    const found = sense * end > sense * tried ? bestBetween(searcher, sense, time, (tried = end)) : null;
    if (found || isFinal) return noted(found);
  }
  return noted(afterSketch(searcher, sense, time, lastArrivalBy(limit)));
}

/** Lets a narrow search find some arrival, which then limits the full one. */
function afterSketch(searcher: Searcher, sense: Sense, time: Seconds, limit: Seconds): Connection | null {
  const fromFarEnd = searcher.search(opposite(sense), limit, { limit: time, maxStops: CUT_OFF_STOPS });
  if (!fromFarEnd.hasGivenUp && fromFarEnd.rides().length === 0) return null;
  for (const breadth of SKETCH_BREADTHS) {
    const narrow = searcher.search(sense, time, { limit, breadth });
    const isExact = !narrow.isNarrowed;
    const sketch = tightened(searcher, narrow);
    if (isExact) return sketch;
    if (!sketch) continue;
    const [near, far] = [nearEnd(sketch, sense), nearEnd(sketch, opposite(sense))];
    if (sense * (near - time) <= GUESSES.most / 2) return bestBetween(searcher, sense, time, far);
    // Hours of slack, such as before a bus that runs twice a day, cost little where no run arrives to use them.
    return bestBetween(searcher, sense, time, far - sense) ?? bestBetween(searcher, sense, near, far);
  }
  searcher.hasFlooded = true;
  return tightened(searcher, searcher.search(sense, time, { limit }));
}
