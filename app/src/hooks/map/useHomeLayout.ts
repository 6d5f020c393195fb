import { useAtomValue } from "jotai";
import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isPlanningAtom } from "@/atoms/draft-atom";
import type { Padding } from "@/utils/map/map-types";
import { whileShown } from "@/utils/while-shown";

export const PANEL_WIDTH = 400;
const PANEL_FROM_WIDTH = 760;
/** The most of the screen that the planner's sheet takes before the user pulls it up. */
const RESTING_SHEET_SHARE = 0.62;

export interface HomeLayout {
  planner: "closed" | "sheet" | "panel";
  height: number;
  maxRestingHeight: number;
  /** The edges of the map that the status bar and the planner hide. */
  covered: Padding;
  onLayout: (event: LayoutChangeEvent) => void;
  onSheetRest: (sheetHeight: number | null) => void;
}

export function useHomeLayout(): HomeLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isPlanning = useAtomValue(isPlanningAtom);
  const [height, setHeight] = useState(window.height);
  const [sheetHeight, onSheetRest] = useState<number | null>(null);
  const planner = !isPlanning ? "closed" : window.width >= PANEL_FROM_WIDTH ? "panel" : "sheet";
  const maxRestingHeight = Math.round(height * RESTING_SHEET_SHARE);
  return {
    planner,
    height,
    maxRestingHeight,
    covered: {
      top: insets.top,
      right: insets.right,
      bottom: planner === "sheet" ? Math.min(sheetHeight ?? Infinity, maxRestingHeight) : 0,
      left: insets.left + (planner === "panel" ? PANEL_WIDTH : 0),
    },
    onLayout: whileShown((layout) => setHeight(layout.height)),
    onSheetRest,
  };
}
