import { useEffect } from "react";
import { useMap, type TapTarget } from "./map-context";

/** Takes the taps on some of the map's layers, such as the base map's summits. */
export function MapTarget({ layerIds, level, onPress }: TapTarget): null {
  const { tapTargets } = useMap();
  useEffect(() => {
    const target = { layerIds, level, onPress };
    tapTargets.add(target);
    return () => void tapTargets.delete(target);
  }, [tapTargets, layerIds, level, onPress]);
  return null;
}
