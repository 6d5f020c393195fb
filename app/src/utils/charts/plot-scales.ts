import { extent, ticks } from "d3-array";

const TICK_COUNT = 4;
const HEADROOM = 0.1;

export interface Axis {
  /** From left to right, or from bottom to top. */
  domain: readonly [number, number];
  ticks: number[];
  label: (value: number) => string;
}

/** From values to points on the screen. */
export interface PlotScales {
  x: (value: number) => number;
  y: (value: number) => number;
}

/** An axis that holds the values, with ticks at round multiples of `unit`. */
export function axisOver(values: readonly number[], label: Axis["label"], unit: number = 1): Axis {
  const [least = 0, most = 0] = extent(values, (value) => value / unit);
  const room = Math.max(HEADROOM * (most - least), (TICK_COUNT - (most - least)) / 2);
  const [from, to] = least === 0 ? [0, Math.max(most + room, TICK_COUNT)] : [least - room, most + room];
  return { domain: [from * unit, to * unit], ticks: ticks(from, to, TICK_COUNT).map((tick) => tick * unit), label };
}

export function pathThrough(points: readonly (readonly [x: number, y: number])[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}
