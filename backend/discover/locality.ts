import type { Point } from "@gratweg/core/geo/point";
import type { Packs } from "../packs/packs";
import { placesPack } from "../places/places-pack";

const VILLAGE_WITHIN_M = 5_000;

export function localityAt(packs: Packs, point: Point): string | null {
  return packs.find(placesPack)?.near(point, VILLAGE_WITHIN_M, { types: ["village"], limit: 1 })[0]?.name ?? null;
}
