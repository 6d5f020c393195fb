import { DARK_THEME, type Theme } from "@/constants/theme";

/** Every screen is laid out on a dial of this many points, as on a watch of 454 pixels, and scaled to the real one. */
export const DIAL = 227;

/** A box whose corners just touch the edge. A title fits in the cap above it, and a button in the cap below. */
export const BOX = { width: 176, height: 141 };
export const CAP = (DIAL - BOX.height) / 2;

/** Black pixels cost a watch no battery. */
export const WATCH_THEME: Theme = { ...DARK_THEME, colors: { ...DARK_THEME.colors, background: "#000000" } };
export const { colors: COLORS, tones: TONES } = WATCH_THEME;
