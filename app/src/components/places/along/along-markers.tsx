import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useTheme } from "@/hooks/useTheme";
import { MARKER_CLUSTER, markerLayers, placeFeatures, placeLook } from "../layers/marker-layers";

const TOUCHING = { ...MARKER_CLUSTER, radius: 24 };

/** The huts and the water beside a route. Names and inns are left to the base map. */
export function AlongMarkers({ plan }: Pick<PlanProps, "plan">): ReactElement {
  const { dark } = useTheme();
  const along = usePlacesAlong(plan).data;
  const [hutLayers, waterLayers] = useMemo(() => {
    const look = placeLook(dark);
    // Sources that touch show as one. With their count, they would pass for a numbered waypoint.
    const sources = markerLayers("water-along", { ...look, icon: "water" }).map(({ filter, ...layer }) => layer);
    return [markerLayers("huts-along", look), sources];
  }, [dark]);
  const [huts, water] = useMemo(() => {
    const places = [...(along?.huts ?? []), ...(along?.water ?? [])].map(({ place }) => ({ ...place, name: "" }));
    return ["hut", "water"].map((wanted) => placeFeatures(places.filter(({ type }) => type === wanted)));
  }, [along]);
  return (
    <>
      <MapOverlay id="water-along" level="point" data={water!} layers={waterLayers} cluster={TOUCHING} />
      <MapOverlay id="huts-along" level="point" data={huts!} layers={hutLayers} />
    </>
  );
}
