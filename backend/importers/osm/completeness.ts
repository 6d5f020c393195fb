import { counted } from "../counted";
import { BadFile } from "../importer";
import { readBlocks } from "./extract";
import type { IdIndex } from "./id-index";
import { memberWaysOf } from "./members";
import { cutOff } from "./pbf-blobs";
import type { Survey, SurveyedExtract } from "./survey";

/** Mappers leave a few untagged elements behind that nothing uses. */
const MAX_STRAYS = 20;
const MAX_STRAY_NODE_SHARE = 0.01;
const MAX_STRAY_WAY_SHARE = 0.1;

interface Untagged {
  all: number;
  unused: number;
}

/**
 * A PBF file has no end mark, so one that is cut between two blocks still reads well. But it lists nodes, then ways,
 * then relations, and an element without tags is only there for a later one: if many go unused, the end is missing.
 */
export async function assertComplete(extract: SurveyedExtract, { nodes, ways }: Survey): Promise<void> {
  const { file, header, nodeBlocks, wayBlocks, relationBlocks, endsOnFullBlock } = extract;
  if (extract.blocks.length === 0) throw new BadFile(file, "holds no map data: it is cut off, or its region is empty.");
  if (nodeBlocks.length === 0) throw new BadFile(file, "holds no nodes, so nothing in it has a position.");

  const [hasWays, hasRelations] = [wayBlocks.length > 0, relationBlocks.length > 0];
  if (hasRelations && !endsOnFullBlock) return;

  // A home-made file may have nodes to spare. A published one, which has a date, does not.
  if (!hasRelations && (!hasWays || endsOnFullBlock || header.dataAt)) {
    const { all, unused } = await countUntaggedNodes(extract, nodes.index);
    if (unused > (hasWays ? Math.max(MAX_STRAYS, all * MAX_STRAY_NODE_SHARE) : 0)) {
      throw cutOff(file, `the ways of ${counted(unused, "node")} are missing`);
    }
  }
  const { all, unused } = await countUntaggedWays(extract, ways.index);
  if (unused > Math.max(MAX_STRAYS, all * MAX_STRAY_WAY_SHARE)) {
    throw cutOff(file, `the relations of ${counted(unused, "way")} are missing`);
  }
}

async function countUntaggedNodes(extract: SurveyedExtract, nodes: IdIndex): Promise<Untagged> {
  const isUsed = new Uint8Array(nodes.size);
  for await (const [{ ways }] of readBlocks(extract, extract.wayBlocks)) {
    for (const { refs } of ways) for (const id of refs) isUsed[nodes.indexOf(id)] = 1;
  }
  const untagged = { all: 0, unused: 0 };
  for await (const [block] of readBlocks(extract, extract.nodeBlocks)) {
    block.forEachNode((id, _lat, _lon, tags) => {
      if (tags) return;
      untagged.all++;
      if (!isUsed[nodes.indexOf(id)]) untagged.unused++;
    });
  }
  return untagged;
}

async function countUntaggedWays(extract: SurveyedExtract, ways: IdIndex): Promise<Untagged> {
  const isUsed = new Uint8Array(ways.size);
  for await (const [block] of readBlocks(extract, extract.relationBlocks)) {
    for (const relation of block.relations)
      for (const { id } of memberWaysOf(relation, block)) isUsed[ways.indexOf(id)] = 1;
  }
  const untagged = { all: 0, unused: 0 };
  for await (const [block] of readBlocks(extract, extract.wayBlocks)) {
    const withoutTags = block.ways.filter(({ keys }) => keys.length === 0);
    untagged.all += withoutTags.length;
    untagged.unused += withoutTags.filter(({ id }) => !isUsed[ways.indexOf(id)]).length;
  }
  return untagged;
}
