import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { FLOATING_SHADOW, RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import type { Props as IconButtonProps } from "./icon-button";
import { Tappable } from "./tappable";

interface Props extends IconButtonProps {
  active?: boolean;
  busy?: boolean;
  /** Shown in a badge when above zero. */
  count?: number;
}

/** A control that floats over the map. */
export function MapButton({ icon, label, onPress, color, disabled, active, busy, count = 0 }: Props): ReactElement {
  const { colors, dark } = useTheme();
  const ink = active ? colors.onPrimary : (color ?? colors.onSurface);

  return (
    <Tappable aria-label={label} aria-busy={busy} onPress={() => onPress()} disabled={disabled} style={styles.target}>
      <View
        style={[
          styles.face,
          { backgroundColor: active ? colors.primary : colors.surface },
          dark && { borderWidth: 1, borderColor: colors.outline },
        ]}
      >
        {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} color={ink} />}
      </View>
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors.accent }]}>
          <Text variant="labelSmall" color={colors.onAccent} allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center" },
  face: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  count: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACE.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
  },
});
