import type { Timetable } from "../timetable";
import type { Seconds } from "../transit-day";
import { RunCursor } from "./run-cursor";
import type { Sense } from "./sense";
import type { Access } from "./sweep";

/** The first moment from `time` on at which one sets out to catch a run, or else the limit. */
export function firstSettingOut(
  timetable: Timetable,
  sources: readonly Access[],
  sense: Sense,
  time: Seconds,
  limit: Seconds,
): Seconds {
  const { firsts, patterns, positions } = timetable.data.visits;
  const cursor = new RunCursor(timetable.data, sense);
  let first = sense * limit;
  for (const { stop, seconds } of sources) {
    for (let visit = firsts[stop]!; visit < firsts[stop + 1]!; visit++) {
      cursor.open(patterns[visit]!);
      const position = positions[visit]!;
      if (cursor.letsOn(position) && cursor.seek(position, sense * time + seconds, first + seconds))
        first = cursor.time - seconds;
    }
  }
  return sense * first;
}

/** Every such moment, the last first. */
export function everySettingOut(
  timetable: Timetable,
  sources: readonly Access[],
  sense: Sense,
  time: Seconds,
  limit: Seconds,
): { access: Access; time: Seconds }[] {
  const cursor = new RunCursor(timetable.data, sense);
  const moments = sources.flatMap((access) => {
    const { stop, seconds } = access;
    const times = new Set<Seconds>();
    cursor.visitCalls(stop, sense * time + seconds, sense * limit + seconds, () =>
      times.add(sense * (cursor.time - seconds)),
    );
    // Another feed may have the first run leave sooner.
    if (times.size > 0) times.add(time);
    return Array.from(times, (each) => ({ access, time: each }));
  });
  return moments.sort((a, b) => sense * (b.time - a.time));
}
