import { useAtomValue, useSetAtom } from "jotai";
import { changePreferencesAtom } from "@/atoms/account/settings-sync";
import { type Preferences, preferencesAtom } from "@/atoms/preferences-atom";

export function usePreferences(): Preferences {
  return useAtomValue(preferencesAtom);
}

export function useChangePreferences(): (change: Partial<Preferences>) => void {
  return useSetAtom(changePreferencesAtom);
}
