import { useAtomValue } from "jotai";
import { offlineMapsAtom } from "@/atoms/offline/offline-maps-atom";

/** Whether the map along a route is on the device. */
export function useOfflineMap(routeId: string): "none" | "waiting" | "stored" {
  const area = useAtomValue(offlineMapsAtom).find((kept) => kept.routeId === routeId);
  if (!area) return "none";
  return area.isStored ? "stored" : "waiting";
}
