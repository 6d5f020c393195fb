import { atom } from "jotai";

/** How far along the open activity the finger is on its charts. */
export const activityCursorAtom = atom<number | null>(null);
