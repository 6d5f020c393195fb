import { max, min, range } from "d3-array";
import { secondsInMinute } from "date-fns/constants";
import { stopwatch } from "../format/stopwatch";
import { axisOver, type Axis } from "./plot-scales";

const MAX_YEAR_LABELS = 6;
const IN_MINUTES_FROM_S = 120;

/** Whole years, each labelled in its middle. */
export function yearAxis(from: string, to: string): Axis {
  const [first, end] = [new Date(from).getUTCFullYear(), new Date(to).getUTCFullYear() + 1];
  const years = range(first, end, Math.ceil((end - first) / MAX_YEAR_LABELS));
  return {
    domain: [Date.UTC(first, 0), Date.UTC(end, 0)],
    ticks: years.map((year) => Date.UTC(year, 6)),
    label: (time) => String(new Date(time).getUTCFullYear()),
  };
}

/** Faster is higher. */
export function stopwatchAxis(seconds: readonly number[]): Axis {
  const axis = axisOver(seconds, stopwatch, max(seconds)! - min(seconds)! >= IN_MINUTES_FROM_S ? secondsInMinute : 10);
  return { ...axis, domain: [axis.domain[1], axis.domain[0]] };
}
