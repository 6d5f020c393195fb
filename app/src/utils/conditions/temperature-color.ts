import { interpolate } from "@gratweg/core/math/interpolate";

/** Blues are frost. The scale is fixed, so that a colour means the same on every route and day. */
const SCALE: [tempC: number, red: number, green: number, blue: number][] = [
  [-18, 44, 40, 140],
  [-8, 36, 92, 214],
  [-1, 38, 174, 236],
  [1, 24, 184, 178],
  [8, 84, 184, 72],
  [14, 214, 196, 28],
  [20, 245, 152, 26],
  [26, 232, 84, 28],
  [33, 170, 20, 48],
];
const [STEPS_C = [], ...CHANNELS] = [0, 1, 2, 3].map((column) => SCALE.map((row) => row[column]!));

export function temperatureColor(tempC: number): string {
  return `rgb(${CHANNELS.map((channel) => Math.round(interpolate(STEPS_C, channel, tempC))).join(", ")})`;
}
