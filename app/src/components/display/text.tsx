import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { TYPE_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export interface Props extends TextProps {
  variant?: Exclude<keyof typeof TYPE_SCALE, "default">;
  muted?: boolean;
  color?: string;
}

export function Text({ variant = "bodyMedium", muted = false, color, style, ...text }: Props): ReactElement {
  const { colors, fonts } = useTheme();
  const ink = color ?? (muted ? colors.onSurfaceVariant : colors.onSurface);
  return <NativeText {...text} style={[fonts[variant], { color: ink }, style]} />;
}
