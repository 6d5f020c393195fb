import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeSyntheticEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";

const TOGGLES: Role[] = ["checkbox", "radio", "switch", "tab"];

export type KeyPress = NativeSyntheticEvent<{ key: string }>;

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of whatever can be tapped: a role, a thumb's size and a visible press. */
export function Tappable({ role = "button", style, ...pressable }: Props): ReactElement {
  // In a browser the space bar presses only buttons by itself.
  const keys = TOGGLES.includes(role) && {
    onKeyDown(event: KeyPress & GestureResponderEvent): void {
      if (event.nativeEvent.key !== " " || pressable.disabled) return;
      event.preventDefault();
      pressable.onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      {...keys}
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
