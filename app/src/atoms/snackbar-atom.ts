import { atom } from "jotai";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const shownSnackbarAtom = atom<SnackbarMessage | null>(null);
