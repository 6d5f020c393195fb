import type { Point } from "@gratweg/core/geo/point";
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from "react";
import { useQueuedCamera } from "@/hooks/map/useQueuedCamera";
import { fromLngLat } from "@/utils/map/geojson";
import { withLevels } from "@/utils/map/levels";
import type { MapCamera, MapEngine, Pixel, Viewport } from "@/utils/map/map-types";
import { findTapped } from "./find-tapped";
import { MapCanvas } from "./map-canvas";
import { MapContext, type TapTarget } from "./map-context";
import type { MapCanvasProps } from "./map-props";

const CLUSTER_ZOOM_STEP = 2;

export interface MapViewProps extends Omit<MapCanvasProps, "interactive" | "onReady" | "onTap"> {
  ref?: Ref<MapCamera>;
  interactive?: boolean;
  /** A tap that no overlay or target took. */
  onPress?: (point: Point) => void;
}

/** The map of every screen. Its children are `MapOverlay`, `MapMarker` and `MapTarget`, at any depth. */
export function MapView({
  ref,
  mapStyle,
  interactive = true,
  onPress,
  onViewportChange,
  ...canvas
}: MapViewProps): ReactElement {
  const [engine, setEngine] = useState<MapEngine | null>(null);
  const [held, setHeld] = useState(false);
  const [tapTargets] = useState(() => new Set<TapTarget>());
  const zoom = useRef(0);
  const camera = useQueuedCamera(engine);
  const context = useMemo(() => ({ engine, camera, tapTargets, setHeld }), [engine, camera, tapTargets]);
  const levelledStyle = useMemo(() => withLevels(mapStyle), [mapStyle]);
  useImperativeHandle(ref, () => camera, [camera]);

  async function handleTap(point: Point, pixel: Pixel): Promise<void> {
    const hit = engine && (await findTapped(engine, tapTargets, pixel));
    if (!hit) return onPress?.(point);
    const { properties, geometry } = hit.features[0]!;
    if (properties?.cluster && geometry.type === "Point") {
      camera.easeTo({ center: fromLngLat(geometry.coordinates), zoom: zoom.current + CLUSTER_ZOOM_STEP });
    } else {
      hit.target.onPress({ point, features: hit.features });
    }
  }

  function handleViewport(viewport: Viewport): void {
    zoom.current = viewport.zoom;
    onViewportChange?.(viewport);
  }

  return (
    <MapContext value={context}>
      <MapCanvas
        {...canvas}
        mapStyle={levelledStyle}
        interactive={interactive && !held}
        onReady={setEngine}
        onTap={(point, pixel) => void handleTap(point, pixel)}
        onViewportChange={handleViewport}
      />
    </MapContext>
  );
}
