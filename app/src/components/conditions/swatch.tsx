import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";

interface Props {
  color: string;
  label: string;
  opacity?: number;
  isHatched?: boolean;
}

export function Swatch({ color, label, opacity = 1, isHatched = false }: Props): ReactElement {
  return (
    <Row gap={SPACE.xs}>
      <Svg aria-hidden width={12} height={12}>
        <Rect width={12} height={12} rx={2} fill={color} fillOpacity={opacity} />
        {isHatched && <Path d="M0 6 6 0M0 12 12 0M6 12l6-6" stroke={color} strokeWidth={1.4} />}
      </Svg>
      <Text variant="labelSmall" muted>
        {label}
      </Text>
    </Row>
  );
}
