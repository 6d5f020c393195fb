import type { ReactElement } from "react";
import { usePosition } from "@/hooks/usePosition";
import { MapDot } from "./map-dot";

export const POSITION_BLUE = "#1A73E8";

export function OwnPosition(): ReactElement {
  const { position } = usePosition();
  return <MapDot id="own-position" point={position} color={POSITION_BLUE} />;
}
