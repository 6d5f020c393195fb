import { atom } from "jotai";
import type { Position } from "@/services/location";

export const positionAtom = atom<Position | null>(null);

/** From the start, until it is known that location is not permitted or the first position is slow to come. */
export const expectsPositionAtom = atom(true);
