import type { MapLook } from "@gratweg/core/map/style/map-style";
import { useAtomValue } from "jotai";
import { seasonAtom, SNOW_LAYER_ID } from "@/atoms/conditions-atom";
import { shownLayersAtom } from "@/atoms/map-layers-atom";

export function useMapLook(): MapLook {
  return { season: useAtomValue(seasonAtom), showsSnow: useAtomValue(shownLayersAtom).includes(SNOW_LAYER_ID) };
}
