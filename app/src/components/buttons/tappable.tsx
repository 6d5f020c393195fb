import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of whatever can be tapped: a role, a thumb's size and a visible press. */
export function Tappable({ role = "button", style, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
