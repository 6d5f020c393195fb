import type { Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { FIRST_LABEL_LAYER } from "@gratweg/core/map/style/layer-ids";
import { buildMapStyle } from "@gratweg/core/map/style/map-style";
import { latOfMercator, lonOfMercator } from "@gratweg/core/map/tile";
import type { MapPictureOrder } from "@/components/map/map-picture";
import { routeLayers } from "@/components/routes/route-layers";
import { BRAND } from "@/constants/theme";
import { boundsAround } from "@/utils/map/camera";
import { fitFrame } from "@/utils/map/fit-frame";
import { featureCollection, lineFeature, pointFeature } from "@/utils/map/geojson";
import { MAP_HEIGHT, PICTURE, ROUTE_FRAME } from "./picture-layout";

const WHITE = "#FFFFFF";

/** Always our own light map: Google's tiles may not be copied. */
export function pictureMap(baseUrl: string, line: readonly Point[]): MapPictureOrder {
  const mapStyle = buildMapStyle({ baseUrl, theme: "light" });
  const { sources, layers } = mapStyle;
  const ends = [pointFeature(line.at(-1)!, { color: BRAND.red }), pointFeature(line[0]!, { color: BRAND.spruce })];
  sources.route = { type: "geojson", data: lineFeature(line) };
  sources.ends = { type: "geojson", data: featureCollection(ends) };

  const underLabels = layers.findIndex(({ id }) => id === FIRST_LABEL_LAYER);
  layers.splice(
    underLabels,
    0,
    ...routeLayers("route", BRAND.red, WHITE).map((layer) => ({ ...layer, source: "route" })),
  );
  layers.push({
    id: "route-ends",
    type: "circle",
    source: "ends",
    paint: {
      "circle-radius": 5.5,
      "circle-color": ["get", "color"],
      "circle-stroke-width": 2.5,
      "circle-stroke-color": WHITE,
    },
  });
  return { mapStyle, bounds: framing(boundsAround(line)), width: PICTURE.width, height: MAP_HEIGHT };
}

/** The bounds of a map that shows these in its route frame. A phone's map pictures take no padding. */
function framing(bounds: Bounds): Bounds {
  const { x, y, perPoint } = fitFrame(bounds, ROUTE_FRAME);
  const [right, bottom] = [x + PICTURE.width * perPoint, y + MAP_HEIGHT * perPoint];
  return [lonOfMercator(x), latOfMercator(bottom), lonOfMercator(right), latOfMercator(y)];
}
