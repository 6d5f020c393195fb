import { PlaceIndex, type PlaceIndexData } from "@gratweg/core/places/place-index";
import type { PackKind } from "../packs/packs";

export const placesPack: PackKind<PlaceIndexData, PlaceIndex> = {
  name: "places",
  title: "map",
  format: 1,
  open: (data) => new PlaceIndex(data),
};
