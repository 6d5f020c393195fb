import type { CameraAnimationOptions, CameraOptions, CameraRef, MapRef } from "@maplibre/maplibre-react-native";
import { fromLngLat, toLngLat } from "@/utils/map/geojson";
import type { MapEngine, Motion } from "@/utils/map/map-types";

function toStop({ durationMs, padding, steady }: Motion): CameraOptions & CameraAnimationOptions {
  return { duration: durationMs, padding, easing: steady ? "linear" : "ease" };
}

export function nativeEngine(map: MapRef, camera: CameraRef): MapEngine {
  return {
    easeTo: ({ center, ...angles }, motion) => {
      const stop = { ...angles, ...toStop(motion) };
      void camera.setStop(center ? { ...stop, center: toLngLat(center) } : stop);
    },
    fit: (bounds, motion) => camera.fitBounds(bounds, { bearing: 0, pitch: 0, ...toStop(motion) }),
    project: (point) => map.project(toLngLat(point)),
    unproject: async (pixel) => fromLngLat(await map.unproject(pixel)),
    featuresIn: (box, layers) => map.queryRenderedFeatures(box, { layers }),
  };
}
