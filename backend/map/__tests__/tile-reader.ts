import { tileAt } from "@gratweg/core/map/tile";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";

export function tilePath(kind, point, zoom) {
  const { z, x, y } = tileAt(point, zoom);
  return `/map/${kind}/${z}/${x}/${y}`;
}

export async function download(address) {
  const response = await fetch(address);
  if (!response.ok) throw new Error(`${address} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** The features of the tile at a point, each as its properties with `layer` and its GeoJSON `geometry`. */
export async function readTile(server, kind, point, zoom) {
  const { z, x, y } = tileAt(point, zoom);
  const { layers } = new VectorTile(new PbfReader(await download(server.url + tilePath(kind, point, zoom))));
  return Object.values(layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => {
      const { properties, geometry } = layer.feature(index).toGeoJSON(x, y, z);
      return { ...properties, layer: layer.name, geometry };
    }),
  );
}
