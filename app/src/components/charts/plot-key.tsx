import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";

interface Props {
  entries: readonly { icon: IconName; color: string; label: string }[];
}

export function PlotKey({ entries }: Props): ReactElement {
  return (
    <Row aria-hidden wrap gap={SPACE.md}>
      {entries.map(({ icon, color, label }) => (
        <Row key={label} gap={SPACE.xs}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="bodySmall" muted>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
