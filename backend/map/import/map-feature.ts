import { RADIANS_PER_DEGREE } from "@gratweg/core/geo/point";
import { FEATURE_ZOOMS } from "@gratweg/core/map/tile";
import type { TileLayer, TileLayers, TileProperties } from "@gratweg/core/map/tile-layers";
import { clamp } from "@gratweg/core/math/interpolate";
import { pixelSizeAt } from "../tile-sizes";

/** From this zoom on nothing is simplified, and houses and the names of ways show. */
export const FULL_DETAIL_ZOOM = 13;

/** What the tiles say of one thing, and from which zoom on. */
export interface MapFeature {
  layer: TileLayer;
  minZoom: number;
  properties: TileProperties & { kind: string };
}

export function mapFeature<Layer extends TileLayer>(
  layer: Layer,
  kind: TileLayers[Layer],
  minZoom: number,
  properties?: TileProperties,
): MapFeature {
  // As a place's name reads once PostgreSQL has held it.
  const name = properties?.name?.replaceAll("\0", "");
  return { layer, minZoom, properties: { kind, ...properties, name } };
}

/** The first zoom at which a length on the ground spans this many pixels. */
export function zoomToSpan(lengthM: number, pixels: number, lat: number): number {
  const zoom = Math.log2((pixels * pixelSizeAt(0) * Math.cos(lat * RADIANS_PER_DEGREE)) / lengthM);
  return clamp(Math.ceil(zoom), FEATURE_ZOOMS.minzoom, FEATURE_ZOOMS.maxzoom);
}

/** Looks up a tag's value. A plain object would also answer to "constructor". */
export function byTag<Value>(values: Record<string, Value>): (tag: string | undefined) => Value | undefined {
  const table = new Map<string | undefined, Value>(Object.entries(values));
  return (tag) => table.get(tag);
}
