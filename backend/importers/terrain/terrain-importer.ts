import { terrainPack } from "../../map/terrain-pack";
import { counted } from "../counted";
import type { Importer } from "../importer";
import { findStoredTerrain } from "./stored-terrain";
import { forEachRaster, isTerrainFile } from "./terrain-files";
import { TerrainWriter } from "./terrain-writer";

export const terrainImporter: Importer = {
  title: "terrain (.hgt, .hgt.zip, .hgt.gz, GeoTIFF)",
  recognises: isTerrainFile,

  async run(files, run) {
    const before = findStoredTerrain(run.packs);
    const resolutions = new Set<number>();
    let damagedTiles = 0;
    await run.writePack(terrainPack, async (directory) => {
      const writer = new TerrainWriter(directory);
      if (before && !before.isSample) damagedTiles = await writer.inherit(before.data, before.directory);
      for (const [index, file] of files.entries()) {
        run.progress("Reading terrain", index / files.length);
        await forEachRaster(file, async (raster) => void resolutions.add(await writer.add(raster)));
      }
      run.progress("Filling voids and making overviews");
      return writer.finish();
    });

    const spacings = [...resolutions].sort((a, b) => a - b).join(" and ");
    const outcome = before?.isSample ? ", in place of the sample valley's" : ", added to the terrain already there";
    const summary = [`Terrain: ${counted(files.length, "file")} at ${spacings} m${before ? outcome : ""}`];
    if (damagedTiles > 0) {
      summary.push(`Dropped ${counted(damagedTiles, "damaged tile")} of the earlier terrain: import its files again.`);
    }
    return summary;
  },

  closingRemarks: ({ packs }) =>
    findStoredTerrain(packs)?.isNewerThanMap
      ? ["Relief uses this terrain at once. Trails and places keep their heights until you import the map again."]
      : [],
};
