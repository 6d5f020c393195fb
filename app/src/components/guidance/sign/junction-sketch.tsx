import type { Choice } from "@gratweg/core/contract/guidance";
import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";
import { spreadWays } from "@/utils/guidance/spread-ways";

interface Props extends Pick<Choice, "angleDeg" | "branchesDeg"> {
  size: number;
  color: string;
}

/** The junction as it lies ahead, with the ways not to take, so that one can count them in fog. */
export function JunctionSketch({ size, color, ...choice }: Props): ReactElement {
  const { angleDeg, branchesDeg } = spreadWays(choice);
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <G opacity={0.45} stroke="#FFFFFF" strokeWidth={8} strokeLinecap="round">
        {branchesDeg.map((branchDeg, index) => (
          <Path key={index} d="M0 0V-40" transform={`rotate(${branchDeg})`} />
        ))}
      </G>
      <G stroke={color} strokeWidth={13} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M0 42V0" />
        <G transform={`rotate(${angleDeg})`}>
          <Path d="M0 0V-28" />
          <Path d="M0 -47L15 -28H-15Z" fill={color} strokeWidth={4} />
        </G>
      </G>
    </Svg>
  );
}
