import { ASPECTS, type Aspect } from "@gratweg/core/contract/avalanche";
import type { ReactElement } from "react";
import Svg, { Path, Text } from "react-native-svg";
import { FONT } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

const NORTH_POINT = "M0 0-5.4-13 0-20 5.4-13Z";

interface Props {
  aspects: readonly Aspect[];
}

/** The slopes that a problem concerns, dark on a compass rose, as in printed bulletins. */
export function AspectRose({ aspects }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={44} height={54} viewBox="-22 -32 44 54">
      <Text y={-23} textAnchor="middle" fontFamily={FONT.semibold} fontSize={9} fill={colors.onSurfaceVariant}>
        N
      </Text>
      {ASPECTS.map((aspect, index) => (
        <Path
          key={aspect}
          d={NORTH_POINT}
          transform={`rotate(${(index * 360) / ASPECTS.length})`}
          fill={aspects.includes(aspect) ? colors.onSurface : "none"}
          stroke={colors.outline}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
