import { useSetAtom } from "jotai";
import { mapFocusAtom, type MapFocus } from "@/atoms/home-map-atom";

/** Moves the Map tab's camera, clear of its controls and the planner's sheet. */
export function useShowOnMap(): (focus: MapFocus) => void {
  return useSetAtom(mapFocusAtom);
}
