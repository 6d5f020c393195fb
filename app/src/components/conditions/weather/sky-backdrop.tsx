import type { WeatherHour } from "@gratweg/core/contract/weather";
import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { SKY_COLORS } from "@/constants/condition-colors";

const RIDGES = [
  "M0 118l34-12 22 7 40-19 26 15 30-8 28 10 38-24 20 11 26-20 36 26 22-9 38 17V180H0Z",
  "M0 132l46-11 38 8 52-13 44 12 50-10 34 6 44-15 52 17V180H0Z",
];

function skyOf({ condition, isDaylight }: WeatherHour): keyof typeof SKY_COLORS {
  if (condition === "thunder") return "storm";
  if (!isDaylight) return "night";
  return condition === "clear" || condition === "partlyCloudy" ? "fair" : "grey";
}

interface Props {
  /** Without one, the sky is grey. */
  hour?: WeatherHour;
}

export function SkyBackdrop({ hour }: Props): ReactElement {
  const id = useId();
  const [top, bottom] = SKY_COLORS[hour ? skyOf(hour) : "grey"];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: top }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0} stopColor={top} />
            <Stop offset={0.7} stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={180} fill={`url(#${id})`} />
        {RIDGES.map((ridge) => (
          <Path key={ridge} d={ridge} fill={SKY_COLORS.night[0]} fillOpacity={0.26} />
        ))}
      </Svg>
    </View>
  );
}
