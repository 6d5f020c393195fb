import type { Terrain } from "@gratweg/core/terrain/terrain";
import { CopyRoll, type Copies } from "./copies";
import { readBlocks, type Extract } from "./extract";
import { IdRoll } from "./id-roll";
import { NodeStore } from "./node-store";
import type { BlobPlace } from "./pbf-blobs";
import type { PbfNodes } from "./pbf-elements";
import { TerrainCoverage } from "./terrain-coverage";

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
  /** Their ids. Their positions follow in the second reading. */
  nodes: NodeStore;
  ways: Copies;
  relations: Copies;
}

export async function surveyExtracts(
  extracts: Extract[],
  terrain: Terrain,
  onBlock: (place: BlobPlace) => void,
): Promise<Survey> {
  const rolls = { nodes: new IdRoll(), ways: new CopyRoll(), relations: new CopyRoll() };
  const surveyedExtracts: SurveyedExtract[] = [];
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
        addNodes(rolls.nodes, nodes);
        surveyed.coverage.sample(nodes);
      }
      for (const way of ways) rolls.ways.add(way, extract);
      for (const relation of relations) rolls.relations.add(relation, extract);

      if (nodeGroups.length > 0) surveyed.nodeBlocks.push(place);
      if (ways.length > 0) surveyed.wayBlocks.push(place);
      if (relations.length > 0) surveyed.relationBlocks.push(place);
      const elements = nodeGroups.reduce((sum, { ids }) => sum + ids.length, ways.length + relations.length);
      surveyed.endsOnFullBlock = elements === fullest;
      fullest = Math.max(fullest, elements);
      onBlock(place);
    }
    surveyedExtracts.push(surveyed);
  }
  return {
    extracts: surveyedExtracts,
    nodes: new NodeStore(rolls.nodes),
    ways: rolls.ways.sorted(),
    relations: rolls.relations.sorted(),
  };
}

function addNodes(roll: IdRoll, { ids, versions }: PbfNodes): void {
  const hasVersions = versions.length === ids.length;
  for (let index = 0; index < ids.length; index++) roll.add(ids[index]!, hasVersions ? versions[index]! : 0);
}
