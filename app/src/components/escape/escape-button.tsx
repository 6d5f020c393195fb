import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { FLOATING_SHADOW, RADIUS, SPACE } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

/** The map's only control with a label, in signpost yellow: it must be found without looking for it. */
export function EscapeButton(): ReactElement {
  const { t } = useTranslation("escape");
  const navigation = useNavigation();
  return (
    <Tappable aria-label={t("title")} onPress={() => navigation.navigate("Escape")} style={styles.button}>
      <Icon name="exit-run" size={20} color={BRAND.ink} />
      <Text variant="labelLarge" color={BRAND.ink}>
        {t("title")}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    boxShadow: FLOATING_SHADOW,
    position: "absolute",
    left: SPACE.sm,
    // Clear of the map's credit or sample label.
    bottom: SPACE.xxl + SPACE.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: BRAND.yellow,
  },
});
