import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { selectedSpotAtom } from "@/atoms/places-atom";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { TRAIL_ZOOM } from "@/utils/map/camera";
import type { Spot } from "@/utils/places/spot";

/** Goes to the Map tab from any screen, and shows the spot there with its card. */
export function useShowSpot(): (spot: Spot) => void {
  const navigation = useNavigation();
  const select = useSetAtom(selectedSpotAtom);
  const showOnMap = useShowOnMap();
  return (spot) => {
    select(spot);
    showOnMap({ center: spot, zoom: TRAIL_ZOOM });
    navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  };
}
