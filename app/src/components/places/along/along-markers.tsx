import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { PlanProps } from "@/components/routes/planner/plan-props";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";
import { useTheme } from "@/hooks/useTheme";
import { markerLayers, placeFeatures, placeLook } from "../layers/marker-layers";

/** The huts and the water beside a route. Inns are left to the base map, or they would bury each village. */
export function AlongMarkers({ plan }: Pick<PlanProps, "plan">): ReactElement {
  const { dark } = useTheme();
  const along = usePlacesAlong(plan).data;
  const layers = useMemo(() => markerLayers("along", placeLook(dark)), [dark]);
  const data = useMemo(() => {
    const places = [...(along?.water ?? []), ...(along?.huts ?? [])].map(({ place }) => place);
    return placeFeatures(places.filter(({ type }) => type !== "inn"));
  }, [along]);
  return <MapOverlay id="along" level="point" data={data} layers={layers} />;
}
