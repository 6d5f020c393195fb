import type { Terrain } from "@gratweg/core/terrain/terrain";
import { TerrainModel } from "../../terrain/terrain-model";
import { BadFile, type Importer, type ImportRun, type InputFile } from "../importer";
import { findStoredTerrain, mapHeightsPack } from "../terrain/stored-terrain";
import { blockProgress } from "./block-progress";
import { assertComplete } from "./completeness";
import { inReadingOrder, openExtract, type Extract } from "./extract";
import { Feed } from "./feed";
import type { CreateOsmConsumer, OsmConsumer } from "./osm-consumer";
import { SAMPLE_SOURCE } from "./pbf-header";
import { summarise } from "./summary";
import { surveyExtracts, type SurveyedExtract } from "./survey";

/** Points come in no order of place, so the import may hold up to 1.6 GB of terrain: the Alps at one arc-second. */
const CACHED_TERRAIN_TILES = 12_000;
const MAX_SHARE_WITHOUT_TERRAIN = 0.5;
const NO_TERRAIN: Terrain = { heightAt: () => NaN };

export function createOsmImporter(consumerFactories: CreateOsmConsumer[]): Importer {
  return {
    title: "OpenStreetMap (.osm.pbf)",
    recognises: ({ name }) => /\.pbf$/i.test(name),
    async run(files, run) {
      // Reading is a function of its own, so that the nodes' memory is free again while the consumers finish.
      const { consumers, summary } = await readExtracts(files, run, consumerFactories);
      // Each is let go once it has finished, and with it all that it gathered.
      while (consumers.length > 0) summary.push(...(await consumers.shift()!.finish()));
      return summary;
    },
  };
}

async function readExtracts(
  files: InputFile[],
  run: ImportRun,
  consumerFactories: CreateOsmConsumer[],
): Promise<{ consumers: OsmConsumer[]; summary: string[] }> {
  const opened: Extract[] = [];
  for (const file of files) opened.push(await openExtract(file));
  const extracts = inReadingOrder(opened);
  const isSample = extracts.some(({ header }) => header.source === SAMPLE_SOURCE);
  const dataAt = extracts.find(({ header }) => header.dataAt)?.header.dataAt ?? null;

  const stored = findStoredTerrain(run.packs);
  const isUsable = stored && (isSample || !stored.isSample);
  const terrain = isUsable ? new TerrainModel(stored.data, stored.directory, CACHED_TERRAIN_TILES) : NO_TERRAIN;

  const blocks = extracts.flatMap((extract) => extract.blocks);
  const survey = await surveyExtracts(extracts, terrain, blockProgress(run.progress, "Indexing the map", blocks));
  for (const extract of survey.extracts) {
    await assertComplete(extract, survey);
    assertOnTerrain(extract);
  }
  const summary = summarise(survey, files, run.packs.record(mapHeightsPack) !== undefined);
  if (stored) await run.writePack(mapHeightsPack, () => ({ terrainVersion: stored.version, isSample }));

  const consumers: OsmConsumer[] = [];
  const osm = { run, terrain, nodeCount: survey.nodes.index.size, dataAt, isSample };
  for (const create of consumerFactories) consumers.push(await create(osm));
  await new Feed(survey, consumers, run.progress).run();
  return { consumers, summary };
}

function assertOnTerrain({ file, coverage }: SurveyedExtract): void {
  if (coverage.missingShare <= MAX_SHARE_WITHOUT_TERRAIN) return;
  const part = coverage.missingShare === 1 ? "this region" : "most of this region";
  const remedy = `Import it together with HGT or GeoTIFF files that cover ${coverage.missingTiles}.`;
  throw new BadFile(file, `there is no terrain for ${part}, so its trails would have no heights. ${remedy}`);
}
