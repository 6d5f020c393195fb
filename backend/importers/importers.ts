import { hutListImporter } from "./hut-list/hut-list-importer";
import type { Importer } from "./importer";
import { osmConsumers } from "./osm/consumers";
import { createOsmImporter } from "./osm/osm-importer";
import { raceImporter } from "./races/race-importer";
import { terrainImporter } from "./terrain/terrain-importer";
import { gtfsImporter } from "./gtfs/gtfs-importer";
import { liftStatusImporter } from "./lift-status/lift-status-importer";
import { forecastImporter } from "./forecasts/forecast-importer";
import { snowImporter } from "./snow/snow-importer";
import { avalancheRegionImporter } from "./avalanche/region-importer";
import { bulletinImporter } from "./avalanche/bulletin-importer";

/** In the order in which they run: each may read what those before it wrote. The first to recognise a file takes it. */
export const importers: Importer[] = [
  terrainImporter,
  createOsmImporter(osmConsumers),
  liftStatusImporter,
  raceImporter,
  hutListImporter,
  gtfsImporter,
  forecastImporter,
  snowImporter,
  avalancheRegionImporter,
  bulletinImporter,
];
