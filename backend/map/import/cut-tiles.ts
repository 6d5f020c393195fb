import { FEATURE_ZOOMS, VECTOR_TILE_EXTENT, VECTOR_TILE_PIXELS, type Tile } from "@gratweg/core/map/tile";
import type { TileLayer } from "@gratweg/core/map/tile-layers";
import { GeoJSONVT, type GeoJSONVTFeature as TileFeature } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { groups, merge } from "d3-array";
import type { Feature, Geometry } from "geojson";
import { joinLines } from "./join-lines";
import { FULL_DETAIL_ZOOM, type MapFeature } from "./map-feature";
import { TILE_MARGIN, type Position, type Shape, type Sheet } from "./sheet";
import type { LikeShapes } from "./sheets";

/** The last zoom's tiles are enlarged sixteen times, where a coarser grid would skew the houses. */
const LAST_ZOOM_EXTENT = 8192;
/** Land cover has no outline, so its edges can be coarser unseen. */
const TOLERANCE_PIXELS = { land: 0.9, other: 0.45 };

const POLYGON = 3;
const AREA_LAYERS = new Set<TileLayer>(["land", "water", "building"]);
const POINT_LAYERS = new Set<TileLayer>(["place", "landmark", "label"]);

export interface CutTile {
  tile: Tile;
  content: Uint8Array;
}

/** The sheet's vector tiles at each of its zooms, without the empty ones. */
export function* cutTiles(sheet: Sheet, contents: LikeShapes[]): Generator<CutTile> {
  for (let z = sheet.lastZoom; z >= sheet.z; z--) {
    const depth = z - sheet.z;
    const extent = z === FEATURE_ZOOMS.maxzoom ? LAST_ZOOM_EXTENT : VECTOR_TILE_EXTENT;
    const shown = contents.filter(({ feature }) => feature.minZoom <= z);
    const indexes = groups(shown, ({ feature }) => feature.layer).map(([layer, ofLayer]) => {
      const tolerancePixels = z >= FULL_DETAIL_ZOOM ? 0 : TOLERANCE_PIXELS[layer === "land" ? layer : "other"];
      const index = new GeoJSONVT(
        { type: "FeatureCollection", features: featuresAt(z, ofLayer) },
        {
          coordinates: "unitSquare",
          wrap: false,
          extent,
          buffer: extent * TILE_MARGIN,
          tolerance: (tolerancePixels * extent) / VECTOR_TILE_PIXELS,
          // An index leaves its own last zoom unsimplified.
          maxZoom: depth + 1,
          indexMaxZoom: depth,
          indexMaxPoints: 0,
        },
      );
      return { layer, index };
    });

    for (let column = 0; column < 1 << depth; column++) {
      for (let row = 0; row < 1 << depth; row++) {
        const layers = indexes
          .map(
            ({ layer, index }) =>
              [layer, { features: withoutFlatRings(index.getTile(depth, column, row)?.features) }] as const,
          )
          .filter(([, { features }]) => features.length > 0);
        if (layers.length === 0) continue;
        const tile = { z, x: (sheet.x << depth) + column, y: (sheet.y << depth) + row };
        yield { tile, content: fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent }) };
      }
    }
  }
}

function featuresAt(zoom: number, contents: LikeShapes[]): Feature[] {
  // Without their names, which show only in full detail, the pieces of a road are alike and join up.
  const propertiesOf = ({ feature: { layer, properties } }: LikeShapes): MapFeature["properties"] =>
    zoom < FULL_DETAIL_ZOOM && (layer === "road" || layer === "trail")
      ? { ...properties, name: undefined }
      : properties;
  return groups(contents, (like) => JSON.stringify(propertiesOf(like))).flatMap(([, alike]) => {
    const properties = propertiesOf(alike[0]!);
    const geometries = geometriesOf(alike[0]!.feature, merge(alike.map(({ shapes }) => shapes)));
    return geometries.map((geometry): Feature => ({ type: "Feature", properties, geometry }));
  });
}

/** As few geometries as can be, which spares a town's tile thousands of features. */
function geometriesOf({ layer, properties }: MapFeature, shapes: Shape[]): Geometry[] {
  if (AREA_LAYERS.has(layer)) {
    const holed = shapes.filter((rings) => rings.length > 1);
    return [
      { type: "MultiPolygon", coordinates: shapes.filter((rings) => rings.length === 1) },
      ...holed.map((coordinates): Geometry => ({ type: "Polygon", coordinates })),
    ];
  }
  const lines = shapes.map((shape) => shape[0]!);
  if (POINT_LAYERS.has(layer)) return [{ type: "MultiPoint", coordinates: lines.map((line) => line[0]!) }];
  // A cliff's direction tells which side is down.
  return [{ type: "MultiLineString", coordinates: properties.kind === "cliff" ? lines : joinLines(lines) }];
}

/** Simplifying flattens the thinnest rings. A hole that outlived its outline would be filled in its place. */
function withoutFlatRings(features: TileFeature[] = []): TileFeature[] {
  return features.flatMap((feature) => {
    if (feature.type !== POLYGON) return feature;
    const geometry = feature.geometry.filter((ring) => windingOf(ring) !== 0);
    return geometry[0] && windingOf(geometry[0]) > 0 ? { ...feature, geometry } : [];
  });
}

/** 1 for an outline, and -1 for a hole. */
function windingOf(ring: Position[]): number {
  let doubleArea = 0;
  for (let at = 1; at < ring.length; at++) {
    doubleArea += ring[at - 1]![0] * ring[at]![1] - ring[at]![0] * ring[at - 1]![1];
  }
  return Math.sign(doubleArea);
}
