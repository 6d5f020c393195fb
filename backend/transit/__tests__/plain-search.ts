import { secondsToChange } from "@gratweg/core/transit/change-rules";
import { Run } from "@gratweg/core/transit/run";
import { runsOn } from "@gratweg/core/transit/timetable";
import { CALL } from "@gratweg/core/transit/timetable-data";
import { range } from "d3-array";

/** A reference that scans every hop of a day in order, with no bounds, and gives the earliest arrival. */
export function plainSearch(timetable, day) {
  const { feeds, firstPatterns, changesTo } = timetable.data;
  const runs = feeds.flatMap(({ patterns, trips, calendar }, feed) =>
    range(patterns.lines.length).flatMap((pattern) =>
      range(patterns.firstTrips[pattern], patterns.firstTrips[pattern + 1])
        .filter((trip) => runsOn(calendar, trips.services[trip], day - calendar.firstDay))
        .map((trip) => new Run(timetable, firstPatterns[feed] + pattern, trip, day - calendar.firstDay)),
    ),
  );
  const hops = runs
    .flatMap((run) =>
      range(run.lastPosition).map((at) => ({ run, at, depart: run.departureAt(at), arrive: run.arrivalAt(at + 1) })),
    )
    .sort((a, b) => a.depart - b.depart || a.arrive - b.arrive);

  return ({ starts, ends }, time) => {
    const [boarded, arrivals] = [new Set(), new Array(timetable.stopCount).fill(null)];
    function canBoard({ run, at, depart }) {
      const stop = run.stopAt(at);
      for (let change = changesTo.firsts[stop]; change < changesTo.firsts[stop + 1]; change++) {
        for (const left of arrivals[changesTo.stops[change]] ?? []) {
          const ruled = changesTo.isRuled[change] ? secondsToChange(left.run, left.at + 1, run, at) : 0;
          if (left.arrive + Math.max(changesTo.seconds[change], ruled) <= depart) return true;
        }
      }
      return starts.some((start) => start.stop === stop);
    }
    let best = Infinity;
    for (const hop of hops) {
      const { run, at, depart, arrive } = hop;
      if (depart > best) break;
      if (depart < time || !(boarded.has(run) || (!run.has(at, CALL.noPickUp) && canBoard(hop)))) continue;
      boarded.add(run);
      if (run.has(at + 1, CALL.noDropOff)) continue;
      (arrivals[run.stopAt(at + 1)] ??= []).push(hop);
      if (ends.some(({ stop }) => stop === run.stopAt(at + 1))) best = Math.min(best, arrive);
    }
    return best;
  };
}
