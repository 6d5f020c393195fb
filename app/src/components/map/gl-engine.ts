import type { AnimationOptions, Map as GlMap } from "maplibre-gl";
import { fromLngLat, toLngLat } from "@/utils/map/geojson";
import type { MapEngine, Motion, Viewport } from "@/utils/map/map-types";

function toAnimation({ durationMs, steady }: Motion): AnimationOptions {
  return steady ? { duration: durationMs, easing: (progress) => progress } : { duration: durationMs };
}

export function glEngine(map: GlMap): MapEngine {
  return {
    easeTo: ({ center, ...angles }, motion) => {
      const { top, right, bottom, left } = motion.padding;
      // As an offset, since padding would stay on the map and add to that of the next fit.
      const offset: [number, number] = [(left - right) / 2, (top - bottom) / 2];
      map.easeTo({ ...angles, ...(center && { center: toLngLat(center), offset }), ...toAnimation(motion) });
    },
    fit: (bounds, motion) => {
      // A screen that has only just come back has not told the map its size yet.
      map.resize();
      map.fitBounds(bounds, { pitch: 0, padding: motion.padding, ...toAnimation(motion) });
    },
    project: async (point) => {
      const { x, y } = map.project(toLngLat(point));
      return [x, y];
    },
    unproject: async (pixel) => fromLngLat(map.unproject(pixel).toArray()),
    // One unknown layer would fail the whole query.
    featuresIn: async (box, ids) => map.queryRenderedFeatures(box, { layers: ids.filter((id) => map.getLayer(id)) }),
  };
}

export function glViewport(map: GlMap): Viewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: fromLngLat(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    pitch: map.getPitch(),
    bounds: [west, south, east, north],
  };
}
