import { noiseFor, ramp } from "../chance";
import { between, densify, pairs, roundCorners, splitLine, stepFrom } from "../lines";
import { isOnSheet, type Spot } from "../sheet";
import { LAKE_DEPTH_M } from "../terrain/lakes";
import type { Land } from "../terrain/land";
import { MAIN_VALLEYS } from "../terrain/main-valleys";
import type { Way } from "../ways/way";

const STREAM_FROM_KM2 = 0.22;
const RIVER_FROM_KM2 = 28;
const TRUNK_RIVER = MAIN_VALLEYS[0]!.stream;
const TRUNK_WIDTH_M = 26;

/** A cell that a stream runs through. */
interface Reach {
  cell: number;
  spot: Spot;
  name?: string;
  below?: Reach;
  /** Of those that flow into it, the one whose stream it continues. */
  above?: Reach;
}

/** The streams, where the terrain gathers enough water, drawn in the direction of flow. */
export function traceStreams(land: Land): Way[] {
  const reaches = findReaches(land);
  loosen(reaches, land);
  return reaches
    .filter(({ above }) => !above)
    .flatMap((source) => splitLine(followStream(source), (reach) => kindOf(reach, land)))
    .flatMap(({ kind, line }) =>
      splitLine(line, ({ name }) => name).map(({ kind: name, line: part }) => ({
        line: part.map(({ spot }) => spot),
        tags: { waterway: kind, name },
      })),
    )
    .filter(({ tags }) => tags.waterway);
}

export function riverbanks(streams: Way[]): Way[] {
  const bankOf = (line: Spot[]): Spot[] => pairs(line).map(([from, to]) => stepFrom(from, to, 0, TRUNK_WIDTH_M / 2));
  return streams
    .filter(({ tags }) => tags.name === TRUNK_RIVER)
    .map(({ line }) => {
      const ring = roundCorners([...bankOf(line), ...bankOf(line.toReversed())], 1);
      return { line: [...ring, ring[0]!], tags: { natural: "water", water: "river" } };
    });
}

function findReaches({ heights, flow, catchmentKm2 }: Land): Reach[] {
  const sizes = catchmentKm2.values;
  const reaches = new Map<number, Reach>();
  for (const cell of flow.upwards.filter((cell) => sizes[cell]! >= STREAM_FROM_KM2)) {
    const below = reaches.get(flow.receivers[cell]!);
    const reach = { cell, spot: heights.spotOf(cell), below };
    reaches.set(cell, reach);
    if (below && (!below.above || sizes[cell]! > sizes[below.above.cell]!)) below.above = reach;
  }
  for (const { stream, course } of MAIN_VALLEYS.filter((valley) => valley.stream)) {
    const floor = densify(
      course.map(([x, y]) => ({ x, y })),
      300,
    );
    let cell = floor.map((spot) => heights.cellOf(spot)).findLast((candidate) => !heights.isAtEdge(candidate))!;
    while (!reaches.has(cell) && !heights.isAtEdge(cell)) cell = flow.receivers[cell]!;
    for (let reach = reaches.get(cell); reach && !reach.name; reach = reach.below) {
      reach.name = stream;
      if (reach.below && !reach.below.name) reach.below.above = reach;
    }
  }
  return [...reaches.values()];
}

/** Takes the grid's corners out, and lets streams wander where the ground is level. */
function loosen(reaches: Reach[], { slopes }: Land): void {
  const [eastward, northward] = [noiseFor("wander east", 330), noiseFor("wander north", 330)];
  for (const reach of reaches) {
    const { x, y } = reach.spot;
    const reachM = 3 + 22 * ramp(slopes.values[reach.cell]!, 0.15, 0.03);
    reach.spot = { x: x + reachM * eastward(x, y), y: y + reachM * northward(x, y) };
  }
  const smooth = (some: Reach[], rounds: number): void => {
    for (const reach of Array.from({ length: rounds }, () => some).flat()) {
      const { above, below } = reach;
      if (above && below) reach.spot = between(reach.spot, between(above.spot, below.spot, 0.5), 0.5);
    }
  };
  smooth(
    reaches.filter(({ name }) => name === TRUNK_RIVER),
    20,
  );
  smooth(reaches, 2);
}

function followStream(source: Reach): Reach[] {
  const stream = [source];
  for (let reach = source; reach.below; reach = reach.below) {
    stream.push(reach.below);
    if (reach.below.above !== reach) break;
  }
  return stream;
}

function kindOf({ cell, spot, below, name }: Reach, { ice, waterDepthM, catchmentKm2 }: Land): string | undefined {
  if (!isOnSheet(spot) || !isOnSheet(below!.spot)) return undefined;
  if (name === TRUNK_RIVER) return "river";
  if (ice.values[cell]! > 0 || Math.min(waterDepthM.values[cell]!, waterDepthM.values[below!.cell]!) > LAKE_DEPTH_M)
    return undefined;
  return catchmentKm2.values[cell]! >= RIVER_FROM_KM2 ? "river" : "stream";
}
