import { terrainPack } from "../../map/terrain-pack";
import type { PackKind, Packs } from "../../packs/packs";
import type { TerrainData } from "../../terrain/terrain-data";

interface MapHeights {
  terrainVersion: string;
  isSample: boolean;
}

/** Records which terrain the map took its heights from. */
export const mapHeightsPack: PackKind<MapHeights, MapHeights> = {
  name: "map-heights",
  title: "map",
  format: 1,
  open: (data) => data,
};

export interface StoredTerrain {
  data: TerrainData;
  directory: string;
  version: string;
  /** The sample valley's heights are invented, and must never lie under a real map. */
  isSample: boolean;
  isNewerThanMap: boolean;
}

export function findStoredTerrain(packs: Packs): StoredTerrain | undefined {
  const pack = packs.record(terrainPack);
  if (pack?.format !== terrainPack.format) return undefined;
  const map = packs.find(mapHeightsPack);
  return {
    data: pack.data as TerrainData,
    directory: pack.directory,
    version: pack.version,
    isSample: map?.terrainVersion === pack.version && map.isSample,
    isNewerThanMap: map !== undefined && map.terrainVersion !== pack.version,
  };
}
