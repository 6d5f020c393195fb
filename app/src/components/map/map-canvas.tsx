import { MAX_ZOOM, MIN_ZOOM } from "@gratweg/core/map/tile";
import {
  Camera,
  Map as NativeMap,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { FIT_PADDING } from "@/utils/map/camera";
import { fromLngLat, toLngLat } from "@/utils/map/geojson";
import type { OpeningView } from "@/utils/map/map-types";
import type { MapCanvasProps } from "./map-props";
import { nativeEngine } from "./native-engine";
import { onNativeSourceError } from "./native-source-errors";

function toViewState(view: OpeningView): InitialViewState {
  return "bounds" in view ? { padding: FIT_PADDING, ...view } : { ...view, center: toLngLat(view.center) };
}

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
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toViewState(openingView));
  // The library would serialise an object again at every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useEffect(() => onSourceError && onNativeSourceError(onSourceError), [onSourceError]);

  function reportViewport({ center, zoom, bearing, pitch, bounds }: ViewState): void {
    onViewportChange?.({ center: fromLngLat(center), zoom, bearing, pitch, bounds });
  }

  // Not on `onDidFinishLoadingMap`, which waits for tiles that never come without a signal.
  async function handleStyleLoaded(): Promise<void> {
    if (!map.current || !camera.current) return;
    onReady(nativeEngine(map.current, camera.current));
    reportViewport(await map.current.getViewState());
  }

  return (
    <NativeMap
      ref={map}
      mapStyle={styleJson}
      accessibilityLabel={accessibilityLabel}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      touchRotate={interactive}
      touchPitch={interactive}
      onDidFinishLoadingStyle={() => void handleStyleLoaded()}
      onPress={({ nativeEvent }) => onTap(fromLngLat(nativeEvent.lngLat), nativeEvent.point)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove?.()}
      onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
    >
      <Camera ref={camera} initialViewState={initialViewState} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      {children}
    </NativeMap>
  );
}
