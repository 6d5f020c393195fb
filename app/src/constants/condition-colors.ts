import type { DangerLevel } from "@gratweg/core/contract/avalanche";
import { BRAND, type ColorPair } from "./theme";

/** The European Avalanche Warning Services' own. Level 5 is black and red. */
export const DANGER_COLORS: Record<DangerLevel, ColorPair> = {
  1: { fill: "#CCFF66", text: BRAND.ink },
  2: { fill: "#FFFF00", text: BRAND.ink },
  3: { fill: "#FF9900", text: BRAND.ink },
  4: { fill: "#FF0000", text: "#000000" },
  5: { fill: "#1A0000", text: "#FF5C5C" },
};

export const UNKNOWN_COLOR = "#8A918D";

export const WEATHER_COLORS = {
  sun: "#FFB81F",
  moon: "#F0CF6B",
  cloud: "#DCE5EE",
  cloudEdge: "#93A5B8",
  darkCloud: "#9AABBE",
  darkCloudEdge: "#6F8299",
  rain: "#3D9BF0",
  snow: "#9C86F2",
  bolt: "#FFA800",
  wind: "#2A9D8F",
};

/** From the top down. White text keeps its contrast on all of them. */
export const SKY_COLORS = {
  fair: ["#14508F", "#2A74B8"],
  grey: ["#3F4E5E", "#5E7083"],
  storm: ["#25293A", "#484D68"],
  night: ["#0D1733", "#273A66"],
} as const;
