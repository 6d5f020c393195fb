import FlatQueue from "flatqueue";
import simplify from "simplify-js";
import { ramp } from "../chance";
import { densify, meander, roundCorners } from "../lines";
import { isOnSheet, type Spot } from "../sheet";
import { Grid } from "../terrain/grid";
import type { Land } from "../terrain/land";
import type { Build } from "./way";

const STEP_REACH = 3;
// What a metre costs on top of its length.
const BARRED_COST = 500;
const ICE_COST = 4;
const STREAM_COST = 4;
const CLIFF_COST = 3;
const OTHER_WAY_COST = 2.5;
const LEEWAY_EDGE_COST = 2;

/** In 32 directions, which lets a way cross a steep slope at a gentle angle. */
const STEPS = Array.from({ length: (2 * STEP_REACH + 1) ** 2 }, (_, index) => {
  const east = (index % (2 * STEP_REACH + 1)) - STEP_REACH;
  const north = Math.floor(index / (2 * STEP_REACH + 1)) - STEP_REACH;
  return { east, north, cells: Math.hypot(east, north) };
}).filter(({ east, north }) => [2, 3].every((factor) => east % factor !== 0 || north % factor !== 0));

/** Finds the cheapest line over the terrain, which is what makes hairpins and switchbacks. */
export class Surveyor {
  readonly gradedHeights: Grid;
  private readonly groundCosts: Grid;
  private readonly offCourseM: Float32Array;
  private readonly costs: Float64Array;
  private readonly arrivedBy: Int8Array;

  constructor(private readonly land: Land) {
    const { heights, slopes, ice, waterDepthM, catchmentKm2 } = land;
    const nearWater = waterDepthM.blurred().values;
    this.gradedHeights = heights.blurred(5);
    this.groundCosts = new Grid(heights.cellM).fill((x, y, cell) => {
      if (nearWater[cell]! > 0.5 || !isOnSheet({ x, y })) return BARRED_COST;
      const wetCost = ice.values[cell]! > -20 ? ICE_COST : STREAM_COST * ramp(catchmentKm2.values[cell]!, 0, 0.6);
      return wetCost + CLIFF_COST * ramp(slopes.values[cell]!, 0.6, 1.6);
    });
    this.offCourseM = new Float32Array(heights.values.length).fill(Infinity);
    this.costs = new Float64Array(heights.values.length);
    this.arrivedBy = new Int8Array(heights.values.length);
  }

  /** A line from the guide's first point to its last. Later lines keep clear of it. */
  trace(guide: Spot[], build: Build): Spot[] {
    const { heights } = this.land;
    const corridor = this.openCorridor(guide, build.leewayM);
    const cells = this.search(heights.cellOf(guide[0]!), heights.cellOf(guide.at(-1)!), build);
    for (const cell of corridor) this.offCourseM[cell] = Infinity;

    const corners = [guide[0]!, ...cells.slice(1, -1).map((cell) => heights.spotOf(cell)), guide.at(-1)!];
    const line = build.isGraded
      ? densify(roundCorners(simplify(corners, 9, true), 3, 60), 25)
      : meander(densify(roundCorners(corners, 2, 9), 18), 4, 110);
    for (const spot of line) {
      const cell = heights.cellOf(spot);
      this.groundCosts.values[cell] = Math.max(this.groundCosts.values[cell]!, OTHER_WAY_COST);
    }
    return line;
  }

  private openCorridor(guide: Spot[], leewayM: number): number[] {
    const { offCourseM, costs } = this;
    const corridor: number[] = [];
    for (const spot of densify(roundCorners(guide, 2), leewayM / 5)) {
      this.land.heights.forEachNear(spot, leewayM, (cell, distanceM) => {
        if (offCourseM[cell] === Infinity) corridor.push(cell);
        offCourseM[cell] = Math.min(offCourseM[cell]!, distanceM);
        costs[cell] = Infinity;
      });
    }
    return corridor;
  }

  private search(start: number, goal: number, { gradient, hairpinM, leewayM, isGraded }: Build): number[] {
    const { values: heights, columns, cellM } = isGraded ? this.gradedHeights : this.land.heights;
    const { offCourseM, costs, arrivedBy } = this;
    const ground = this.groundCosts.values;
    const queue = new FlatQueue();
    costs[start] = 0;
    arrivedBy[start] = -1;
    queue.push(start, 0);

    while (queue.peek() !== goal) {
      const cost = queue.peekValue()!;
      const cell = queue.pop()!;
      if (cost > costs[cell]!) continue;
      const before = cell === start ? undefined : STEPS[arrivedBy[cell]!];
      for (let index = 0; index < STEPS.length; index++) {
        const { east, north, cells } = STEPS[index]!;
        const next = cell + north * columns + east;
        if (offCourseM[next] === Infinity || costs[next]! <= cost) continue;
        const passed = cell + (north >> 1) * columns + (east >> 1);
        const alsoPassed = cell + next - passed;
        const midM = (heights[passed]! + heights[alsoPassed]!) / 2;
        const climbM = Math.abs(midM - heights[cell]!) + Math.abs(heights[next]! - midM);
        const steepness = climbM / (cells * cellM * gradient);
        // With this power and factor, height is gained most cheaply at exactly the wanted gradient.
        const climbCost = (steepness * steepness * steepness * steepness) / 3;
        const groundCost = (ground[passed]! + ground[alsoPassed]! + ground[next]!) / 3;
        const strayCost = LEEWAY_EDGE_COST * (offCourseM[next]! / leewayM) ** 2;
        const turn = before ? (1 - (east * before.east + north * before.north) / (cells * before.cells)) / 2 : 0;
        const total = cost + cells * cellM * (1 + climbCost + groundCost + strayCost) + turn * hairpinM;
        if (total >= costs[next]!) continue;
        costs[next] = total;
        arrivedBy[next] = index;
        queue.push(next, total);
      }
    }

    const cells = [goal];
    for (let cell = goal; cell !== start; cells.push(cell)) {
      const { east, north } = STEPS[arrivedBy[cell]!]!;
      cell -= north * columns + east;
    }
    return cells.reverse();
  }
}
