import { atom } from "jotai";

/** Whether our server answers, which a phone's own idea of being connected does not tell. */
export const isOnlineAtom = atom(true);
