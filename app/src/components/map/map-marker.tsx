import type { Point } from "@gratweg/core/geo/point";
import type { ReactElement } from "react";
import { MapAnchor } from "./map-anchor";
import type { MapAnchorProps } from "./map-props";
import { MarkerGestures, type MarkerHandlers } from "./marker-gestures";

interface Props extends MarkerHandlers {
  point: Point;
  anchor?: MapAnchorProps["anchor"];
  children: ReactElement;
}

/** A view pinned to the map. For many points, or ones that move at every frame, a `MapOverlay` is far cheaper. */
export function MapMarker({ point, anchor = "center", onPress, onDrop, children }: Props): ReactElement {
  const touchable = Boolean(onPress ?? onDrop);
  return (
    <MapAnchor point={point} anchor={anchor} touchable={touchable}>
      {touchable ? (
        <MarkerGestures point={point} onPress={onPress} onDrop={onDrop}>
          {children}
        </MarkerGestures>
      ) : (
        children
      )}
    </MapAnchor>
  );
}
