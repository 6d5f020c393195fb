import { createContext, use } from "react";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";

export const NO_BANNER = { height: 0, statusBarHeight: 0 };

/** How far the offline banner pushes the screens down, and how much of that is the status bar. */
export const BannerRoomContext = createContext(NO_BANNER);

/** A modal covers the offline banner too, so it must keep clear of the status bar by itself. */
export function useModalInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return { ...insets, top: insets.top + use(BannerRoomContext).statusBarHeight };
}
