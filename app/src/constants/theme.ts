import type { Grade } from "@gratweg/core/routing/grade";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import brand from "@/assets/brand.json";
import { RADIUS } from "./layout";
import { TYPE_SCALE } from "./typography";

export const BRAND = brand;

/** `neutral` is for what is unknown, which must never look like `good`. */
export type Tone = "good" | "caution" | "danger" | "info" | "neutral";

export interface ColorPair {
  fill: string;
  text: string;
}

const RED_MARK = { fill: "#C41F27", text: "#FFFFFF" };
const BLUE_MARK = { fill: "#1C5DB5", text: "#FFFFFF" };

export const GRADE_COLORS: Record<Grade | "ungraded", ColorPair> = {
  T1: { fill: BRAND.yellow, text: BRAND.ink },
  T2: RED_MARK,
  T3: RED_MARK,
  T4: BLUE_MARK,
  T5: BLUE_MARK,
  T6: BLUE_MARK,
  ungraded: { fill: "#676E6A", text: "#FFFFFF" },
};

const LIGHT = {
  primary: BRAND.spruce,
  onPrimary: "#FFFFFF",
  primaryContainer: "#DEEBE1",
  onPrimaryContainer: "#143626",
  background: BRAND.stone,
  surface: "#FFFFFF",
  surfaceVariant: "#ECE8DE",
  onSurface: BRAND.ink,
  onSurfaceVariant: "#56615A",
  outline: "#828B84",
  outlineVariant: "#E1DCD1",
  inverseSurface: "#232D28",
  inverseOnSurface: "#F4F1EA",
  inversePrimary: BRAND.yellow,
  route: BRAND.red,
};

const DARK: typeof LIGHT = {
  primary: "#93D1AF",
  onPrimary: "#0A281A",
  primaryContainer: "#234233",
  onPrimaryContainer: "#CFEBDA",
  background: "#111614",
  surface: "#1B221F",
  surfaceVariant: "#28312D",
  onSurface: "#E8ECE8",
  onSurfaceVariant: "#A7B3AB",
  outline: "#76827B",
  outlineVariant: "#313B36",
  inverseSurface: "#E8ECE8",
  inverseOnSurface: BRAND.ink,
  inversePrimary: BRAND.spruce,
  route: "#FF6B63",
};

export interface Theme extends MD3Theme {
  colors: MD3Theme["colors"] & { route: string; accent: string; onAccent: string };
  tones: Record<Tone, ColorPair>;
}

function buildTheme(base: MD3Theme, palette: typeof LIGHT, tones: Theme["tones"]): Theme {
  const { surface } = palette;
  return {
    ...base,
    roundness: RADIUS,
    fonts: TYPE_SCALE,
    tones,
    colors: {
      ...base.colors,
      ...palette,
      accent: BRAND.yellow,
      onAccent: BRAND.ink,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      onBackground: palette.onSurface,
      error: tones.danger.text,
      onError: surface,
      errorContainer: tones.danger.fill,
      onErrorContainer: tones.danger.text,
      backdrop: "rgba(10, 16, 13, 0.55)",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT, {
  good: { fill: "#DDF0E1", text: "#17602F" },
  caution: { fill: "#FCEFC7", text: "#724A00" },
  danger: { fill: "#FCE4E1", text: "#AE1B21" },
  info: { fill: "#E1ECF8", text: "#184E96" },
  neutral: { fill: LIGHT.surfaceVariant, text: "#4A544E" },
});

export const DARK_THEME = buildTheme(MD3DarkTheme, DARK, {
  good: { fill: "#1B3A26", text: "#98DEAD" },
  caution: { fill: "#3E3210", text: "#F7D56E" },
  danger: { fill: "#47201E", text: "#FFA9A2" },
  info: { fill: "#1A2F49", text: "#A8CBF7" },
  neutral: { fill: DARK.surfaceVariant, text: "#BFC9C2" },
});
