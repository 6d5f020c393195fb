import {
  getContourTile,
  getFeatureTile,
  getGlyphs,
  getMapInfo,
  getMapStyle,
  getOutside,
  getReliefTile,
  getSpriteIndex,
  getSpriteSheet,
  regionSchema,
} from "@gratweg/core/contract/map";
import { buildMapStyle } from "@gratweg/core/map/style/map-style";
import type { Tile } from "@gratweg/core/map/tile";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { featureTilesPack } from "./feature-tiles-pack";
import { Gzipped, MapFiles } from "./map-files";
import { regionPack } from "./region-pack";
import { terrainPack } from "./terrain-pack";
import { contourTileTask } from "./tiles/contour-tile";
import { drawGlyphs } from "./tiles/glyphs";
import { outsideOf } from "./tiles/outside";
import { reliefTileTask } from "./tiles/relief-tile";
import { drawSpriteSheet, spriteIndex } from "./tiles/sprites";

export function mapRouter({ config, packs, workers }: ServerContext): Handler[] {
  const files = new MapFiles(packs);

  async function featureTile(tile: Tile): Promise<Gzipped | Uint8Array> {
    const stored = packs.find(regionPack) && (await packs.require(featureTilesPack)(tile));
    return stored ? new Gzipped(stored) : new Uint8Array();
  }

  return [
    handle(getMapInfo, () => ({
      region: regionSchema.nullable().parse(packs.find(regionPack) ?? null),
      hasGoogleBase: config.GOOGLE_MAPS_API_KEY !== undefined,
      terrainCredit: config.TERRAIN_CREDIT,
    })),
    files.handle(getMapStyle, ({ theme }) => buildMapStyle({ baseUrl: config.PUBLIC_URL, theme })),
    files.handle(getFeatureTile, featureTile, featureTilesPack),
    files.handle(getOutside, () => outsideOf(packs.find(regionPack)), regionPack),
    files.handle(getReliefTile, (tile, caller) => workers.run(reliefTileTask, tile, { caller }), terrainPack),
    files.handle(getContourTile, (tile, caller) => workers.run(contourTileTask, tile, { caller }), terrainPack),
    files.handle(getGlyphs, ({ fontstack, range }) => drawGlyphs(fontstack, parseInt(range))),
    files.handle(getSpriteIndex, spriteIndex),
    files.handle(getSpriteSheet, drawSpriteSheet),
  ];
}
