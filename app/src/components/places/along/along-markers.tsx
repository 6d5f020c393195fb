import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useTheme } from "@/hooks/useTheme";
import { clusterLayers, MARKER_CLUSTER, markerLayers, placeFeatures, placeLook } from "../layers/marker-layers";

const TOUCHING = { ...MARKER_CLUSTER, radius: 24 };

/** The huts and the water beside a route. Names and inns are left to the base map. */
export function AlongMarkers({ plan }: Pick<PlanProps, "plan">): ReactElement {
  const { dark } = useTheme();
  const along = usePlacesAlong(plan).data;
  const [hutLayers, waterLayers] = useMemo(() => {
    const { waterText, halo } = MAP_PALETTES[dark ? "dark" : "light"];
    const look = placeLook(dark);
    const clusters = clusterLayers("water-along", waterText, halo);
    return [markerLayers("huts-along", look), [...markerLayers("water-along", look), ...clusters]];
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
