import type { ReactElement } from "react";
import { Text } from "react-native-svg";
import { FONT } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  x: number;
  /** Of what it labels: the text stands just above. */
  y: number;
  children: string;
}

export function ChartLabel({ x, y, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text x={x} y={y - 7} textAnchor="middle" fontFamily={FONT.semibold} fontSize={11} fill={colors.onSurface}>
      {children}
    </Text>
  );
}
