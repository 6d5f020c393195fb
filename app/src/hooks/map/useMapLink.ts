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
  const shown = useRef<MapLink>({ lat, lon, zoom });

  useEffect(() => {
    const view = viewOfLink({ lat, lon, zoom });
    const isShown = lat === shown.current.lat && lon === shown.current.lon && zoom === shown.current.zoom;
    if (view && !isShown) showOnMap(view);
  }, [lat, lon, zoom, showOnMap]);

  return (viewport) => {
    shown.current = linkOfView(viewport);
    setViewport(viewport);
    navigation.dispatch(CommonActions.setParams(shown.current));
  };
}
