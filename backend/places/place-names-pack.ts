import type { NameIndex } from "@gratweg/core/places/search/name-index";
import type { PackKind } from "../packs/packs";

/** Its entries are in the order of the places pack. */
export const placeNamesPack: PackKind<NameIndex, NameIndex> = {
  name: "place-names",
  title: "map",
  format: 1,
  open: (data) => data,
};
