import type { Point } from "@gratweg/core/geo/point";
import type { Packs } from "../packs/packs";
import { placesPack } from "./places-pack";

const SAME_SPOT_M = 30;

export function placeNameAt(packs: Packs, point: Point): string | null {
  return packs.find(placesPack)?.nameNear(point, SAME_SPOT_M) ?? null;
}
