import type { Region } from "@gratweg/core/contract/map";
import type { PackKind } from "../packs/packs";
import type { FeatureTable } from "./feature-tables";

export interface ImportedRegion extends Region {
  featureTable: FeatureTable;
}

export const regionPack: PackKind<ImportedRegion, ImportedRegion> = {
  name: "region",
  title: "map",
  format: 1,
  open: (region) => region,
};
