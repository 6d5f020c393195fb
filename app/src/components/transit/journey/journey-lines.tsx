import type { Journey } from "@gratweg/core/contract/journeys";
import { MAP_FONTS } from "@gratweg/core/map/fonts";
import { pointsOf, ridesOf } from "@gratweg/core/transit/journey/chosen";
import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { OverlayLayer } from "@/components/map/map-props";
import { ROUND_LINE } from "@/components/routes/route-layers";
import { useTheme } from "@/hooks/useTheme";
import { featureCollection, lineFeature, pointFeature } from "@/utils/map/geojson";

interface Props {
  journey: Journey;
}

/** Rides as a solid line from stop to stop, walks dotted, and the stops at which one gets on or off by name. */
export function JourneyLines({ journey }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const data = useMemo(() => featuresOf(journey), [journey]);
  const layers = useMemo(() => layersOf(tones.info.text, colors.surface), [tones, colors]);
  return <MapOverlay id="journey" level="point" data={data} layers={layers} />;
}

function featuresOf(journey: Journey): FeatureCollection {
  const rides = ridesOf(journey).map(({ calls }) => calls);
  const stops = new Map(rides.flatMap((calls) => [calls[0]!, calls.at(-1)!]).map((call) => [call.stopId, call]));
  return featureCollection([
    ...journey.legs.map((leg) => lineFeature(pointsOf(leg), { part: leg.type })),
    ...rides.flatMap((calls) => calls.slice(1, -1)).map((call) => pointFeature(call, { part: "passed" })),
    ...[...stops.values()].map((call) => pointFeature(call, { part: "stop", name: call.name })),
  ]);
}

function layersOf(ink: string, ground: string): OverlayLayer[] {
  const only = (...parts: string[]): ExpressionSpecification => ["in", ["get", "part"], ["literal", parts]];
  const line = { type: "line", layout: ROUND_LINE } as const;
  return [
    { ...line, id: "journey-casing", filter: only("ride", "walk"), paint: { "line-color": ground, "line-width": 8 } },
    { ...line, id: "journey-rides", filter: only("ride"), paint: { "line-color": ink, "line-width": 5 } },
    {
      ...line,
      id: "journey-walks",
      filter: only("walk"),
      paint: { "line-color": ink, "line-width": 4.5, "line-dasharray": [0, 1.6] },
    },
    {
      id: "journey-passed",
      type: "circle",
      filter: only("passed"),
      paint: { "circle-radius": 1.5, "circle-color": ground },
    },
    {
      id: "journey-stops",
      type: "circle",
      filter: only("stop"),
      paint: { "circle-radius": 4.5, "circle-color": ground, "circle-stroke-width": 3, "circle-stroke-color": ink },
    },
    {
      id: "journey-names",
      type: "symbol",
      filter: only("stop"),
      layout: {
        "text-field": ["get", "name"],
        "text-font": [MAP_FONTS.bold],
        "text-size": 12,
        "text-max-width": 7,
        "text-variable-anchor": ["bottom", "top", "left", "right"],
        "text-radial-offset": 0.9,
      },
      paint: { "text-color": ink, "text-halo-color": ground, "text-halo-width": 2 },
    },
  ];
}
