import { atom } from "jotai";
import { tourHeadAtom } from "@/atoms/guidance/tour-atom";

export type Screen =
  | { name: "menu" | "face" | "routes" | "record" | "transit" | "weather" | "account" | "finish" | "live" }
  | { name: "route"; id: string };

/** What is open over the first screen, which is the tour under way, or else the face. */
export const openScreensAtom = atom<Screen[]>([]);

/** How many pages of the tour have been turned. A new route begins at the first again. */
export const tourPageAtom = atom((get) => {
  get(tourHeadAtom);
  return atom(0);
});
