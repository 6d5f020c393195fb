import { useAtomValue, useSetAtom } from "jotai";
import { changePreferencesAtom, type Preferences, preferencesAtom } from "@/atoms/preferences-atom";

export function usePreferences(): Preferences {
  return useAtomValue(preferencesAtom);
}

export function useChangePreferences(): (change: Partial<Preferences>) => void {
  return useSetAtom(changePreferencesAtom);
}
