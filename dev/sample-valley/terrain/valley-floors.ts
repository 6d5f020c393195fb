import { clamp, interpolate, lerp } from "@gratweg/core/math/interpolate";
import type { Random } from "../../simulator/random";
import { ramp, randomFor } from "../chance";
import { between, densify, meander, pairs } from "../lines";
import { distance, leastBy, nearest, SHEET_HEIGHT_M, SHEET_WIDTH_M, TERRAIN_MARGIN_M, type Spot } from "../sheet";
import { MAIN_VALLEYS, type CoursePoint } from "./main-valleys";

const FLOOR_SPACING_M = 80;
/** Side valleys are added in rounds, each into the gaps of this size that are left. */
const GAPS_M = [2_200, 1_700, 1_350, 1_100, 980];
const TRIES_PER_ROUND = 500;
const STEEPEST_SIDE_VALLEY = 0.46;
const CIRQUE_BELOW_CREST_M = 560;

/** A point on a valley's floor. */
export interface Floor extends Spot {
  ele: number;
  floorM: number;
  /** 0 where water cut a V, 1 where ice hollowed out a bowl. */
  hollow: number;
}

/** The height that summits reach: wooded foothills in the north, the main ridge in the south. */
export function crestHeight(y: number): number {
  return interpolate([-1_500, 1_500, 7_000, 12_000, 16_000, 21_500], [3_000, 3_300, 2_900, 2_600, 2_200, 2_100], y);
}

/** The main valleys, and side valleys that branch from them until no mountain is left without one. */
export function layValleyFloors(): Floor[] {
  const random = randomFor("side valleys");
  const floors = MAIN_VALLEYS.flatMap(({ course }) => floorsAlong(course));
  for (const gapM of GAPS_M) {
    for (let attempt = 0; attempt < TRIES_PER_ROUND; attempt++) {
      const head = {
        x: random(-TERRAIN_MARGIN_M, SHEET_WIDTH_M + TERRAIN_MARGIN_M),
        y: random(-TERRAIN_MARGIN_M, SHEET_HEIGHT_M + TERRAIN_MARGIN_M),
      };
      if (floors.some((floor) => distance(floor, head) < gapM + floor.floorM)) continue;
      floors.push(...floorsAlong(sideCourse(head, floors, random)));
    }
  }
  return floors;
}

function sideCourse(head: Spot, floors: Floor[], random: Random): CoursePoint[] {
  // Preferring a low mouth makes it join at a slant, pointing downstream.
  const reachM = 1.3 * distance(nearest(floors, head), head);
  const near = floors.filter((floor) => distance(floor, head) < reachM);
  const mouth = leastBy(near, (floor) => distance(floor, head) + 1.5 * floor.ele);
  const lengthM = distance(mouth, head);
  const cirqueM = crestHeight(head.y) - CIRQUE_BELOW_CREST_M + random(-110, 110);
  const riseM = clamp(cirqueM - mouth.ele, 0.1 * lengthM, STEEPEST_SIDE_VALLEY * (lengthM - mouth.floorM));
  const foot = between(mouth, head, (mouth.floorM + 50) / lengthM);
  const lip = between(mouth, head, 0.78);
  return [
    [mouth.x, mouth.y, mouth.ele, 0],
    [foot.x, foot.y, mouth.ele + 0.03 * riseM, 0],
    [lip.x + random(-150, 150), lip.y + random(-150, 150), mouth.ele + 0.85 * riseM, 0],
    [head.x, head.y, mouth.ele + riseM, 0],
  ];
}

function floorsAlong(course: CoursePoint[]): Floor[] {
  const straight = pairs(course).flatMap(([[x0, y0, ele0, floor0], [x1, y1, ele1, floor1]]) => {
    const leg = [
      { x: x0, y: y0 },
      { x: x1, y: y1 },
    ];
    return densify(leg, FLOOR_SPACING_M).map((spot, index, { length }) => {
      const share = index / (length - 1);
      return { ...spot, ele: lerp(ele0, ele1, share), floorM: lerp(floor0, floor1, share) };
    });
  });
  return meander(straight, 90, 1_500).map(({ x, y }, index) => {
    const { ele, floorM } = straight[index]!;
    return { x, y, ele, floorM, hollow: ramp(ele, 1_550, 2_150) };
  });
}
