import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isPlanningAtom } from "@/atoms/draft-atom";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { FloatingCard } from "@/components/map/floating-card";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** The ways from the map to other screens. They give way to the planner, whose sheet has their answers for the route. */
export function MapShortcuts(): ReactElement | null {
  const { t } = useTranslation(["planner", "places", "tours", "transit"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  if (useAtomValue(isPlanningAtom)) return null;

  const shortcuts = [
    { screen: "Reachability", icon: "image-filter-hdr", title: t("tours:reach.title"), word: t("map.summits") },
    { screen: "Radar", icon: "home-search-outline", title: t("places:radar.title"), word: t("places:radar.huts") },
    { screen: "Transit", icon: "bus", title: t("transit:board.title"), word: t("transit:board.title") },
  ] as const;

  return (
    <Row wrap gap={6} style={styles.row}>
      {shortcuts.map(({ screen, icon, title, word }) => (
        <Tappable key={screen} aria-label={title} onPress={() => navigation.navigate(screen)}>
          <FloatingCard style={styles.face}>
            <Icon name={icon} size={18} color={colors.primary} />
            <Text variant="labelMedium">{word}</Text>
          </FloatingCard>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACE.xs, rowGap: 0, pointerEvents: "box-none" },
  face: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, minHeight: 34, paddingHorizontal: SPACE.sm },
});
