import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

const DAY = {
  sky: "#DCEAE6",
  sun: "#F5C518",
  far: "#B9D0C8",
  rock: "#FBF9F4",
  shade: "#C5CFC6",
  hill: "#6E9E82",
  forest: "#1F4D3A",
};
const NIGHT = {
  sky: "#16262B",
  sun: "#F3E7B3",
  far: "#22393B",
  rock: "#55685F",
  shade: "#394B45",
  hill: "#24473A",
  forest: "#122A20",
};

interface Props {
  height: number;
}

/** A waymarked path to a summit, by day or by night. */
export function RidgeScene({ height }: Props): ReactElement {
  const { dark, colors } = useTheme();
  const paint = dark ? NIGHT : DAY;

  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 720 140" preserveAspectRatio="xMidYMid slice">
      <Rect width={720} height={140} fill={paint.sky} />
      <Circle cx={478} cy={38} r={15} fill={paint.sun} />
      <Path
        d="M0 92 48 58l30 20 46-38 44 42 42-30 22 14 28-26 60 56 128-38 22 12 38-22 40 36 44-42 40 34 34-18 54 36v46H0z"
        fill={paint.far}
      />
      <Path d="m206 140 78-72 20 10 58-58 44 46 18-8 92 82z" fill={paint.rock} />
      <Path d="m362 20 44 46 18-8 92 82H396l-12-44 4-22-18-24zM284 68l20 10-16 18z" fill={paint.shade} />
      <Path
        d="m296 132 68-22-44-12 48-18-24-14 20-18-2-26"
        fill="none"
        stroke={colors.route}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={362} cy={21} r={4.5} fill={colors.route} stroke={DAY.rock} strokeWidth={2} />
      <Path d="M0 112q90-24 190-12t170 26q70-8 150-26t210 6v34H0z" fill={paint.hill} />
      <Path
        d="M0 128q120-16 230-6t170 14q70-14 150-16t170 8v12H0zM196 122l9-28 9 28zM213 124l7-21 7 21zM494 126l8-24 8 24zM509 124l10-32 10 32z"
        fill={paint.forest}
      />
    </Svg>
  );
}
