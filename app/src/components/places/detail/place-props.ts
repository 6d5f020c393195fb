import type { PlaceDetail } from "@gratweg/core/contract/places";

export interface PlaceProps {
  place: PlaceDetail;
}
