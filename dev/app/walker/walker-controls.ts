import { registerDevMenuItems } from "expo-dev-client";
import type { TourSession } from "@/services/guidance/tour-session";
import { WALKER_CONTROLS } from "./walker-settings";

/** On a phone they are in the development menu, which a shake opens. */
export const showWalkerControls: (session: TourSession) => void = () => {
  void registerDevMenuItems(
    Object.entries(WALKER_CONTROLS).map(([label, callback]) => ({ name: `Walker: ${label}`, callback })),
  );
};
