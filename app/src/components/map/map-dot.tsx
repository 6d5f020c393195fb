import type { Point } from "@gratweg/core/geo/point";
import { useMemo, type ReactElement } from "react";
import { featureCollection, pointFeature } from "@/utils/map/geojson";
import { MapOverlay } from "./map-overlay";
import type { OverlayLayer } from "./map-props";

interface Props {
  id: string;
  /** Null hides it. */
  point: Point | null;
  color: string;
  rim?: string;
}

/** One point with a halo, cheap enough to move at every frame. */
export function MapDot({ id, point, color, rim = "#FFFFFF" }: Props): ReactElement {
  const data = useMemo(() => featureCollection(point ? [pointFeature(point)] : []), [point]);
  const layers = useMemo(
    (): OverlayLayer[] => [
      {
        id: `${id}-halo`,
        type: "circle",
        paint: { "circle-radius": 17, "circle-color": color, "circle-opacity": 0.25 },
      },
      {
        id: `${id}-dot`,
        type: "circle",
        paint: { "circle-radius": 6.5, "circle-color": color, "circle-stroke-width": 2.5, "circle-stroke-color": rim },
      },
    ],
    [id, color, rim],
  );
  return <MapOverlay id={id} level="top" data={data} layers={layers} />;
}
