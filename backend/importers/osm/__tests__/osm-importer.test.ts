import { frameBlob } from "@gratweg/dev/formats/osm-pbf";
import { encodeMessage } from "@gratweg/dev/formats/osm-pbf-blocks";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { scratchFile } from "@gratweg/test/support/scratch-folder";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { IdRoll } from "../id-roll";
import { extractOf, nodesOf, PATH, readOsm } from "./read-osm";

const [MARCH, JULY] = [new Date("2026-03-01T00:00:00Z"), new Date("2026-07-01T00:00:00Z")];
const member = (id, role = "") => ({ type: "way", id, role });
const trail = (nodeIds, more = {}) => ({ id: 1, nodeIds, tags: PATH, ...more });

describe("one extract", () => {
  it("gives tagged nodes and ways, with ids beyond 32 bits, any text, and each way's routes", async () => {
    const tags = { name: "Pfälzerhütte 🏔", constructor: "", note: "a=b;c" };
    const hut = { id: 13_000_000_001, lat: 47.0712345, lon: 9.6134567, tags };
    const route = { type: "route", route: "hiking" };
    const { nodes, ways, osm } = await readOsm([
      extractOf({
        header: { dataAt: JULY },
        nodes: [...nodesOf(-5), hut],
        ways: [trail([hut.id, -5], { id: 2 ** 33 }), { id: 2 ** 34, nodeIds: [-5, hut.id] }],
        relations: [
          { id: 1, tags: route, members: [member(2 ** 33), member(2 ** 33)] },
          { id: 2, tags: route, members: [{ type: "node", id: 2 ** 33 }] },
        ],
      }),
    ]);
    expect(nodes).toEqual([hut]);
    expect(ways).toMatchObject([{ id: 2 ** 33, tags: PATH, routes: [route] }]);
    expect([...ways[0].coordinates]).toEqual([hut.lon, hut.lat, 9.4995, 47.1]);
    expect([...ways[0].nodeIndexes].sort()).toEqual([0, 1]);
    expect(osm).toMatchObject({ nodeCount: 2, dataAt: JULY, isSample: false });
  });

  it("reads plain nodes in an uncompressed block with its own granularity and offsets", async () => {
    const wrap = (field, bytes) => encodeMessage((pbf) => pbf.writeBytesField(field, bytes));
    const node = encodeMessage((pbf) => {
      pbf.writeSVarintField(1, 7);
      pbf.writePackedVarint(2, [1]);
      pbf.writePackedVarint(3, [2]);
      pbf.writeSVarintField(8, 250_000);
      pbf.writeSVarintField(9, 10_500_000);
    });
    const block = encodeMessage((pbf) => {
      pbf.writeBytesField(1, Buffer.concat(["", "natural", "peak"].map((text) => wrap(1, Buffer.from(text)))));
      pbf.writeBytesField(2, wrap(1, node));
      pbf.writeVarintField(17, 1000);
      pbf.writeVarintField(19, 47e9);
      pbf.writeVarintField(20, -1e9);
    });
    const header = frameBlob("OSMHeader", wrap(1, wrap(4, Buffer.from("OsmSchema-V0.6"))));
    const { nodes } = await readOsm([
      scratchFile("A.PBF", Buffer.concat([header, frameBlob("OSMData", wrap(1, block))])),
    ]);
    expect(nodes).toEqual([{ id: 7, lat: 47.25, lon: 9.5, tags: { natural: "peak" } }]);
  });

  it("reads a written file whose elements are too large for one block", async () => {
    const ways = [1, 2, 3].map((id) => trail([1, 2], { id, tags: { note: String(id).repeat(12e6) } }));
    expect((await readOsm([extractOf({ nodes: nodesOf(1, 2), ways })])).lines).toHaveLength(3);
  });

  it("never bridges the missing nodes of a trail, but keeps a cut forest closed", async () => {
    const nodeIds = [9, 1, 2, 3, 4, 5, 9];
    const ways = [trail(nodeIds), { id: 2, nodeIds, tags: { landuse: "forest" } }];
    expect((await readOsm([extractOf({ nodes: nodesOf(1, 2, 4, 5), ways })])).lines).toEqual([
      "1 2",
      "4 5",
      "1 2 4 5 1",
    ]);
  });
});

