import type { PhotoSpot } from "@gratweg/core/contract/discover";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Text } from "@/components/display/text";
import { PhotoImage } from "@/components/photos/photo-image";
import { RADIUS, SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  spot: PhotoSpot;
  from: Point;
  onPress: () => void;
}

export function SpotTile({ spot, from, onPress }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const backgroundColor = useTheme().colors.surfaceVariant;
  const facts = [
    t("spots.away", { distance: format.distance(planeDistanceM(from, spot)) }),
    spot.isOwn && t("spots.own"),
  ];

  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <View aria-hidden>
        <PhotoImage photo={spot} size="thumb" style={[styles.photo, { backgroundColor }]} />
      </View>
      <Text variant="titleSmall" numberOfLines={2}>
        {spot.name}
      </Text>
      <Text variant="bodySmall" muted>
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { width: "48.5%", marginBottom: SPACE.lg },
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS, marginBottom: SPACE.xs },
});
