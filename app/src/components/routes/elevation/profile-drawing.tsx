import { memo, useId, type ReactElement } from "react";
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import type { ProfileShape } from "@/utils/routes/profile-shape";
import type { ProfileSpan, ProfileTint } from "./profile-parts";

export const STRIP_HEIGHT = 5;

interface Props {
  shape: ProfileShape;
  tints?: readonly ProfileTint[];
  strip?: readonly ProfileSpan[];
}

// Memoised, since scrubbing renders its parent at every frame.
export const ProfileDrawing = memo(function ProfileDrawing({ shape, tints, strip }: Props): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, x, y } = shape;
  const paint = tints ? `url(#${gradientId})` : colors.route;
  return (
    <Svg width={width} height={height + STRIP_HEIGHT}>
      {tints && (
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
            {tints.map(({ atM, color }, index) => (
              <Stop key={index} offset={x(atM) / width} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
      )}
      {[y(shape.lowestM), y(shape.highestM)].map((level, index) => (
        <Line
          key={index}
          x1={0}
          x2={width}
          y1={level}
          y2={level}
          stroke={colors.outlineVariant}
          strokeDasharray="3 3"
        />
      ))}
      <Path d={shape.area} fill={paint} fillOpacity={0.14} />
      <Path d={shape.line} fill="none" stroke={paint} strokeWidth={2} strokeLinejoin="round" />
      {shape.cables ? (
        <Path d={shape.cables} stroke={colors.onSurfaceVariant} strokeWidth={2} strokeDasharray="2 4" />
      ) : null}
      {strip?.map(({ fromM, toM, color }, index) => (
        <Rect key={index} x={x(fromM)} y={height} width={x(toM - fromM)} height={STRIP_HEIGHT} fill={color} />
      ))}
    </Svg>
  );
});
