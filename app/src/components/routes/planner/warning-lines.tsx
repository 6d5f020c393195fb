import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { OverlayLayer } from "@/components/map/map-props";
import { BRAND } from "@/constants/theme";
import { featureCollection, lineFeature } from "@/utils/map/geojson";
import { ROUND_LINE, routeWidth } from "../route-layers";
import type { PlanProps } from "./plan-props";

const LAYERS: OverlayLayer[] = [
  {
    id: "warning-band",
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": BRAND.yellow, "line-width": routeWidth() },
  },
  {
    id: "warning-stripes",
    type: "line",
    layout: { "line-join": "round" },
    paint: { "line-color": BRAND.ink, "line-width": routeWidth(), "line-dasharray": [0.6, 1] },
  },
];

/** Stripes the parts of the route that carry a warning, pushing sections among them. */
export function WarningLines({ plan: { warnings, geometry } }: Pick<PlanProps, "plan">): ReactElement {
  const data = useMemo(
    () => featureCollection(warnings.map(({ fromIdx, toIdx }) => lineFeature(geometry.slice(fromIdx, toIdx + 1)))),
    [warnings, geometry],
  );
  return <MapOverlay id="warnings" level="overLine" data={data} layers={LAYERS} />;
}
