import { SNOW_COLORS } from "@gratweg/core/conditions/snow-colors";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { OverlayLayer } from "@/components/map/map-props";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { ROUND_LINE, routeLayers, routeWidth } from "@/components/routes/route-layers";
import { useRouteOutlook } from "@/hooks/conditions/useRouteOutlook";
import { temperatureSpans, walkedLines } from "@/utils/conditions/route-paint";
import { featureCollection, lineFeature } from "@/utils/map/geojson";

const SNOW_LAYERS: OverlayLayer[] = [
  {
    id: "snowy-stretch",
    type: "line",
    layout: ROUND_LINE,
    paint: {
      "line-color": SNOW_COLORS.snow,
      "line-width": routeWidth(15),
      "line-opacity": ["case", ["get", "isOutdated"], 0.22, 0.45],
    },
  },
];

const TEMPERATURE_LAYERS: OverlayLayer[] = [
  {
    id: "temperature-line",
    type: "line",
    filter: ["has", "color"],
    layout: ROUND_LINE,
    paint: { "line-color": ["get", "color"], "line-width": routeWidth(0.5) },
  },
  // The colours cover the route's own arrows.
  ...routeLayers("temperature", "white", "white")
    .filter(({ type }) => type === "symbol")
    .map((layer): OverlayLayer => ({ ...layer, filter: ["!", ["has", "color"]] })),
];

/** Colours the route by the temperature at the time of passing, and lays a band under its snowy stretches. */
export function ConditionLines({ plan, timeline }: PlanProps): ReactElement {
  const outlook = useRouteOutlook(plan, timeline).data;
  const { geometry } = plan;
  const [snow, temperature] = useMemo(() => {
    const colored = temperatureSpans(outlook?.weather.passings ?? []);
    const whole = colored.slice(-1).map(({ toM }) => ({ fromM: 0, toM }));
    return [outlook?.snow.stretches ?? [], [...colored, ...whole]].map((spans) =>
      featureCollection(
        spans.flatMap((span) => walkedLines(geometry, timeline, span).map((line) => lineFeature(line, span))),
      ),
    );
  }, [outlook, geometry, timeline]);

  return (
    <>
      <MapOverlay id="snowy-stretches" level="underLine" data={snow!} layers={SNOW_LAYERS} />
      <MapOverlay id="temperature" level="overLine" data={temperature!} layers={TEMPERATURE_LAYERS} />
    </>
  );
}
