import { useTheme as usePaperTheme } from "react-native-paper";
import type { Theme } from "@/constants/theme";

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
