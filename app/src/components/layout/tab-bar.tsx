import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { Tappable } from "../buttons/tappable";
import { Text } from "../display/text";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labels: Record<string, string> = t("tabs", { returnObjects: true });
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom };

  return (
    <View role="tablist" style={[styles.bar, look]}>
      {state.routes.map(({ key, name, params }, index) => {
        const focused = index === state.index;
        const color = focused ? colors.primary : colors.onSurfaceVariant;
        const open = (): void => {
          const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          if (!focused && !event.defaultPrevented) navigation.navigate(name, params);
        };
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={labels[name]}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.icon, { backgroundColor: focused ? colors.primaryContainer : "transparent" }]}>
              {descriptors[key]?.options.tabBarIcon?.({ focused, color, size: 24 })}
            </View>
            <Text variant="labelSmall" color={color} numberOfLines={1} maxFontSizeMultiplier={FONT_SCALE.tight}>
              {labels[name]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 160, alignItems: "center", gap: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: SPACE.lg, paddingVertical: 2, borderRadius: RADIUS },
});
