import { VECTOR_TILE_EXTENT, type Tile } from "@gratweg/core/map/tile";
import { CONTOUR_LAYER, contourIntervalAt } from "@gratweg/core/map/tile-layers";
import { roundTo } from "@gratweg/core/math/round";
import { range } from "d3-array";
import type { Task } from "../../workers/task";
import { sampleHeights } from "./height-grid";

const CELLS = 128;
const LINE = 2 as const;

export const contourTileTask: Task<Tile, Uint8Array> = {
  name: "contour-tile",
  async run(tile, packs) {
    const grid = sampleHeights(packs, tile, CELLS, 0);
    if (!grid) return new Uint8Array();
    const { default: contour } = await import("maplibre-contour");
    const { fromGeojsonVt } = await import("@maplibre/vt-pbf");

    const { stepM, indexM } = contourIntervalAt(tile.z);
    // To the centimetre, or rounding noise would scribble all over a lake that lies at a contour's very height.
    const heights = new contour.HeightTile(CELLS + 1, CELLS + 1, (x, y) => roundTo(grid.at(x, y), 2));
    const features = Object.entries(contour.generateIsolines(stepM, heights, VECTOR_TILE_EXTENT, 0)).map(
      ([ele, lines]) => ({
        type: LINE,
        tags: { ele: Number(ele), isIndex: Number(ele) % indexM === 0 },
        geometry: lines.map((line) =>
          range(0, line.length, 2).map((at): [number, number] => [line[at]!, line[at + 1]!]),
        ),
      }),
    );
    return fromGeojsonVt({ [CONTOUR_LAYER]: { features } }, { version: 2, extent: VECTOR_TILE_EXTENT });
  },
};
