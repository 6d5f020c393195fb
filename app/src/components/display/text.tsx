import { Children, createContext, Fragment, use, type ReactElement, type ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { FONT_SCALE, TYPE_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { QUANTITY } from "@/utils/format/quantities";
import { unbroken } from "./unbroken";

export interface Props extends TextProps {
  variant?: Exclude<keyof typeof TYPE_SCALE, "default">;
  muted?: boolean;
  color?: string;
}

/** Limits the growth of all text inside a bar that has no room for it. */
export const FontScaleLimit = createContext<number>(FONT_SCALE.most);

const LARGEST_BODY_SIZE = TYPE_SCALE.bodyMedium.fontSize * FONT_SCALE.most;

export function Text({ variant = "bodyMedium", muted = false, color, style, children, ...text }: Props): ReactElement {
  const { colors, fonts } = useTheme();
  const ink = color ?? (muted ? colors.onSurfaceVariant : colors.onSurface);
  // Headings and figures are large already, so they grow less, as the systems' own do.
  const limit = Math.min(use(FontScaleLimit), Math.max(FONT_SCALE.tight, LARGEST_BODY_SIZE / fonts[variant].fontSize));
  return (
    <NativeText maxFontSizeMultiplier={limit} {...text} style={[fonts[variant], { color: ink }, style]}>
      {Children.map(children, withWholeQuantities)}
    </NativeText>
  );
}

function withWholeQuantities(child: ReactNode): ReactNode {
  const parts = typeof child === "string" ? child.split(QUANTITY) : [];
  // One that stands alone breaks only where it could not fit at all.
  if (parts.filter(Boolean).length < 2) return child;
  return parts.map((part, index) => <Fragment key={index}>{index % 2 ? unbroken(part) : part}</Fragment>);
}
