import { BRAND, type ColorPair } from "@/constants/theme";
import type { Sign } from "@/hooks/guidance/useSign";

/** The same in both themes, like a painted sign, and of a contrast that survives sunlight. */
export const SIGN_COLORS: Record<Sign["tone"], ColorPair & { symbol: string }> = {
  guiding: { fill: BRAND.spruce, text: "#FFFFFF", symbol: BRAND.yellow },
  alarm: { fill: "#A5161C", text: "#FFFFFF", symbol: "#FFFFFF" },
  idle: { fill: "#39433E", text: "#FFFFFF", symbol: "#FFFFFF" },
};
