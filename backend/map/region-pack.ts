import type { Region } from "@gratweg/core/contract/map";
import type { PackKind } from "../packs/packs";

export const regionPack: PackKind<Region, Region> = {
  name: "region",
  title: "map",
  format: 1,
  open: (region) => region,
};
