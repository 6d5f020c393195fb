import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useGoogleBase } from "@/hooks/map/useGoogleBase";
import { type CreditedView, useGoogleCredit } from "@/hooks/map/useGoogleCredit";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { useTheme } from "@/hooks/useTheme";
import { Text } from "../display/text";

interface Props {
  viewport?: CreditedView | null;
}

/** Must stand uncovered on every map. The legend has the link to the licence. */
export function MapAttribution({ viewport }: Props): ReactElement | null {
  const { t } = useTranslation("legend");
  const { colors } = useTheme();
  const isSample = useMapInfo().data?.region?.isSample;
  const { language } = useGoogleBase();
  const googleCredit = useGoogleCredit(language, viewport);
  if (isSample && !language) return null;

  return (
    <View style={[styles.plate, { backgroundColor: colors.surface }]}>
      {language && (
        <Text style={styles.credit}>
          <Text variant="labelMedium">Google Maps</Text> {googleCredit}
        </Text>
      )}
      {!isSample && <Text style={styles.credit}>{t("credit")}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexShrink: 1, paddingHorizontal: SPACE.xs, borderRadius: 3, opacity: 0.85, pointerEvents: "none" },
  credit: { fontSize: 10, lineHeight: 16, letterSpacing: 0 },
});
