import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Action } from "@/components/buttons/button";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { RADIUS, SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useTheme } from "@/hooks/useTheme";

interface Props extends Action {
  primary?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** A button in the planner's row of actions. It does nothing while the route lags behind an edit. */
export function PlanAction({ icon, label, onPress, primary, busy, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  const { isPending } = useCurrentPlan();
  const ink = primary ? colors.onPrimary : colors.onPrimaryContainer;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || isPending}
      onPress={() => !busy && onPress()}
      style={[styles.action, { backgroundColor: primary ? colors.primary : colors.primaryContainer }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="labelSmall" color={ink} numberOfLines={1} maxFontSizeMultiplier={FONT_SCALE.tight}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: "center", padding: SPACE.xs, borderRadius: RADIUS },
});
