import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { COLORS, DIAL } from "./look";

const WIDTH = 4;
const CIRCLE = { cx: DIAL / 2, cy: DIAL / 2, r: (DIAL - WIDTH) / 2 - 1, fill: "none", strokeWidth: WIDTH };
const LENGTH = 2 * Math.PI * CIRCLE.r;

/** Progress along the edge, clockwise from the top. */
export function Ring({ share, color }: { share: number; color: string }): ReactElement {
  return (
    <Svg aria-hidden width={DIAL} height={DIAL} style={styles.ring}>
      <Circle {...CIRCLE} stroke={COLORS.surfaceVariant} />
      <Circle {...CIRCLE} stroke={color} strokeDasharray={[share * LENGTH, LENGTH]} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", top: 0, left: 0, pointerEvents: "none", transform: [{ rotate: "-90deg" }] },
});
