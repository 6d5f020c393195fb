import { useStore } from "jotai";
import { isPlanningAtom } from "@/atoms/draft-atom";
import { selectedSpotAtom } from "@/atoms/places-atom";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { waypointAt, type Spot } from "@/utils/places/spot";

/** What picking a place does on the Map tab: it joins the route that is being planned, or else gets its card. */
export function usePickOnMap(): (spot: Spot) => void {
  const store = useStore();
  const { place } = useDraftEdits();
  return (spot) => (store.get(isPlanningAtom) ? place(waypointAt(spot)) : store.set(selectedSpotAtom, spot));
}
