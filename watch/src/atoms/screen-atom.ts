import { atom } from "jotai";

export type Screen =
  | { name: "menu" | "face" | "routes" | "record" | "transit" | "weather" | "account" | "finish" | "live" }
  | { name: "route"; id: string };

/** What is open over the first screen, which is the tour under way, or else the face. */
export const openScreensAtom = atom<Screen[]>([]);
