import { join } from "node:path";
import { SAMPLE_SOURCE } from "@gratweg/backend/importers/osm/pbf-header";
import { writeTerrainGeoTiff } from "../formats/geotiff";
import { writeOsmPbf } from "../formats/osm-pbf";
import { toOsmElements } from "./map/osm-elements";
import { sheetBounds, spotOf, TERRAIN_MARGIN_M } from "./sheet";
import { generateValley } from "./valley";

/** The valley's map and terrain. */
export async function writeRegionFiles(folder: string): Promise<void> {
  const { heights, map } = generateValley();
  await writeOsmPbf(join(folder, "sample-valley.osm.pbf"), {
    header: { bounds: sheetBounds(), source: SAMPLE_SOURCE },
    ...toOsmElements(map),
  });
  const raster = { bounds: sheetBounds(TERRAIN_MARGIN_M - 4 * heights.cellM), arcSeconds: 1 };
  await writeTerrainGeoTiff(join(folder, "sample-valley.tif"), raster, (lat, lon) => {
    const { x, y } = spotOf({ lat, lon });
    return heights.at(x, y);
  });
}
