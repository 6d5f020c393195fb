import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { seasonAtom } from "@/atoms/conditions-atom";
import { draftHistoryAtom } from "@/atoms/draft-atom";
import { selectedSpotAtom } from "@/atoms/places-atom";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { FloatingCard } from "@/components/map/floating-card";
import { SPACE } from "@/constants/layout";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { useTheme } from "@/hooks/useTheme";

/** Shown until the user has planned once, and whenever the server has no map to plan on. */
export function StartHint(): ReactElement | null {
  const { t } = useTranslation("planner");
  const { colors } = useTheme();
  const hasPlanned = useAtomValue(draftHistoryAtom).past.length > 0;
  const hasNoMap = useMapInfo().data?.region === null;
  const showsPlace = useAtomValue(selectedSpotAtom) !== null;
  // There a tap opens a run or an avalanche region.
  const isWinter = useAtomValue(seasonAtom) === "winter";
  if ((hasPlanned || showsPlace || isWinter) && !hasNoMap) return null;

  return (
    <FloatingCard style={[styles.hint, { backgroundColor: colors.primary }]}>
      <Icon name={hasNoMap ? "map-marker-off-outline" : "gesture-tap"} size={20} color={colors.onPrimary} />
      <Text variant="labelLarge" color={colors.onPrimary} style={styles.text}>
        {t(hasNoMap ? "map.noRegion" : "hint.start")}
      </Text>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: { flexShrink: 1 },
});
