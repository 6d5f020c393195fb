import { readFileSync } from "node:fs";
import { frameBlob } from "@gratweg/dev/formats/osm-pbf";
import { encodeMessage, encodeNodes, encodeRelations, encodeWays } from "@gratweg/dev/formats/osm-pbf-blocks";
import { mutationsOf } from "@gratweg/test/support/mutations";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import { describe, expect, it } from "vitest";
import { terrainPack } from "../../../map/terrain-pack";
import { Packs } from "../../../packs/packs";
import { BadFile } from "../../importer";
import { listBlobs } from "../pbf-blobs";
import { SAMPLE_SOURCE } from "../pbf-header";
import { extractOf, levelTerrain, nodesOf, PATH, readOsm } from "./read-osm";

const small = {
  nodes: [...nodesOf(1, 2), { id: 3, lat: 47.2, lon: 9.6, tags: { natural: "peak" } }],
  ways: [{ id: 1, nodeIds: [1, 2, 3, 1], tags: PATH }],
  relations: [{ id: 1, tags: { type: "multipolygon" }, members: [{ type: "way", id: 1, role: "outer" }] }],
};
const readBytes = (bytes) => readOsm([scratchFile("bad.osm.pbf", bytes)]);
const headerAlone = readFileSync(await extractOf({ nodes: [] }));
const blobOf = (field, block) =>
  frameBlob(
    "OSMData",
    encodeMessage((pbf) => pbf.writeBytesField(field, block)),
  );

async function cutsBetweenBlocks(path) {
  const bytes = readFileSync(path);
  const places = await listBlobs({ path, name: path, bytes: bytes.length });
  return places.slice(0, -1).map((place) => bytes.subarray(0, place.offset + place.bytes));
}

describe("a file that cannot be imported is named with its cause", () => {
  it.each([
    ["is empty", ""],
    ["is not an OpenStreetMap PBF file", "<!DOCTYPE html><title>404</title>"],
    ["is compressed with Zstandard", Buffer.concat([headerAlone, blobOf(7, Buffer.alloc(9))])],
    ["holds no nodes", Buffer.concat([headerAlone, blobOf(1, encodeWays(small.ways))])],
    ["is damaged", Buffer.concat([headerAlone, blobOf(1, encodeNodes([{ id: 1, lat: 91, lon: 0 }]))])],
    ["is damaged", Buffer.concat([headerAlone, Buffer.alloc(4096)])],
  ])("%s", async (cause, bytes) => {
    await expect(readBytes(bytes)).rejects.toThrow(`bad.osm.pbf: ${cause}`);
  });

  it.each([
    ["is a history file", { requiredFeatures: ["HistoricalInformation"] }],
    ['needs the feature "Future"', { requiredFeatures: ["Future"] }],
    ["LocationsOnWays", { optionalFeatures: ["LocationsOnWays"] }],
  ])("%s", async (cause, header) => {
    await expect(readOsm([extractOf({ ...small, header })])).rejects.toThrow(cause);
  });

  it("is cut off exactly between two blocks", async () => {
    const ids = Array.from({ length: 130 }, (_, index) => 2 * index + 2);
    const path = await extractOf({
      elementsPerBlock: 50,
      nodes: ids.flatMap((id) => nodesOf(id, id + 1)),
      ways: ids.map((id) => ({ id, nodeIds: [id, id + 1] })),
      relations: ids.map((id) => ({ id, tags: { type: "boundary" }, members: [{ type: "way", id }] })),
    });
    expect((await readOsm([path])).osm.nodeCount).toBe(260);
    for (const cut of await cutsBetweenBlocks(path)) await expect(readBytes(cut)).rejects.toThrow("is cut off");
  });

  it.runIf(hasRealData)("is Liechtenstein without its last block", async () => {
    const cuts = await cutsBetweenBlocks(realData("regions/liechtenstein/liechtenstein-20260702.osm.pbf"));
    await expect(readBytes(cuts.at(-1))).rejects.toThrow("is cut off: the relations of 392 ways are missing");
  });
});

describe("random damage", () => {
  it("to a compressed file is refused, or changes nothing that is read", async () => {
    const file = readFileSync(await extractOf(small));
    const { nodes, ways } = await readBytes(file);
    for (const damaged of mutationsOf(file, 100)) {
      await readBytes(damaged).then(
        (read) => expect([read.nodes, read.ways]).toEqual([nodes, ways]),
        (error) => expect(error).toBeInstanceOf(BadFile),
      );
    }
  });

  it("to blocks without a checksum is refused, or gives points on the earth", async () => {
    const blocks = [encodeNodes(small.nodes), encodeWays(small.ways), encodeRelations(small.relations)];
    for (const damaged of mutationsOf(Buffer.concat(blocks.map((block) => blobOf(1, block))), 100)) {
      await readBytes(Buffer.concat([headerAlone, damaged])).then(
        ({ ways }) => expect(ways.every((way) => way.coordinates.every((value) => Math.abs(value) <= 180))).toBe(true),
        (error) => expect(error).toBeInstanceOf(BadFile),
      );
    }
  });
});

describe("terrain under the map", () => {
  it("is required, and the missing tiles are named", async () => {
    const message = /region.osm.pbf: there is no terrain for this region.*N47E009/;
    await expect(readOsm([extractOf(small)], new Packs())).rejects.toThrow(message);
    await expect(readOsm([extractOf(small)], await levelTerrain([1, 42, 2, 43]))).rejects.toThrow(message);
  });

  it("may miss a part, which the summary names", async () => {
    const nodes = [...small.nodes, { id: 4, lat: 32.7, lon: -16.9 }];
    const { summary, osm } = await readOsm([extractOf({ ...small, nodes })]);
    expect(summary).toMatch(/About 25 % of region.osm.pbf has no terrain.*N32W017/);
    expect(osm.terrain.heightAt(32.7, -16.9)).toBeNaN();
  });

  it("is never the sample valley's invented one, for a real map", async () => {
    const { packs, osm } = await readOsm([extractOf({ ...small, header: { source: SAMPLE_SOURCE } })]);
    expect(osm.isSample).toBe(true);
    await expect(readOsm([extractOf(small)], packs)).rejects.toThrow("there is no terrain");
    expect((await levelTerrain([1, 42, 2, 43], packs)).require(terrainPack).heightAt(47.1, 9.5)).toBeNaN();
  });
});
