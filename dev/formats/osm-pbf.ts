import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { deflateSync } from "node:zlib";
import { NANODEGREES, SUPPORTED_FEATURES, type PbfHeader } from "@gratweg/backend/importers/osm/pbf-header";
import { encodeMessage, encodeNodes, encodeRelations, encodeWays } from "./osm-pbf-blocks";
import type { NodeRecord, RelationRecord, WayRecord } from "./osm-pbf-blocks";

export type { NodeRecord, RelationRecord, WayRecord };

/** Each list is read once and in order, so generators can write a file of any size. */
export interface OsmContents {
  header?: Partial<PbfHeader>;
  nodes: Iterable<NodeRecord>;
  ways?: Iterable<WayRecord>;
  relations?: Iterable<RelationRecord>;
  elementsPerBlock?: number;
}

const USUAL_ELEMENTS_PER_BLOCK = 8000;
/** What the format advises. Readers refuse twice as much. */
const MAX_BLOCK_BYTES = 16 * 1024 * 1024;

export async function writeOsmPbf(path: string, contents: OsmContents): Promise<void> {
  await pipeline(blobsOf(contents), createWriteStream(path));
}

function* blobsOf(contents: OsmContents): Generator<Buffer> {
  const { header = {}, nodes, ways = [], relations = [], elementsPerBlock = USUAL_ELEMENTS_PER_BLOCK } = contents;
  yield deflatedBlob("OSMHeader", encodeHeader(header));
  for (const batch of batchesOf(nodes, elementsPerBlock)) yield* dataBlobs(batch, encodeNodes);
  for (const batch of batchesOf(ways, elementsPerBlock)) yield* dataBlobs(batch, encodeWays);
  for (const batch of batchesOf(relations, elementsPerBlock)) yield* dataBlobs(batch, encodeRelations);
}

function* dataBlobs<Item>(items: Item[], encode: (items: Item[]) => Uint8Array): Generator<Buffer> {
  const block = encode(items);
  if (block.length < MAX_BLOCK_BYTES || items.length === 1) yield deflatedBlob("OSMData", block);
  else for (const half of batchesOf(items, Math.ceil(items.length / 2))) yield* dataBlobs(half, encode);
}

function* batchesOf<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
  const batch: Item[] = [];
  for (const item of items) if (batch.push(item) === size) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

function encodeHeader(header: Partial<PbfHeader>): Uint8Array {
  const { bounds, source, dataAt, updatesUrl, requiredFeatures = SUPPORTED_FEATURES, optionalFeatures = [] } = header;
  return encodeMessage((pbf) => {
    if (bounds) {
      const [west, south, east, north] = bounds;
      const sides = [west, east, north, south].map((degrees) => Math.round(degrees * NANODEGREES));
      pbf.writeMessage(1, () => sides.forEach((side, index) => pbf.writeSVarintField(index + 1, side)), null);
    }
    for (const feature of requiredFeatures) pbf.writeStringField(4, feature);
    for (const feature of optionalFeatures) pbf.writeStringField(5, feature);
    pbf.writeStringField(16, "Gratweg");
    if (source) pbf.writeStringField(17, source);
    if (dataAt) pbf.writeVarintField(32, Math.floor(dataAt.getTime() / 1000));
    if (updatesUrl) pbf.writeStringField(34, updatesUrl);
  });
}

function deflatedBlob(type: string, block: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: 1 }));
  });
  return frameBlob(type, blob);
}

export function frameBlob(type: string, blob: Uint8Array): Buffer {
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}
