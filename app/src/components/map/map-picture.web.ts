import type { StyleSpecification } from "maplibre-gl";
import { evenPadding } from "@/utils/map/camera";
import { createGlMap } from "./gl-map";
import type { MapPictureOrder } from "./map-picture";

const PHONE_PIXEL_RATIO = 3;

export async function takeMapPicture({ mapStyle, bounds, width, height }: MapPictureOrder): Promise<string> {
  const container = document.body.appendChild(Object.assign(document.createElement("div"), { inert: true }));
  container.style.cssText = `position: fixed; right: 100%; top: 0; width: ${width}px; height: ${height}px`;
  const map = createGlMap(container, { bounds, padding: evenPadding(0) }, false);
  try {
    map.setPixelRatio(PHONE_PIXEL_RATIO);
    await map.setStyle(mapStyle as StyleSpecification).once("idle");
    // WebGL keeps a frame only until the browser has shown it.
    return map.redraw().getCanvas().toDataURL();
  } finally {
    map.remove();
    container.remove();
  }
}
