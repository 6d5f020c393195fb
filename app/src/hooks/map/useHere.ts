import type { Point } from "@gratweg/core/geo/point";
import { useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { viewportAtom } from "@/atoms/home-map-atom";
import { usePosition } from "@/hooks/usePosition";
import { useSnackbar } from "@/hooks/useSnackbar";

/** Finds the user's position. Without one it takes the map's centre, and says so. */
export function useHere(): () => Promise<{ point: Point; isOwnPosition: boolean } | null> {
  const { t } = useTranslation("planner");
  const { locate } = usePosition();
  const store = useStore();
  const snackbar = useSnackbar();

  return async () => {
    const position = await locate();
    if (position) return { point: { lat: position.lat, lon: position.lon }, isOwnPosition: true };
    snackbar.show(t("map.noPosition"));
    const viewport = store.get(viewportAtom);
    return viewport && { point: viewport.center, isOwnPosition: false };
  };
}
