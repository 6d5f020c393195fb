import type { Point } from "@gratweg/core/geo/point";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { MapMarker } from "@/components/map/map-marker";
import { POSITION_BLUE } from "@/components/map/own-position";
import { GRADE_COLORS } from "@/constants/theme";

const SIZE = 48;

interface Props {
  point: Point;
  /** Clockwise from the top of the screen. Null where the direction is unknown. */
  turnedDeg: number | null;
  /** A position that is only the last one known is grey. */
  isLive: boolean;
}

export function PositionArrow({ point, turnedDeg, isLive }: Props): ReactElement {
  const color = isLive ? POSITION_BLUE : GRADE_COLORS.ungraded.fill;
  return (
    <MapMarker point={point}>
      <View aria-hidden>
        <Svg width={SIZE} height={SIZE} viewBox="-24 -24 48 48">
          <Circle r={24} fill={color} opacity={0.2} />
          <Circle r={14} fill={color} stroke="#FFFFFF" strokeWidth={3} />
          {turnedDeg !== null && <Path d="M0 -9L7 7L0 3.5L-7 7Z" fill="#FFFFFF" transform={`rotate(${turnedDeg})`} />}
        </Svg>
      </View>
    </MapMarker>
  );
}
