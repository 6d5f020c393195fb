import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type ViewStyle } from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { FONT, FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { Row } from "../layout/row";

export interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

export function InputBox({
  before,
  after,
  invalid = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? colors.primary : colors.outline;
  const borderColor = invalid ? colors.error : calmBorder;

  return (
    <Row
      gap={0}
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        boxStyle,
      ]}
    >
      {before}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={FONT_SCALE.most}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? "dark" : "light"}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: colors.onSurface }, style]}
      />
      {after}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS },
  // The box shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.md, textAlignVertical: "top" },
});
