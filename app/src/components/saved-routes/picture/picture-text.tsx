import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { BRAND } from "@/constants/theme";
import { FONT } from "@/constants/typography";
import { points } from "./picture-layout";

interface Props extends TextProps {
  size: number;
  font?: keyof typeof FONT;
  color?: string;
}

/** Follows neither the theme nor the user's text size: the picture looks the same wherever it is made. */
export function PictureText({ size, font = "bold", color = BRAND.stone, style, ...text }: Props): ReactElement {
  const face = { fontFamily: FONT[font], fontSize: points(size), lineHeight: points(size * 1.25), color };
  return <Text {...text} allowFontScaling={false} style={[face, style]} />;
}
