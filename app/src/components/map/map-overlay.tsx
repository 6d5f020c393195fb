import type { ReactElement } from "react";
import type { MapTap } from "@/utils/map/map-types";
import type { MapSourceProps } from "./map-props";
import { MapSource } from "./map-source";
import { MapTarget } from "./map-target";

interface Props extends MapSourceProps {
  /** Makes the overlay tappable. A tap on a cluster zooms in and is not passed on. */
  onPress?: (tap: MapTap) => void;
}

export function MapOverlay({ onPress, ...source }: Props): ReactElement {
  return (
    <>
      <MapSource key={source.id} {...source} />
      {onPress && <MapTarget layerIds={source.layers.map(({ id }) => id)} level={source.level} onPress={onPress} />}
    </>
  );
}
