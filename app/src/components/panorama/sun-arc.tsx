import type { SunPosition } from "@gratweg/core/terrain/sun-times";
import type { ReactElement } from "react";
import { Circle, G, Polyline, Text } from "react-native-svg";
import { FONT } from "@/constants/typography";
import { useScenery } from "@/hooks/discover/useScenery";
import { HOUR_TEXT, type SunTrack } from "@/hooks/discover/useSunTrack";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import type { Projection } from "@/utils/panorama/projection";

interface Props {
  sun: SunTrack;
  projection: Projection;
  /** Of the strip, in the whole picture. */
  left: number;
}

export function SunArc({ sun, projection: { scale, yOf }, left }: Props): ReactElement {
  const { sunPath, sunText } = useScenery();
  const { accent } = useTheme().colors;
  const format = useFormat();
  const placeOf = ({ azimuthDeg, altitudeDeg }: SunPosition): string =>
    `${(azimuthDeg * scale - left).toFixed(1)},${yOf(altitudeDeg).toFixed(1)}`;

  return (
    <G>
      <Polyline
        points={sun.path.map(placeOf).join(" ")}
        fill="none"
        stroke={sunPath}
        strokeWidth={1.8}
        strokeDasharray="0.1 5"
        strokeLinecap="round"
      />
      {sun.now && (
        <G transform={`translate(${placeOf(sun.now)})`}>
          <Circle r={26} fill={accent} opacity={0.16} />
          <Circle r={17} fill={accent} opacity={0.3} />
          <Circle r={10} fill={accent} />
        </G>
      )}
      {sun.hours.map((hour) => (
        <G key={hour.time} transform={`translate(${placeOf(hour)})`}>
          <Circle r={3.5} fill={sunPath} />
          {hour.hasRoom && (
            <Text y={4 - HOUR_TEXT.lift} fill={sunText} fontFamily={FONT.semibold} fontSize={11} textAnchor="middle">
              {format.clock(hour.time)}
            </Text>
          )}
        </G>
      ))}
    </G>
  );
}
