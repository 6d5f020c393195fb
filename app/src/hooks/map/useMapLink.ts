import { CommonActions, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect, useRef } from "react";
import { viewportAtom } from "@/atoms/home-map-atom";
import { linkOfView, viewOfLink, type MapLink } from "@/utils/map/map-link";
import type { Viewport } from "@/utils/map/map-types";
import { useShowOnMap } from "./useShowOnMap";

/** Keeps the Map tab and its link in step, both ways. Returns what the map calls when it comes to rest. */
export function useMapLink({ lat, lon, zoom }: MapLink = {}): (viewport: Viewport) => void {
  const navigation = useNavigation();
  const setViewport = useSetAtom(viewportAtom);
  const showOnMap = useShowOnMap();
  // The map may have moved on before a link that it wrote comes back, and must not take that for an order.
  const written = useRef<MapLink[]>([{ lat, lon, zoom }]);

  useEffect(() => {
    const view = viewOfLink({ lat, lon, zoom });
    const echo = written.current
      .map((link) => link.lat === lat && link.lon === lon && link.zoom === zoom)
      .lastIndexOf(true);
    if (echo >= 0) written.current.splice(0, echo);
    else if (view) showOnMap(view);
  }, [lat, lon, zoom, showOnMap]);

  return (viewport) => {
    const link = linkOfView(viewport);
    written.current.push(link);
    setViewport(viewport);
    navigation.dispatch(CommonActions.setParams(link));
  };
}
