import type { GeoTIFFImage } from "geotiff";
import type { Lattice, Projection } from "./raster";

const MODEL_IS_PROJECTED = 1;
const PIXEL_IS_POINT = 2;
/** WGS 84, and ETRS89 with its French and Italian forms, which lie within a metre of it. */
const DEGREE_SYSTEMS = [4326, 4979, 4258, 4937, 4171, 6706];
const UTM_SYSTEMS = [
  { firstCode: 32601, firstZone: 1, zones: 60 },
  { firstCode: 32701, firstZone: 1, zones: 60, isSouth: true },
  { firstCode: 25828, firstZone: 28, zones: 10 },
  { firstCode: 3040, firstZone: 28, zones: 10 },
  { firstCode: 6707, firstZone: 32, zones: 3 },
  { firstCode: 7791, firstZone: 32, zones: 3 },
];
const HOW_TO_CONVERT = "Convert it with: gdalwarp -t_srs EPSG:4326 -r bilinear in.tif out.tif";

/** Where on the earth the centres of a GeoTIFF's pixels lie. */
export async function placementOf(image: GeoTIFFImage): Promise<Lattice & { projection?: Projection }> {
  const keys = image.getGeoKeys();
  const corner = cornerLatticeOf(image);
  if (!keys || !corner) throw new Error("is a TIFF that does not say where on the earth it lies.");
  if (!Object.values(corner).every(Number.isFinite) || corner.stepX <= 0 || corner.stepY <= 0) {
    throw new Error(`does not have north at the top. ${HOW_TO_CONVERT}`);
  }
  const toCentre = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  const lattice = {
    ...corner,
    west: corner.west + toCentre * corner.stepX,
    north: corner.north - toCentre * corner.stepY,
  };
  const isProjected = keys.GTModelTypeGeoKey === MODEL_IS_PROJECTED || "ProjectedCSTypeGeoKey" in keys;
  const code = Number(isProjected ? keys.ProjectedCSTypeGeoKey : keys.GeographicTypeGeoKey);
  return DEGREE_SYSTEMS.includes(code) ? lattice : { ...lattice, projection: await utmProjection(code) };
}

function cornerLatticeOf({ fileDirectory }: GeoTIFFImage): Lattice | undefined {
  const matrix = fileDirectory.getValue("ModelTransformation");
  if (matrix) {
    if (matrix[1] !== 0 || matrix[4] !== 0) throw new Error(`is rotated. ${HOW_TO_CONVERT}`);
    return { west: matrix[3]!, north: matrix[7]!, stepX: matrix[0]!, stepY: -matrix[5]! };
  }
  const tiePoint = fileDirectory.getValue("ModelTiepoint");
  const scale = fileDirectory.getValue("ModelPixelScale");
  if (!tiePoint || !scale) return undefined;
  const [column = NaN, row = NaN, , x = NaN, y = NaN] = tiePoint;
  const [stepX = NaN, stepY = NaN] = scale;
  return { west: x - column * stepX, north: y + row * stepY, stepX, stepY };
}

async function utmProjection(code: number): Promise<Projection> {
  const system = UTM_SYSTEMS.find(({ firstCode, zones }) => code >= firstCode && code < firstCode + zones);
  if (!system) {
    throw new Error(`is neither in WGS 84 degrees nor in UTM${code ? ` (EPSG:${code})` : ""}. ${HOW_TO_CONVERT}`);
  }
  const { default: proj4 } = await import("proj4");
  const zone = system.firstZone + code - system.firstCode;
  const converter = proj4(`+proj=utm +zone=${zone} +datum=WGS84${system.isSouth ? " +south" : ""}`);
  return {
    toMetres: ({ lat, lon }) => converter.forward<[number, number]>([lon, lat]),
    toDegrees: (x, y) => {
      const [lon, lat] = converter.inverse<[number, number]>([x, y]);
      return { lat, lon };
    },
  };
}
