import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import KDBush from "kdbush";

export type FindNeighbours<Item> = (point: Point, withinM: number) => Item[];

export function neighboursAmong<Item extends Point>(items: readonly Item[]): FindNeighbours<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lon } of items) tree.add(lon, lat);
  tree.finish();
  return (point, withinM) =>
    tree
      .range(...growBounds(boundsOf([point]), withinM))
      .map((index) => items[index]!)
      .filter((item) => planeDistanceM(point, item) <= withinM);
}
