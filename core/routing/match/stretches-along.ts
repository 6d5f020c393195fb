import { greatest, range } from "d3-array";
import { MAX_ROUTE_KM, type Stretch } from "../../contract/planning";
import type { DrawnLine } from "../../contract/ways";
import { distancesAlong } from "../../geo/line";
import { interpolate } from "../../math/interpolate";
import { UNKNOWN_WAY } from "../../saved-routes/unknown-ways";
import { gradeRank } from "../grade";
import type { Graph } from "../graph/graph";
import { describerFor, type Description } from "../plan/describe";
import { NO_LIMITS } from "../profiles/exclusion";
import { followWays } from "./follow-ways";

const SAMPLE_EVERY_M = 10;

/** What the map knows along a line that was drawn elsewhere. Where the line leaves the ways, nothing is claimed. */
export function stretchesAlong(graph: Graph | undefined, line: DrawnLine): Stretch[] {
  const distancesM = distancesAlong(line.geometry);
  const ways = graph && distancesM.at(-1)! <= MAX_ROUTE_KM * 1000 ? waysBySample(graph, line, distancesM) : [];
  const sampleAt = (index: number): number => Math.round(distancesM[index]! / SAMPLE_EVERY_M);
  const waypointIdx = new Set(line.waypointIdx);

  const runs: { fromIdx: number; toIdx: number; way: Description }[] = [];
  for (let index = 0; index < line.geometry.length - 1; index++) {
    const way = worstOf(ways.slice(sampleAt(index), Math.max(sampleAt(index) + 1, sampleAt(index + 1))));
    const open = runs.at(-1);
    if (open?.way === way && !waypointIdx.has(index)) open.toIdx++;
    else runs.push({ fromIdx: index, toIdx: index + 1, way });
  }
  return runs.map(({ fromIdx, toIdx, way }) => {
    const lengthM = Number((distancesM[toIdx]! - distancesM[fromIdx]!).toFixed(2));
    return { fromIdx, toIdx, lengthM, ...way, name: null, ...(way !== UNKNOWN_WAY && { matched: true }) };
  });
}

function waysBySample(graph: Graph, { profile, geometry }: DrawnLine, distancesM: Float64Array): Description[] {
  const [lats, lons] = [geometry.map(({ lat }) => lat), geometry.map(({ lon }) => lon)];
  const samples = range(0, distancesM.at(-1)! + SAMPLE_EVERY_M, SAMPLE_EVERY_M).map((atM) => ({
    lat: interpolate(distancesM, lats, atM),
    lon: interpolate(distancesM, lons, atM),
  }));
  const describe = describerFor(graph, { profile, ...NO_LIMITS, day: null });
  return followWays(graph, samples).map((edge) => (edge === null ? UNKNOWN_WAY : describe(edge)));
}

/** A long step between two points of the file may pass several ways. It reads as the hardest, with all their warnings. */
function worstOf(ways: Description[]): Description {
  // An ungraded path may be anything, so only the alpine grades outrank it.
  const hardest = greatest(ways, ({ grade }) => gradeRank(grade) || gradeRank("T3") + 0.5);
  if (!hardest || ways.includes(UNKNOWN_WAY)) return UNKNOWN_WAY;
  const warnings = [...new Set(ways.flatMap((way) => way.warnings))];
  return warnings.length > hardest.warnings.length ? { ...hardest, warnings } : hardest;
}
