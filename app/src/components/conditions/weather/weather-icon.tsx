import type { Condition } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { UNKNOWN_COLOR, WEATHER_COLORS as COLORS } from "@/constants/condition-colors";

const CLOUD = "M9.5 24a5.5 5.5 0 0 1-.6-10.97A7.5 7.5 0 0 1 23.3 14.05 5 5 0 0 1 23 24Z";
const RAYS = "M16 3v3M16 26v3M3 16h3M26 16h3M6.8 6.8l2.1 2.1M23.1 23.1l2.1 2.1M6.8 25.2l2.1-2.1M23.1 8.9l2.1-2.1";

const stroke = (d: string, color: string, width = 2): ReactElement => (
  <Path key={d} d={d} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />
);
const flake = (x: number, y: number): ReactElement =>
  stroke(`M${x} ${y - 2.8}v5.6m-2.4-4.2 4.8 2.8m0-2.8-4.8 2.8`, COLORS.snow, 1.3);

const SUN = [<Circle key="sun" cx={16} cy={16} r={6.5} fill={COLORS.sun} />, stroke(RAYS, COLORS.sun)];
const MOON = <Path key="moon" d="M14 6a10 10 0 1 0 12 12A9 9 0 0 1 14 6Z" fill={COLORS.moon} />;
const LIGHT_CLOUD = <Path key="cloud" d={CLOUD} fill={COLORS.cloud} stroke={COLORS.cloudEdge} strokeLinejoin="round" />;
const RAIN_CLOUD = (
  <Path key="cloud" d={CLOUD} transform="translate(0 -4)" fill={COLORS.darkCloud} stroke={COLORS.darkCloudEdge} />
);

const OVERCAST: Record<Exclude<Condition, "clear" | "partlyCloudy">, ReactElement[]> = {
  cloudy: [LIGHT_CLOUD],
  fog: [stroke("M8 9h17M5 14h19M9 19h18M6 24h16", COLORS.darkCloud, 2.4)],
  rain: [RAIN_CLOUD, stroke("M11 23.5l-1.5 4.5M17 23.5l-1.5 4.5M23 23.5l-1.5 4.5", COLORS.rain)],
  sleet: [RAIN_CLOUD, stroke("M12.5 23.5l-1.5 4.5", COLORS.rain), flake(20, 26)],
  snow: [RAIN_CLOUD, flake(11.5, 26), flake(20.5, 26)],
  thunder: [RAIN_CLOUD, <Path key="bolt" d="M16 14l-5 9h4.2L13.5 31 22 20h-4.5l3-6Z" fill={COLORS.bolt} />],
  unknown: [stroke("M12 12a4 4 0 1 1 6 3.5c-1.4.8-2 1.6-2 3M16 23v.1", UNKNOWN_COLOR, 2.4)],
};

interface Props {
  condition: Condition;
  isDaylight?: boolean;
  size?: number;
}

/** Hidden from screen readers: the text beside it speaks. */
export function WeatherIcon({ condition, isDaylight = true, size = 32 }: Props): ReactElement {
  const light = isDaylight ? SUN : MOON;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      {condition === "clear" && light}
      {condition === "partlyCloudy" && (
        <>
          <G transform="translate(-1 -1) scale(.8)">{light}</G>
          <G transform="translate(4.5 5.5) scale(.9)">{LIGHT_CLOUD}</G>
        </>
      )}
      {condition !== "clear" && condition !== "partlyCloudy" && OVERCAST[condition]}
    </Svg>
  );
}
