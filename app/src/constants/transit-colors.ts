import type { Mode } from "@gratweg/core/contract/transit";
import { BRAND, type ColorPair } from "./theme";

export const MODE_COLORS: Record<Mode, ColorPair> = {
  train: { fill: "#C41F27", text: "#FFFFFF" },
  tram: { fill: "#1C5DB5", text: "#FFFFFF" },
  bus: { fill: BRAND.yellow, text: BRAND.ink },
  lift: { fill: "#6B4577", text: "#FFFFFF" },
};
