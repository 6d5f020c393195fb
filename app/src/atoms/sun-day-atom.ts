import { atom } from "jotai";

/** As 2027-07-31. Null is today. */
export const sunDayAtom = atom<string | null>(null);
