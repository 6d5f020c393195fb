import type { Stretch } from "@gratweg/core/contract/planning";
import type { Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { OUTSIDE_SOURCE } from "@gratweg/core/map/style/layer-ids";
import { buildMapStyle } from "@gratweg/core/map/style/map-style";
import { latOfMercator, lonOfMercator } from "@gratweg/core/map/tile";
import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { MapPictureOrder } from "@/components/map/map-picture";
import { rideLayers, routeFeatures, routeLayers } from "@/components/routes/route-layers";
import { BRAND } from "@/constants/theme";
import { boundsAround } from "@/utils/map/camera";
import { fitFrame } from "@/utils/map/fit-frame";
import { featureCollection, pointFeature } from "@/utils/map/geojson";
import { MAP_HEIGHT, PICTURE, ROUTE_FRAME } from "./picture-layout";

const WHITE = "#FFFFFF";
/** The map is drawn larger and shrunk, which makes its lines and lettering finer than on a screen. */
const MAP_SCALE = 1.4;

const ENDS_LAYER: LayerSpecification = {
  id: "route-ends",
  type: "circle",
  source: "ends",
  paint: {
    "circle-radius": 8,
    "circle-color": ["get", "color"],
    "circle-stroke-width": 3,
    "circle-stroke-color": WHITE,
  },
};

/** Always our own light map: Google's tiles may not be copied. */
export function pictureMap(
  baseUrl: string,
  line: readonly Point[],
  stretches: readonly Stretch[],
  perMetre?: number,
): MapPictureOrder {
  const base = buildMapStyle({ baseUrl, theme: "light", perMetre });
  const ends = [pointFeature(line.at(-1)!, { color: BRAND.red }), pointFeature(line[0]!, { color: BRAND.yellow })];
  const layers = base.layers.filter((layer) => !competesWithRoute(layer)).map(raiseVillageNames);
  const route = [...rideLayers("route"), ...routeLayers("route", BRAND.red, WHITE)].map((layer) => ({
    ...layer,
    source: "route",
  }));
  const underLabels = layers.findIndex(({ type }) => type === "symbol");
  layers.splice(underLabels, 0, ...route.filter(({ type }) => type === "line"), ENDS_LAYER);

  return {
    mapStyle: {
      ...base,
      layers,
      sources: {
        ...base.sources,
        route: { type: "geojson", data: routeFeatures(line, stretches) },
        ends: { type: "geojson", data: featureCollection(ends) },
      },
    },
    bounds: framing(boundsAround(line)),
    width: Math.round(PICTURE.width * MAP_SCALE),
    height: Math.round(MAP_HEIGHT * MAP_SCALE),
  };
}

/** Tours start in villages, where the name would cover the start's dot. */
function raiseVillageNames(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== "symbol" || layer["source-layer"] !== "label") return layer;
  return { ...layer, layout: { ...layer.layout, "text-offset": [0, -1.3] } };
}

/** Other trails, and the edge of the region. */
function competesWithRoute(layer: LayerSpecification): boolean {
  return layer.type !== "background" && (layer["source-layer"] === "trail" || layer.source === OUTSIDE_SOURCE);
}

/** The bounds of a map that shows these in its route frame. A phone's map pictures take no padding. */
function framing(bounds: Bounds): Bounds {
  const { x, y, perPoint } = fitFrame(bounds, ROUTE_FRAME);
  const [right, bottom] = [x + PICTURE.width * perPoint, y + MAP_HEIGHT * perPoint];
  return [lonOfMercator(x), latOfMercator(bottom), lonOfMercator(right), latOfMercator(y)];
}
