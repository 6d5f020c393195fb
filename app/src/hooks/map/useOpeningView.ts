import { boundsContain, type Bounds } from "@gratweg/core/geo/bounds";
import { useAtomValue } from "jotai";
import { viewportAtom } from "@/atoms/home-map-atom";
import { evenPadding } from "@/utils/map/camera";
import { viewOfLink, type MapLink } from "@/utils/map/map-link";
import type { OpeningView } from "@/utils/map/map-types";
import { useMapInfo } from "./useMapInfo";

const THE_ALPS: Bounds = [5, 43.5, 16.5, 48.5];

/** The link's view, else the last one if it lies in the loaded region, else that region. Null until that is known. */
export function useOpeningView(link: MapLink | undefined): OpeningView | null {
  const last = useAtomValue(viewportAtom);
  const { data, isPending } = useMapInfo();
  const linked = viewOfLink(link);
  if (linked) return linked;
  const region = data?.region?.bounds;
  if (last && (!region || boundsContain(region, last.center))) return { center: last.center, zoom: last.zoom };
  return isPending ? null : { bounds: region ?? THE_ALPS, padding: evenPadding(8) };
}
