import { cumsum, range } from "d3-array";
import { evenPoints, type Spacing } from "../../conditions/even-points";
import type { AvalancheRegion } from "../../contract/avalanche";
import type { RouteConditions, SnowCell } from "../../contract/conditions";
import type { KitConditions } from "../../contract/escape";
import type { PointSeries } from "../../contract/weather";
import type { Point, Point3 } from "../../geo/point";
import { Catalogue } from "../../routing/build/catalogue";
import type { Graph } from "../../routing/graph/graph";
import type { Edge } from "../../routing/graph/graph-data";
import { packColumns, unpackColumns } from "./pack-columns";

const SPACING: Spacing = { everyM: 100, atMost: 200 };
const NONE = -1;

/** Even points of each edge of a kit's graph, and the snow on them. */
export interface GroundSurvey {
  /** By edge: how many of the points are its. */
  counts: number[];
  points: Point3[];
  cells: SnowCell[];
  cellNumbers: number[];
}

export function surveyGround(graph: Graph, cellAt: (point: Point) => SnowCell | null): GroundSurvey {
  const byEdge = range(graph.edgeCount).map((edge) => pointsOfEdge(graph, edge));
  const points = byEdge.flat();
  const catalogue = new Catalogue<string>();
  const cellNumbers = points.map((point) => {
    const cell = cellAt(point);
    return cell ? catalogue.numberOf(JSON.stringify(cell)) : NONE;
  });
  const cells = catalogue.keys().map((cell) => JSON.parse(cell) as SnowCell);
  return { counts: byEdge.map(({ length }) => length), points, cells, cellNumbers };
}

/** The regions' runs count the survey's points. */
export function packConditions(
  { counts, cells, cellNumbers }: GroundSurvey,
  forecasts: PointSeries[],
  avalanche: RouteConditions["avalanche"],
): KitConditions {
  const regionNumbers = cellNumbers.map(() => NONE);
  avalanche.forEach(({ runs }, region) => {
    for (const { first, last } of runs) regionNumbers.fill(region, first, last + 1);
  });
  const regions = avalanche.map(({ runs, ...region }) => region);
  return { forecasts, cells, regions, ground: packColumns([counts, cellNumbers, regionNumbers]) };
}

export interface GroundPoint {
  cell: SnowCell | null;
  region: AvalancheRegion | null;
}

export interface Ground {
  forecasts: PointSeries[];
  /** Evenly spaced from the edge's start to its end. */
  along: (edge: Edge) => GroundPoint[];
}

export function openGround(conditions: KitConditions | undefined): Ground {
  if (!conditions) return { forecasts: [], along: () => [{ cell: null, region: null }] };
  const { forecasts, cells, regions, ground } = conditions;
  const [counts, cellNumbers, regionNumbers] = unpackColumns(ground) as [number[], number[], number[]];
  const ends = cumsum(counts);
  const pointAt = (at: number): GroundPoint => ({
    cell: cells[cellNumbers[at]!] ?? null,
    region: regions[regionNumbers[at]!] ?? null,
  });
  return { forecasts, along: (edge) => range(ends[edge - 1] ?? 0, ends[edge]!).map(pointAt) };
}

export function pointsOfEdge(graph: Graph, edge: Edge): Point3[] {
  const { points } = graph.data.edges;
  const line = range(points[2 * edge]!, points[2 * edge + 1]! + 1).map((index) => graph.pointAt(index));
  return evenPoints(line, SPACING);
}
