import { useAtomValue, useSetAtom } from "jotai";
import { winterPickAtom } from "@/atoms/conditions-atom";
import { isPlanningAtom } from "@/atoms/draft-atom";
import type { MapTap } from "@/utils/map/map-types";

/** While a route is being planned, every tap is for the route. */
export function useWinterTap(): ((tap: MapTap) => void) | undefined {
  const pick = useSetAtom(winterPickAtom);
  if (useAtomValue(isPlanningAtom)) return undefined;
  return ({ point, features }) => pick({ point, id: String(features[0]!.properties?.id) });
}
