import type { Feature } from "geojson";
import { LEVELS } from "@/utils/map/levels";
import type { MapEngine, Pixel } from "@/utils/map/map-types";
import type { TapTarget } from "./map-context";

/** With the icon or line itself, this makes a target of about a fingertip. */
const TAP_REACH = 12;

/** The highest target that has features under the finger. */
export async function findTapped(
  engine: MapEngine,
  targets: Iterable<TapTarget>,
  [x, y]: Pixel,
): Promise<{ target: TapTarget; features: Feature[] } | undefined> {
  const box: [Pixel, Pixel] = [
    [x - TAP_REACH, y - TAP_REACH],
    [x + TAP_REACH, y + TAP_REACH],
  ];
  const highestFirst = [...targets].sort((a, b) => LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level));
  // MapLibre Native does not say which layer a feature is from, so each target is asked for apart.
  const hits = await Promise.all(
    highestFirst.map(async (target) => ({ target, features: await engine.featuresIn(box, [...target.layerIds]) })),
  );
  return hits.find(({ features }) => features.length > 0);
}
