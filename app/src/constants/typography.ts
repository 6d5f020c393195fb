import { configureFonts } from "react-native-paper";

/** Each weight is a family of its own, so choose the family and leave `fontWeight` alone. */
export const FONT = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

/** How far text follows the system's size: to double, as WCAG asks, or a little where its row cannot wrap. */
export const FONT_SCALE = { most: 2, tight: 1.15 } as const;

interface Face {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  fontWeight: "400";
}

function face(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0): Face {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: "400" };
}

export const TYPE_SCALE = {
  ...configureFonts({ config: { fontFamily: FONT.regular } }),
  displaySmall: face(FONT.bold, 36, 42, -0.8),
  headlineLarge: face(FONT.bold, 30, 36, -0.6),
  headlineMedium: face(FONT.bold, 26, 32, -0.5),
  headlineSmall: face(FONT.bold, 22, 28, -0.4),
  titleLarge: face(FONT.bold, 18, 24, -0.3),
  titleMedium: face(FONT.semibold, 16, 22, -0.2),
  titleSmall: face(FONT.semibold, 14, 20, -0.1),
  bodyLarge: face(FONT.regular, 16, 23, -0.1),
  bodyMedium: face(FONT.regular, 14, 20),
  bodySmall: face(FONT.regular, 13, 18),
  labelLarge: face(FONT.semibold, 14, 20),
  labelMedium: face(FONT.semibold, 12, 16),
  labelSmall: face(FONT.semibold, 11, 14, 0.2),
};
