import { memo, useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useScenery } from "@/hooks/discover/useScenery";

export const Sky = memo(function Sky(): ReactElement {
  const [zenith, middle, horizon] = useScenery().sky;
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={zenith} />
          <Stop offset="0.38" stopColor={middle} />
          <Stop offset="0.62" stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
});
