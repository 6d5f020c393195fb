import { writeTerrainGeoTiff } from "@gratweg/dev/formats/geotiff";
import { writeOsmPbf } from "@gratweg/dev/formats/osm-pbf";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import { runImporter } from "../../__tests__/run-importer";
import { terrainImporter } from "../../terrain/terrain-importer";
import { createOsmImporter } from "../osm-importer";

export const PATH = { highway: "path" };
let usualTerrain;

export async function levelTerrain(bounds, earlier?) {
  const path = scratchFile("level.tif");
  await writeTerrainGeoTiff(path, { bounds, arcSeconds: 60 }, () => 1000);
  return (await runImporter(terrainImporter, [path], earlier)).packs;
}

export const nodesOf = (...ids) => ids.map((id) => ({ id, lat: 47.1, lon: 9.5 + id / 1e4 }));

export async function extractOf(contents, name = "region.osm.pbf") {
  const path = scratchFile(name);
  await writeOsmPbf(path, contents);
  return path;
}

/** All that a consumer is given. Unless other packs are named, there is terrain in N47E009. */
export async function readOsm(paths, packs?) {
  const seen = { nodes: [], ways: [], multipolygons: [], osm: undefined };
  const record = (osm) => {
    seen.osm = osm;
    return {
      node: (node) => seen.nodes.push(node),
      way: (way) => seen.ways.push(way),
      multipolygon: (multipolygon) => seen.multipolygons.push(multipolygon),
      finish: async () => [],
    };
  };
  const earlier = packs ?? (await (usualTerrain ??= levelTerrain([9, 47, 10, 48])));
  const result = await runImporter(createOsmImporter([record]), await Promise.all(paths), earlier);
  return { ...result, ...seen, lines: seen.ways.map(({ nodeIds }) => [...nodeIds].join(" ")) };
}
