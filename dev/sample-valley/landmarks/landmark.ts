import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import { pointOf, type Spot } from "../sheet";

/** A named place of the valley. Its position is fixed, so using one does not generate the valley. */
export interface Landmark extends Spot {
  name: string;
  point: Point;
  tags: Tags;
}

type MakeLandmark = (name: string, x: number, y: number, tags?: Tags) => Landmark;

export function landmarkKind(kindTags: Tags): MakeLandmark {
  return (name, x, y, tags) => ({ name, x, y, point: pointOf({ x, y }), tags: { ...kindTags, name, ...tags } });
}
