import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import type { IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { IconPlate } from "@/components/places/icon-plate";
import { SPACE } from "@/constants/layout";
import { useIsTextLarge } from "@/hooks/useFontScale";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ToolTile({ icon, label, onPress }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Card style={[styles.card, isTextLarge && styles.row]}>
        <IconPlate icon={icon} />
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  label: { flexShrink: 1 },
  card: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
});
