import type { Tags } from "@gratweg/core/map/tags";
import { randomFor } from "../chance";
import type { Landmark } from "../landmarks/landmark";
import { densify, stepAtAngle } from "../lines";
import type { Segments } from "../map/segments";
import { distance, nearest, type Spot } from "../sheet";
import type { Land } from "../terrain/land";
import type { Network } from "./network";
import { STREET } from "./way";

const STREET_TRIES = 260;
const STREET_SPACING_M = 65;
const LONGEST_STREET_M = 230;
const RIVER_CLEARANCE_M = 35;
const STEEPEST_PLOT = 0.36;
const NAME_STARTS = "Kirch Mühl Lärchen Anger Schmied Brunnen Zirben Enzian Sennerei Moos Säge Kapellen".split(" ");
const NAME_ENDS = ["weg", "gasse", "straße", "feld", "rain"];

export function radiusOf(village: Landmark): number {
  return 80 + 10 * Math.sqrt(Number(village.tags.population));
}

/** Grows streets outwards from the village's roads, over gentle ground. Where it can, each comes back to another. */
export function growStreets(village: Landmark, network: Network, land: Land, rivers: Segments): void {
  const random = randomFor(village.name);
  const radiusM = radiusOf(village);
  const paved = network.ways
    .filter(({ tags }) => hasFrontage(tags))
    .flatMap(({ line }) => line.filter((spot) => distance(spot, village) < radiusM + LONGEST_STREET_M));
  const canJoin = (from: Spot, to: Spot): boolean =>
    distance(from, to) < LONGEST_STREET_M &&
    isBuildable(land, [from, to]) &&
    !densify([from, to], RIVER_CLEARANCE_M).some((spot) => rivers.anyWithin(RIVER_CLEARANCE_M, spot));

  for (let attempt = 0, count = 0; attempt < STREET_TRIES; attempt++) {
    const [angle, reachM] = [random(0, 2 * Math.PI), radiusM * Math.sqrt(attempt / STREET_TRIES)];
    const corner = stepAtAngle(village, angle, reachM);
    const start = nearest(paved, corner);
    // Plots grow towards the edge of the village.
    const spacingM = STREET_SPACING_M * (1 + (reachM / radiusM) ** 3);
    if (distance(start, corner) < spacingM || !canJoin(start, corner)) continue;

    const aside = paved.filter((spot) => distance(spot, start) > Math.hypot(distance(spot, corner), STREET_SPACING_M));
    const end = aside.length > 0 ? nearest(aside, corner) : undefined;
    const name = `${NAME_STARTS[count % NAME_STARTS.length]}${NAME_ENDS[count++ % NAME_ENDS.length]}`;
    const { line } = network.add({
      build: STREET,
      course: end && canJoin(corner, end) ? [start, corner, end] : [start, corner],
      tags: { highway: "residential", surface: "asphalt", name },
    });
    paved.push(...line);
  }
}

export function hasFrontage({ surface, highway }: Tags): boolean {
  return surface === "asphalt" && highway !== "cycleway";
}

export function isBuildable(land: Land, line: Spot[]): boolean {
  return densify(line, 10).every((spot) => land.slopes.at(spot.x, spot.y) < STEEPEST_PLOT && isDry(land, spot));
}

/** Neither lake nor river. */
export function isDry({ waterDepthM, catchmentKm2 }: Land, { x, y }: Spot): boolean {
  return waterDepthM.at(x, y) < 0.5 && catchmentKm2.at(x, y) < 3;
}
