import type { Tags } from "@gratweg/core/map/tags";
import { ramp, randomFor } from "../chance";
import { HUTS, INNS } from "../landmarks/huts";
import { LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";
import { VILLAGES } from "../landmarks/villages";
import { densify, pairs, stepAtAngle, stepFrom } from "../lines";
import { distance, SHEET_HEIGHT_M, SHEET_WIDTH_M, type Spot } from "../sheet";
import type { Land } from "../terrain/land";
import { hasFrontage, isDry, radiusOf } from "../ways/streets";
import type { Way } from "../ways/way";
import { Segments } from "./segments";

const STEEPEST_SITE = 0.6;
const BARN_TRIES = 1_600;
const BARN_LIMITS = { slope: 0.17, eleM: 1_700 };

export interface Building extends Way {
  centre: Spot;
  lengthM: number;
}

/** Huts, stations and farms, a church and houses along the streets of each village, and hay barns on the valley floors. */
export function placeBuildings(land: Land, ways: Way[], waters: Way[], farms: Spot[]): Building[] {
  const random = randomFor("buildings");
  const obstacles = new Segments([...ways, ...waters]);
  const buildings: Building[] = [];

  function build(centre: Spot, facing: Spot, lengthM: number, tags: Tags): boolean {
    const isTaken = (other: Building): boolean => distance(other.centre, centre) < 0.64 * (other.lengthM + lengthM);
    if (!isDry(land, centre) || obstacles.anyWithin(0.6 * lengthM + 2, centre) || buildings.some(isTaken)) return false;
    const [halfDepthM, halfLengthM] = [lengthM * random(0.3, 0.4), lengthM / 2];
    const corner = (ahead: number, left: number): Spot =>
      stepFrom(centre, facing, ahead * halfDepthM, left * halfLengthM);
    buildings.push({
      centre,
      lengthM,
      tags,
      line: [corner(1, 1), corner(-1, 1), corner(-1, -1), corner(1, -1), corner(1, 1)],
    });
    return true;
  }

  function buildBeside(spot: Spot, lengthM: number, tags: Tags): void {
    for (let reachM = lengthM / 2; reachM < 4 * lengthM; reachM += 0.5) {
      if (build(stepAtAngle(spot, random(0, 2 * Math.PI), reachM), spot, lengthM, tags)) return;
    }
  }

  for (const house of [HUTS, INNS, LIFT_STATIONS].flatMap(Object.values<Spot>))
    buildBeside(house, 19, { building: "yes" });
  for (const station of Object.values(RAILWAY_STATIONS)) buildBeside(station, 28, { building: "train_station" });
  for (const farm of farms) {
    buildBeside(farm, 22, { building: "farm" });
    buildBeside(farm, 14, { building: "barn" });
  }

  const frontages = ways.filter(({ tags }) => hasFrontage(tags)).flatMap(({ line }) => pairs(densify(line, 12)));
  for (const village of Object.values(VILLAGES)) {
    buildBeside(village, village.tags.place === "hamlet" ? 11 : 30, {
      building: "church",
      amenity: "place_of_worship",
    });
    const radiusM = radiusOf(village);
    for (const [from, to] of frontages.filter(([spot]) => distance(spot, village) < 1.4 * radiusM)) {
      const density = ramp(distance(from, village), 1.5 * radiusM, 0.2 * radiusM);
      for (const side of [-1, 1]) {
        const site = stepFrom(from, to, 0, side * random(13, 24));
        if (random() > density ** 2 || land.slopes.at(site.x, site.y) > STEEPEST_SITE) continue;
        build(site, from, random(11, 15 + 8 * density), { building: "house" });
      }
    }
  }

  for (let attempt = 0; attempt < BARN_TRIES; attempt++) {
    const site = { x: random(50, SHEET_WIDTH_M - 50), y: random(50, SHEET_HEIGHT_M - 50) };
    if (land.slopes.at(site.x, site.y) > BARN_LIMITS.slope || land.heights.at(site.x, site.y) > BARN_LIMITS.eleM)
      continue;
    build(site, { x: site.x + random(-1, 1), y: site.y + 1 }, random(8, 14), { building: "barn" });
  }
  return buildings;
}
