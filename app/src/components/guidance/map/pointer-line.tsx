import { pointerToRoute } from "@gratweg/core/guidance/engine/progress";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { OverlayLayer } from "@/components/map/map-props";
import { BRAND } from "@/constants/theme";
import { featureCollection, lineFeature } from "@/utils/map/geojson";
import type { TourProps } from "../tour-props";

const LAYERS: OverlayLayer[] = [
  {
    id: "route-pointer",
    type: "line",
    layout: { "line-cap": "round" },
    paint: { "line-color": BRAND.red, "line-width": 3, "line-dasharray": [0, 2.5] },
  },
];

/** Dotted, because it shows where the route lies and is no way to walk. */
export function PointerLine({ tour: { course, state } }: TourProps): ReactElement {
  const { status } = state.guidance;
  const away = status === "offRoute" || status === "approaching" ? state.guidance : null;
  const data = useMemo(
    () =>
      featureCollection(
        course && away?.last ? [lineFeature([away.last, pointerToRoute(course, away, away.last).point])] : [],
      ),
    [course, away],
  );
  return <MapOverlay id="route-pointer" level="overLine" data={data} layers={LAYERS} />;
}
