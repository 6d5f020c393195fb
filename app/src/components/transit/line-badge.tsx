import type { Service, Vehicle } from "@gratweg/core/contract/transit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS, SPACE } from "@/constants/layout";
import { MODE_COLORS } from "@/constants/transit-colors";

export const VEHICLE_ICONS: Record<Vehicle, IconName> = {
  train: "train",
  metro: "subway-variant",
  tram: "tram",
  bus: "bus",
  boat: "ferry",
  cableCar: "gondola",
  funicular: "slope-uphill",
};

interface Props {
  service: Service;
}

export function LineBadge({ service: { line, mode, vehicle } }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { fill, text } = MODE_COLORS[mode];
  return (
    <Row
      role="img"
      aria-label={`${t(`vehicle.${vehicle}`)} ${line}`}
      gap={3}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Icon name={VEHICLE_ICONS[vehicle]} size={16} color={text} />
      <Text variant="labelLarge" color={text} numberOfLines={1} style={styles.line}>
        {line}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 56,
    maxWidth: 136,
    borderRadius: RADIUS / 2,
    paddingVertical: 2,
    paddingLeft: SPACE.xs,
    paddingRight: 6,
  },
  line: { flexGrow: 1, flexShrink: 1, textAlign: "center" },
});
