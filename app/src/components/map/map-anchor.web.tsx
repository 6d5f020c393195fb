import { Marker } from "maplibre-gl";
import { use, useLayoutEffect, useMemo, type ReactElement } from "react";
import { createPortal } from "react-dom";
import { GlContext } from "./gl-context";
import type { MapAnchorProps } from "./map-props";

const MAP_GESTURE_EVENTS = ["mousedown", "touchstart", "click", "dblclick"];

function createHost(touchable: boolean): HTMLElement {
  const element = document.createElement("div");
  element.style.pointerEvents = touchable ? "auto" : "none";
  // What can be dragged lies over flags and labels, whichever came later.
  if (touchable) element.style.zIndex = "1";
  for (const type of MAP_GESTURE_EVENTS) element.addEventListener(type, (event) => event.stopPropagation());
  return element;
}

export function MapAnchor({ point: { lat, lon }, anchor, touchable, children }: MapAnchorProps): ReactElement {
  const { map } = use(GlContext);
  const marker = useMemo(() => new Marker({ element: createHost(touchable), anchor }), [anchor, touchable]);

  useLayoutEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);

  useLayoutEffect(() => {
    if (!map) return;
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  return createPortal(children, marker.getElement());
}
