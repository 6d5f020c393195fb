import { noiseFor, ramp } from "../chance";
import { distance, isOnSheet, leastBy, nearest, type Spot } from "../sheet";
import { GLACIERS } from "../terrain/glaciers";
import { Grid } from "../terrain/grid";
import { LAKE_DEPTH_M, LAKES } from "../terrain/lakes";
import type { Land } from "../terrain/land";
import { GROUND_KINDS, type Site } from "./ground-kinds";
import { outline, type Area } from "./outlines";

const COVER_CELL_M = 50;
const PLOT_RADIUS_M = 90;
/** So far below 0 that an outline runs along the sheet's very edge. */
const OFF_SHEET = -1_000;

export interface Clearing extends Spot {
  radiusM: number;
}

export function coverLand(land: Land, houses: Spot[], clearings: Clearing[]): Area[] {
  const siteAt = describeSites(land, houses, clearings);
  const claims = GROUND_KINDS.map(() => new Grid(COVER_CELL_M));
  new Grid(COVER_CELL_M).fill((x, y, cell) => {
    const site = siteAt(x, y);
    let left = isOnSheet({ x, y }) ? 1 : OFF_SHEET;
    GROUND_KINDS.forEach(({ score }, kind) => {
      const claim = Math.min(left, Math.max(-1, score(site)));
      claims[kind]!.values[cell] = claim;
      left = Math.min(left, -claim);
    });
    return left;
  });

  const water = new Grid(land.heights.cellM).fill((x, y, cell) =>
    isOnSheet({ x, y }) && land.ice.values[cell]! < 0 ? land.waterDepthM.values[cell]! - LAKE_DEPTH_M : OFF_SHEET,
  );
  const areas = [
    ...GROUND_KINDS.flatMap(({ tags }, kind) => outline(claims[kind]!, tags)),
    ...outline(water, { natural: "water", water: "lake" }),
  ];
  giveNames(areas, "water", LAKES);
  giveNames(areas, "glacier", GLACIERS);
  return areas;
}

function describeSites(land: Land, houses: Spot[], clearings: Clearing[]): (x: number, y: number) => Site {
  const coarse = (grid: Grid): Grid => new Grid(COVER_CELL_M).fill((x, y) => grid.at(x, y));
  const heights = coarse(land.heights);
  const [slopes, smooth] = [heights.slopes(), heights.blurred(2)];
  const rivers = new Grid(land.heights.cellM).fill((_x, _y, cell) => ramp(land.catchmentKm2.values[cell]!, 5, 10));
  const riverside = coarse(rivers.blurred()).blurred(4);
  const patches = noiseFor("patches", 900, 3);
  const cleared = spread(clearings);
  const built = spread(houses.map((house) => ({ ...house, radiusM: PLOT_RADIUS_M }))).blurred();
  return (x, y) => ({
    ele: heights.at(x, y),
    slope: slopes.at(x, y),
    sun: (smooth.at(x, y + COVER_CELL_M) - smooth.at(x, y - COVER_CELL_M)) / (2 * COVER_CELL_M),
    hollowM: smooth.at(x, y) - heights.at(x, y),
    ice: land.ice.at(x, y),
    waterDepthM: land.waterDepthM.at(x, y),
    riverside: riverside.at(x, y),
    cleared: cleared.at(x, y),
    built: built.at(x, y),
    patch: patches(x, y),
  });
}

/** 1 at the middle of a clearing, falling to 0 at its rim. */
function spread(clearings: Clearing[]): Grid {
  const grid = new Grid(COVER_CELL_M);
  for (const clearing of clearings) {
    grid.forEachNear(clearing, clearing.radiusM, (cell, distanceM) => {
      grid.values[cell] = Math.max(grid.values[cell]!, ramp(distanceM, clearing.radiusM, 0));
    });
  }
  return grid;
}

function giveNames(areas: Area[], natural: string, labels: (Spot & { name: string })[]): void {
  const candidates = areas.filter(({ tags }) => tags.natural === natural);
  for (const label of labels) {
    const area = leastBy(candidates, ({ rings }) => distance(nearest(rings[0]!, label), label));
    area.tags = { ...area.tags, name: label.name };
  }
}
