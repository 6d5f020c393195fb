import { atom } from "jotai";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const snackbarAtom = atom<SnackbarMessage | null>(null);
