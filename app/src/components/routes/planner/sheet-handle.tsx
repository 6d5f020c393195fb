import { useBottomSheet } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export const HANDLE_HEIGHT = 24;
const MIDDLE_STOP = 1;

/** Also a button, so that the sheet opens without a drag. */
export function SheetHandle(): ReactElement {
  const { t } = useTranslation("planner");
  const { colors } = useTheme();
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();
  return (
    <Tappable
      aria-label={t("toggleDetails")}
      hitSlop={{ top: TOUCH_TARGET - HANDLE_HEIGHT }}
      onPress={() => (Math.round(animatedIndex.get()) > MIDDLE_STOP ? snapToIndex(MIDDLE_STOP) : expand())}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  handle: { minHeight: HANDLE_HEIGHT, alignItems: "center" },
  grip: { width: 36, height: 4, borderRadius: 2 },
});
