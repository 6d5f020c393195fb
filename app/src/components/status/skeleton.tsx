import type { ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  height?: number;
  width?: DimensionValue;
}

const SHIMMER = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Holds the place of something that is loading. */
export function Skeleton({ height = 16, width = "100%" }: Props): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  const block = { height, width, borderRadius: RADIUS, backgroundColor: colors.outlineVariant };
  return <Animated.View aria-hidden style={[block, !still && SHIMMER]} />;
}