describe("several extracts", () => {
  it("complete each other's ways, and give what they share once", async () => {
    const gate = { ...nodesOf(2)[0], tags: { barrier: "gate" } };
    const part = (id) => extractOf({ nodes: [gate, ...nodesOf(id)], ways: [trail([1, 2, 3])] });
    const { nodes, lines, osm } = await readOsm([part(3), part(1)]);
    expect([nodes.length, lines, osm.nodeCount]).toEqual([1, ["1 2 3"], 3]);
  });

  it("keep every step of a way that was clipped to each of them", async () => {
    const part = (...ids) => extractOf({ nodes: nodesOf(...ids), ways: [trail(ids, { version: 4 })] });
    expect((await readOsm([part(1, 2, 3, 4), part(3, 4, 5)])).lines).toEqual(["1 2 3 4", "4 5"]);
  });

  it.each([
    ["their dates", { dataAt: MARCH }, { dataAt: JULY }],
    ["the elements' versions", { version: 1 }, { version: 2 }],
  ])("give the newer state, judged by %s, in whatever order they are named", async (_, old, recent) => {
    const state = ({ dataAt, version }, lat, nodeIds, tags) =>
      extractOf({
        header: { dataAt },
        nodes: nodesOf(...nodeIds).map((node) => ({ ...node, lat, version, tags: node.id === 1 ? tags : undefined })),
        ways: [trail(nodeIds, { version })],
        relations: [{ id: 1, version, tags: { type: "route" }, members: tags ? [member(1)] : [] }],
      });
    const paths = [state(old, 47.1, [1, 2, 3], { amenity: "shelter" }), state(recent, 47.2, [1, 4, 3], undefined)];
    for (const order of [paths, paths.toReversed()]) {
      const { nodes, ways, lines } = await readOsm(order);
      expect([nodes, lines, ways[0].coordinates[1], ways[0].routes]).toEqual([[], ["1 4 3"], 47.2, []]);
    }
  });

  it("do not bring a deleted trail back from an older download of the same region", async () => {
    const header = { bounds: [9, 47, 10, 48], updatesUrl: "https://example.org/region-updates" };
    const download = (dataAt, ways, name) =>
      extractOf({ header: { ...header, dataAt }, nodes: nodesOf(1, 2), ways }, name);
    const { lines, summary, osm } = await readOsm([
      download(JULY, [trail([1, 2])], "july.osm.pbf"),
      download(MARCH, [trail([1, 2]), trail([2, 1], { id: 2 })], "march.osm.pbf"),
    ]);
    expect([lines, osm.dataAt]).toEqual([["1 2"], JULY]);
    expect(summary).toContain("Passed over march.osm.pbf");
  });

  it("make one lake of the shores that each holds", async () => {
    const shore = (id, lat) =>
      extractOf({
        nodes: [...nodesOf(1, 9), { id, lat, lon: 9.5005 }],
        ways: [{ id, nodeIds: [1, id, 9] }],
        relations: [{ id: 1, tags: { type: "multipolygon", natural: "water" }, members: [member(id, "outer")] }],
      });
    const { multipolygons } = await readOsm([shore(4, 47.099), shore(5, 47.101)]);
    expect(multipolygons).toMatchObject([{ members: { length: 2 }, polygons: [[{ length: 10 }]] }]);
  });
});

it("an id index agrees with a Map, for ids in any order and repeated", () => {
  const id = fc
    .tuple(fc.constantFrom(-65_536, 0, 65_536, 2 ** 40), fc.integer({ min: -9, max: 9 }))
    .map(([a, b]) => a + b);
  const agrees = (ids, strangers) => {
    const roll = new IdRoll();
    for (const one of ids) roll.add(one, 0);
    const winners = [...ids.keys()];
    const index = roll.sorted((loser, winner) => (winners[loser] = winner));
    const lastCopies = new Map(ids.map((one, copy) => [one, copy]));
    expect(winners).toEqual(ids.map((one) => lastCopies.get(one)));
    const indexes = [...lastCopies.keys()].map((one) => index.indexOf(one));
    expect(indexes.sort((a, b) => a - b)).toEqual([...Array(index.size).keys()]);
    for (const one of strangers) expect(index.indexOf(one) >= 0).toBe(lastCopies.has(one));
  };
  fc.assert(fc.property(fc.array(id, { size: "medium" }), fc.array(id), agrees), { seed: 1, numRuns: 60 });
});

it.runIf(hasRealData)("reads in Liechtenstein what osmium counts there", async () => {
  const { nodes, ways, multipolygons, osm, summary } = await readOsm([realData("regions/liechtenstein")]);
  expect([osm.nodeCount, nodes.length, ways.length, multipolygons.length]).toEqual([354_948, 19_884, 41_547, 237]);
  expect(summary).toMatch(/41,939 ways .* as of 2026-07-02$/);
});
