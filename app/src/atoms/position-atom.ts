import { atom } from "jotai";
import type { Position } from "@/services/location";

export const positionAtom = atom<Position | null>(null);
