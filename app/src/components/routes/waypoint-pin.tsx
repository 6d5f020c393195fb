import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { FLOATING_SHADOW } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { roleOf } from "@/utils/routes/waypoints";

const WHITE = "#FFFFFF";

interface Props {
  index: number;
  count: number;
  /** In place of its number. */
  icon?: IconName;
}

export function WaypointPin({ index, count, icon }: Props): ReactElement {
  const role = roleOf(index, count);
  return (
    <View aria-hidden style={[styles.pin, styles[role]]}>
      {role === "via" && icon ? (
        <Icon name={icon} size={14} color={BRAND.ink} />
      ) : role === "via" ? (
        <Text variant="labelSmall" color={BRAND.ink} allowFontScaling={false} selectable={false}>
          {index}
        </Text>
      ) : (
        <Icon name={role === "start" ? "play" : "flag-checkered"} size={16} color={WHITE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 2,
    borderColor: WHITE,
    boxShadow: FLOATING_SHADOW,
  },
  start: { backgroundColor: BRAND.spruce },
  via: { width: 24, height: 24, margin: 2, backgroundColor: WHITE, borderColor: BRAND.red },
  end: { backgroundColor: BRAND.red },
});
