import type { PackKind } from "../packs/packs";
import type { TerrainData } from "../terrain/terrain-data";
import { TerrainModel } from "../terrain/terrain-model";

export const terrainPack: PackKind<TerrainData, TerrainModel> = {
  name: "terrain",
  title: "terrain",
  format: 1,
  open: (data, directory) => new TerrainModel(data, directory),
};
