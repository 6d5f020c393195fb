import { useWindowDimensions } from "react-native";
import { FONT_SCALE } from "@/constants/typography";

/** By how much the system's setting enlarges body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, FONT_SCALE.most);
}

/** True where what stands side by side should stack. */
export function useIsTextLarge(): boolean {
  return useFontScale() > FONT_SCALE.tight;
}
