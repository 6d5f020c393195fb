import { SCENERY, type Scenery } from "@/constants/scenery";
import { useTheme } from "@/hooks/useTheme";

export function useScenery(): Scenery {
  return useTheme().dark ? SCENERY.night : SCENERY.day;
}
