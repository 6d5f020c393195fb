import type { Terrain } from "@gratweg/core/terrain/terrain";
import { readBlocks, type Extract } from "./extract";
import { IdTable } from "./id-table";
import type { BlobPlace } from "./pbf-blobs";
import type { PbfNodes } from "./pbf-elements";
import { Relations } from "./relations";
import { TerrainCoverage } from "./terrain-coverage";
import { editionOf, WayCopies } from "./way-copies";

export interface SurveyedExtract extends Extract {
  nodeBlocks: BlobPlace[];
  wayBlocks: BlobPlace[];
  relationBlocks: BlobPlace[];
  /** Writers fill each block to the same number of elements, so a whole file's last one is hardly ever full. */
  endsOnFullBlock: boolean;
  coverage: TerrainCoverage;
}

/** What must be known of all extracts before the first element can be handed on. */
export interface Survey {
  extracts: SurveyedExtract[];
  /** Longitude and latitude, in units. */
  nodes: IdTable;
  ways: WayCopies;
  relations: Relations;
}

export async function surveyExtracts(
  extracts: Extract[],
  terrain: Terrain,
  onBlock: (place: BlobPlace) => void,
): Promise<Survey> {
  const survey: Survey = { extracts: [], nodes: new IdTable(), ways: new WayCopies(), relations: new Relations() };
  for (const extract of extracts) {
    const surveyed: SurveyedExtract = {
      ...extract,
      nodeBlocks: [],
      wayBlocks: [],
      relationBlocks: [],
      endsOnFullBlock: false,
      coverage: new TerrainCoverage(terrain, extract.header.bounds),
    };
    let fullest = 0;
    for await (const [block, place] of readBlocks(extract, extract.blocks)) {
      const { nodeGroups, ways, relations } = block;
      for (const nodes of nodeGroups) {
        addNodes(survey.nodes, nodes);
        surveyed.coverage.sample(nodes);
      }
      for (const way of ways) survey.ways.add(way, editionOf(way, extract));
      for (const relation of relations) survey.relations.add(relation, block, editionOf(relation, extract));

      if (nodeGroups.length > 0) surveyed.nodeBlocks.push(place);
      if (ways.length > 0) surveyed.wayBlocks.push(place);
      if (relations.length > 0) surveyed.relationBlocks.push(place);
      const elements = nodeGroups.reduce((sum, { ids }) => sum + ids.length, ways.length + relations.length);
      surveyed.endsOnFullBlock = elements === fullest;
      fullest = Math.max(fullest, elements);
      onBlock(place);
    }
    survey.extracts.push(surveyed);
  }
  survey.nodes.seal();
  survey.ways.seal();
  return survey;
}

function addNodes(table: IdTable, { ids, versions, lons, lats }: PbfNodes): void {
  const hasVersions = versions.length === ids.length;
  for (let index = 0; index < ids.length; index++) {
    table.add(ids[index]!, hasVersions ? versions[index]! : 0, lons[index]!, lats[index]!);
  }
}
