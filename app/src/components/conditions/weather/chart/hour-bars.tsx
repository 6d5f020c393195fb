import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

const GAP = 2;
const LEAST_HEIGHT = 2;

interface Props {
  /** For each column, with `share` of the full height. */
  bars: readonly { share: number; color: string }[];
  columnWidth: number;
  height: number;
  opacity?: number;
}

export function HourBars({ bars, columnWidth, height, opacity }: Props): (ReactElement | null)[] {
  return bars.map(({ share, color }, column) => {
    const bar = Math.max(LEAST_HEIGHT, share * height);
    const frame = { x: column * columnWidth + GAP / 2, y: height - bar, width: columnWidth - GAP, height: bar };
    return share > 0 ? <Rect key={column} {...frame} rx={1.5} fill={color} fillOpacity={opacity} /> : null;
  });
}
