import type { TextStyle } from "react-native";
import { FONT } from "@/constants/typography";

/** For a field that takes a short code. */
export const CODE_INPUT: TextStyle = {
  minHeight: 56,
  fontFamily: FONT.semibold,
  fontSize: 26,
  letterSpacing: 8,
  textAlign: "center",
  fontVariant: ["tabular-nums"],
};
