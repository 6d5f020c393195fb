import { useStore } from "jotai";
import { useMemo } from "react";
import { BackHandler } from "react-native";
import { openScreensAtom, type Screen } from "../atoms/screen-atom";

interface Screens {
  open: (screen: Screen) => void;
  /** From the first screen it leaves the app. A tour goes on. */
  back: () => void;
  closeAll: () => void;
}

export function useScreens(): Screens {
  const { get, set } = useStore();
  return useMemo(
    () => ({
      open: (screen) => set(openScreensAtom, (screens) => [...screens, screen]),
      back() {
        if (get(openScreensAtom).length === 0) BackHandler.exitApp();
        else set(openScreensAtom, (screens) => screens.slice(0, -1));
      },
      closeAll: () => set(openScreensAtom, []),
    }),
    [get, set],
  );
}
