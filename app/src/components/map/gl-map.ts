import { MAX_ZOOM, MIN_ZOOM } from "@gratweg/core/map/tile";
import { Map as GlMap, setWorkerUrl, type MapMouseEvent, type MapOptions } from "maplibre-gl";
import { FIT_PADDING, MAX_PITCH } from "@/utils/map/camera";
import { toLngLat } from "@/utils/map/geojson";
import type { OpeningView } from "@/utils/map/map-types";

const DOUBLE_TAP_MS = 250;

function toOptions(view: OpeningView): Partial<MapOptions> {
  return "bounds" in view
    ? { bounds: view.bounds, fitBoundsOptions: { padding: view.padding ?? FIT_PADDING } }
    : { ...view, center: toLngLat(view.center) };
}

export function createGlMap(container: HTMLElement, view: OpeningView, interactive: boolean): GlMap {
  // Metro does not bundle workers, so this one is served from public/.
  setWorkerUrl(`${process.env.EXPO_BASE_URL}/maplibre-gl-worker.mjs`);
  return new GlMap({
    container,
    interactive,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: MAX_PITCH,
    attributionControl: false,
    // The library stills the camera for those who ask for less motion, but goes on fading labels in and out.
    ...(matchMedia("(prefers-reduced-motion)").matches && { fadeDuration: 0 }),
    ...toOptions(view),
  });
}

/** As on phones, a double tap only zooms: its two clicks would otherwise set two waypoints. */
export function onSingleTap(map: GlMap, listener: (event: MapMouseEvent) => void): void {
  let zooms = 0;
  map.on("zoomstart", ({ originalEvent }) => {
    if (originalEvent) zooms++;
  });
  map.on("dblclick", () => zooms++);
  map.on("click", (event) => {
    const zoomsBefore = zooms;
    setTimeout(() => zooms === zoomsBefore && listener(event), DOUBLE_TAP_MS);
  });
}
