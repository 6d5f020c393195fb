import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tourViewAtom } from "@/atoms/guidance/tour-atom";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useSign } from "@/hooks/guidance/useSign";
import { Tappable } from "../buttons/tappable";
import { Icon } from "../display/icon";
import { FontScaleLimit, Text } from "../display/text";
import { SIGN_COLORS } from "./sign/sign-colors";
import { SignSymbol } from "./sign/sign-symbol";

/** Stands above the tabs while a tour is under way or waits to be taken up again, and leads back to it. */
export function TourBar(): ReactElement | null {
  const { t } = useTranslation("guidance");
  const navigation = useNavigation();
  const view = useAtomValue(tourViewAtom);
  const { tone, symbol, distance, title } = useSign(view);
  if (!view.tour) return null;
  const colors = SIGN_COLORS[tone];
  return (
    <Tappable onPress={() => navigation.navigate("Navigation")} style={[styles.bar, { backgroundColor: colors.fill }]}>
      <SignSymbol symbol={symbol} size={36} color={colors.symbol} />
      <View style={styles.texts}>
        <FontScaleLimit value={FONT_SCALE.tight}>
          <Text variant="titleMedium" color={colors.text} numberOfLines={1}>
            {distance ? `${distance} · ${title}` : title}
          </Text>
          <Text variant="bodySmall" color={colors.text}>
            {t("start.open")}
          </Text>
        </FontScaleLimit>
      </View>
      <Icon name="chevron-up" color={colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: 6 },
  texts: { flex: 1 },
});
