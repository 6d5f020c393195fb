import { onceForEach } from "../../functions/once-for-each";
import type { Timetable } from "../timetable";
import type { Shortcuts } from "../timetable-data";
import { LeastTimes } from "./least-times";
import { Raptor } from "./raptor";
import type { Sense } from "./sense";
import { NO_BOUNDS, type Access, type LowerBounds } from "./sweep";

/** Those of a way there and a way back, so that a home stays known while the far ends change. */
const KEPT_ENDS = 4;

type LeastTimesTo = (end: readonly Access[]) => LowerBounds;

/** A thread's arrays for searching a timetable. Each stays readable until its next use. */
export interface Tools {
  raptorFor: (sense: Sense) => Raptor;
  leastTimesToEnd: LeastTimesTo;
  /** To the stops at which a search was cut off. */
  leastTimesToCut: LeastTimesTo;
}

const tools = new WeakMap<Timetable, Tools>();

export function toolsOf(timetable: Timetable): Tools {
  if (!tools.has(timetable)) {
    const shortcuts = timetable.data.guides?.shortcuts;
    tools.set(timetable, {
      raptorFor: onceForEach((sense) => new Raptor(timetable, sense)),
      leastTimesToEnd: keepingLatest(shortcuts, KEPT_ENDS),
      leastTimesToCut: keepingLatest(shortcuts, 1),
    });
  }
  return tools.get(timetable)!;
}

function keepingLatest(shortcuts: Shortcuts | undefined, count: number): LeastTimesTo {
  if (!shortcuts) return () => NO_BOUNDS;
  let latestFirst = Array.from({ length: count }, () => new LeastTimes(shortcuts));
  return (end) => {
    const times = latestFirst.find((each) => each.isAimedAt(end)) ?? latestFirst.at(-1)!.aimAt(end);
    latestFirst = [times, ...latestFirst.filter((other) => other !== times)];
    return times;
  };
}
