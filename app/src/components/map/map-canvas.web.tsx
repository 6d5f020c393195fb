import "maplibre-gl/dist/maplibre-gl.css";
import type { ErrorEvent, Map as GlMap, StyleSpecification } from "maplibre-gl";
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from "react";
import { fromLngLat } from "@/utils/map/geojson";
import { GlContext } from "./gl-context";
import { glEngine, glViewport } from "./gl-engine";
import { createGlMap, onSingleTap } from "./gl-map";
import type { MapCanvasProps } from "./map-props";

export function MapCanvas({
  mapStyle,
  openingView,
  accessibilityLabel,
  interactive,
  onReady,
  onTap,
  onUserMove,
  onViewportChange,
  onSourceError,
  children,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const [loadedStyle, setLoadedStyle] = useState<object | null>(null);
  const [busy, setBusy] = useState(true);
  const styledMap = loadedStyle === mapStyle ? map : null;
  const context = useMemo(() => ({ map, styledMap }), [map, styledMap]);

  const reportTap = useEffectEvent(onTap);
  const reportUserMove = useEffectEvent(() => onUserMove?.());
  const reportViewport = useEffectEvent((moved: GlMap) => onViewportChange?.(glViewport(moved)));
  const reportError = useEffectEvent((event: ErrorEvent) => {
    if ("sourceId" in event) onSourceError?.(String(event.sourceId));
    else console.error(event.error);
  });
  const open = useEffectEvent(() => {
    const opened = createGlMap(container.current!, openingView, interactive);
    setMap(opened);
    onReady(glEngine(opened));
    return opened;
  });

  useEffect(() => {
    const opened = open();
    reportViewport(opened);
    onSingleTap(opened, ({ lngLat, point }) => reportTap(fromLngLat(lngLat.toArray()), [point.x, point.y]));
    opened.on("movestart", ({ originalEvent }) => {
      setBusy(true);
      if (originalEvent) reportUserMove();
    });
    opened.on("moveend", () => reportViewport(opened));
    opened.on("dataloading", () => setBusy(true));
    opened.on("idle", () => setBusy(false));
    opened.on("error", (event) => reportError(event));
    opened.on("webglcontextlost", () => setLoadedStyle(null));
    return () => opened.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    const loading = map.on("style.load", () => setLoadedStyle(mapStyle));
    // A diff would drop the overlays without the event on which they add themselves again.
    map.setStyle(mapStyle as StyleSpecification, { diff: false });
    return () => loading.unsubscribe();
  }, [map, mapStyle]);

  return (
    <div
      ref={container}
      role="group"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      style={{ position: "absolute", inset: 0, isolation: "isolate", pointerEvents: interactive ? "auto" : "none" }}
    >
      <GlContext value={context}>{children}</GlContext>
    </div>
  );
}
