import { join } from "node:path";
import { SAMPLE_SOURCE } from "@gratweg/backend/importers/osm/pbf-header";
import { writeTerrainGeoTiff } from "../formats/geotiff";
import { writeOsmPbf } from "../formats/osm-pbf";
import { toOsmElements } from "./map/osm-elements";
import { sheetBounds, spotOf, TERRAIN_MARGIN_M } from "./sheet";
import { heightAround, SURROUNDINGS_M } from "./terrain/surroundings";
import { generateValley } from "./valley";

const TERRAIN_FILES = {
  "sample-valley.tif": { bounds: sheetBounds(TERRAIN_MARGIN_M), arcSeconds: 1 },
  "sample-surroundings.tif": { bounds: sheetBounds(SURROUNDINGS_M), arcSeconds: 3 },
};

/** The valley's map and terrain. */
export async function writeRegionFiles(folder: string): Promise<void> {
  const { heights, map } = generateValley();
  await writeOsmPbf(join(folder, "sample-valley.osm.pbf"), {
    header: { bounds: sheetBounds(), source: SAMPLE_SOURCE },
    ...toOsmElements(map),
  });
  for (const [name, raster] of Object.entries(TERRAIN_FILES)) {
    await writeTerrainGeoTiff(join(folder, name), raster, (lat, lon) => heightAround(heights, spotOf({ lat, lon })));
  }
}
