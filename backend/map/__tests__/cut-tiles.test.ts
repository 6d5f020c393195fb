import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { mercatorX, mercatorY, tileAt, tileKey } from "@gratweg/core/map/tile";
import { randomFor } from "@gratweg/dev/sample-valley/chance";
import { VectorTile } from "@mapbox/vector-tile";
import { pairs, range, sort } from "d3-array";
import { PbfReader } from "pbf";
import { afterAll, expect, it } from "vitest";
import { cutTiles } from "../import/cut-tiles";
import { mapFeature } from "../import/map-feature";
import { Piles } from "../import/piles";
import { Sheets } from "../import/sheets";

const random = randomFor("cutting tiles");
const scratch = await mkdtemp(join(tmpdir(), "gratweg-"));
afterAll(() => rm(scratch, { recursive: true }));

async function cut(features) {
  const sheets = new Sheets(scratch);
  for (const [feature, ...rings] of features) {
    sheets.add(
      feature,
      rings.map((ring) => Float64Array.from(ring.flatMap(({ lon, lat }) => [lon, lat]))),
    );
  }
  const tiles = new Map();
  for await (const { sheet, contents } of sheets.drain()) {
    for (const { tile, content } of cutTiles(sheet, contents)) {
      const [layer] = Object.values(new VectorTile(new PbfReader(content)).layers);
      tiles.set(tileKey(tile), { extent: layer.extent, parts: layer.feature(0).loadGeometry() });
    }
  }
  return tiles;
}

function isCovered(tiles, point, zoom) {
  const { parts = [], extent } = tiles.get(tileKey(tileAt(point, zoom))) ?? {};
  const [x, y] = [mercatorX(point.lon), mercatorY(point.lat)].map((mercator) => ((mercator * 2 ** zoom) % 1) * extent);
  const edges = parts.flatMap((ring) => pairs(ring));
  const crossed = edges.filter(([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y));
  return crossed.length % 2 === 1;
}

it("fills a forest across many sheets, and leaves its clearing and its bays free, at every zoom", async () => {
  const polar = (turn, share) => {
    const radius = share * (0.15 + 0.05 * Math.sin(10 * Math.PI * turn));
    return { lon: 11.25 + radius * Math.cos(2 * Math.PI * turn), lat: 47.04 + radius * Math.sin(2 * Math.PI * turn) };
  };
  const ring = (share) => range(2001).map((step) => polar(step / 2000, share));
  const tiles = await cut([[mapFeature("land", "forest", 4), ring(1), ring(0.4)]]);
  for (const zoom of range(6, 15)) {
    for (const turn of range(30).map(() => random(0, 1))) {
      const shares = zoom < 11 ? [0.1, 0.7, 0.7, 1.3] : [0.39, 0.41, 0.99, 1.01];
      expect(shares.map((share) => isCovered(tiles, polar(turn, share), zoom))).toEqual([false, true, true, false]);
    }
  }
});

const zigzag = range(20).map((step) => ({ lon: 9.495 + step / 2000, lat: 47.045 + (step % 2) / 1000 }));
const linesAt14 = (tiles) => tiles.get(tileKey(tileAt(zigzag[0], 14))).parts;

it("joins a road's pieces, in whatever order and direction they come", async () => {
  const pieces = sort(pairs(zigzag), () => random(0, 1)).map((piece) => (random(0, 1) < 0.5 ? piece : piece.reverse()));
  const tiles = await cut(pieces.map((piece) => [mapFeature("road", "street", 12), piece]));
  expect(linesAt14(tiles).map((line) => line.length)).toEqual([20]);
});

it("keeps the direction of cliffs that meet head on", async () => {
  const pieces = [zigzag.slice(0, 10), zigzag.slice(9).reverse()];
  const tiles = await cut(pieces.map((piece) => [mapFeature("edge", "cliff", 12), piece]));
  expect(linesAt14(tiles).map((line) => line[0].x < line[1].x)).toEqual([true, false]);
});

it("does not flood a continent with a lake whose node is misplaced", async () => {
  const shore = [zigzag[0], { lon: 0, lat: 0 }, { lon: 30, lat: 10 }, zigzag[0]];
  expect((await cut([[mapFeature("water", "water", 4), shore]])).size).toBe(0);
});

it("gives each pile back whole and in order, however often it was written out", async () => {
  const piles = new Piles(join(scratch, "piles"), 50);
  for (const number of range(500)) {
    piles.add(number % 3, (writer) => writer.writeVarint(number));
    await piles.writeIfFull();
  }
  const read = [];
  for await (const { records } of piles.drain()) while (records.pos < records.length) read.push(records.readVarint());
  expect(read).toEqual([0, 1, 2].flatMap((pile) => range(pile, 500, 3)));
});
