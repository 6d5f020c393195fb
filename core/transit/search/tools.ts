import { onceForEach } from "../../functions/once-for-each";
import type { Timetable } from "../timetable";
import { LeastTimes } from "./least-times";
import { Raptor } from "./raptor";
import type { Sense } from "./sense";

/** A thread's arrays for searching a timetable. Each stays readable until its next use. */
export interface Tools {
  raptorFor: (sense: Sense) => Raptor;
  leastTimesFor: (use: Sense | "prospects") => LeastTimes | undefined;
}

const tools = new WeakMap<Timetable, Tools>();

export function toolsOf(timetable: Timetable): Tools {
  if (!tools.has(timetable)) {
    const { guides } = timetable.data;
    tools.set(timetable, {
      raptorFor: onceForEach((sense) => new Raptor(timetable, sense)),
      leastTimesFor: onceForEach(() => guides && new LeastTimes(guides.shortcuts)),
    });
  }
  return tools.get(timetable)!;
}
