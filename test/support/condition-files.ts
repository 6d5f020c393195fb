import { join } from "node:path";
import { hourOf, timeOfHour } from "@gratweg/core/conditions/series";
import { metresPerDegree } from "@gratweg/core/geo/plane";
import { writeGeoTiff } from "@gratweg/dev/formats/geotiff";
import { writeMosmix } from "@gratweg/dev/formats/mosmix";
import { scratchFile, scratchFolder } from "./scratch-folder";
import { at, TINY_ORIGIN } from "./tiny-region";

/** MOSMIX with calm, clear weather. A station's `tempC`, `code`, `rainMm` and `gustKmh` are values or functions of the step. */
export async function forecastFile(
  stations,
  { issuedAt = timeOfHour(hourOf(new Date()) - 1), steps = 240, name = "MOSMIX_L.kmz" } = {},
) {
  const path = join(scratchFolder(), name);
  const list = (value, convert = (same) => same) =>
    Array.from({ length: steps }, (_, step) => convert(typeof value === "function" ? value(step) : value));
  await writeMosmix(path, {
    issuer: "Deutscher Wetterdienst",
    issuedAt: new Date(issuedAt),
    steps,
    stations: stations.map(({ tempC = 15, code = 0, rainMm = 0, gustKmh = 18, ...site }, index) => ({
      id: `T${index}`,
      name: "SÄNTIS",
      ...site,
      elements: {
        TTT: list(tempC, (c) => c + 273.15),
        ww: list(code),
        RR1c: list(rainMm),
        FX1: list(gustKmh, (kmh) => kmh / 3.6),
      },
    })),
  });
  return path;
}

/** Layers by file name, each a function of metres east and north, over 24 km round the origin at 100 m. */
export async function snowFolder(layers, origin = TINY_ORIGIN) {
  const folder = scratchFolder();
  const [size, scale, corner] = [240, metresPerDegree(origin.lat), at(-12_000, 12_000, origin)];
  const grid = {
    width: size,
    height: size,
    west: corner.lon,
    north: corner.lat,
    stepX: 100 / scale.lon,
    stepY: 100 / scale.lat,
  };
  for (const [name, valueAt] of Object.entries(layers)) {
    const values = new Uint8Array(size * size).map((_, index) =>
      valueAt((index % size) * 100 - 11_950, 11_950 - Math.floor(index / size) * 100),
    );
    await writeGeoTiff(join(folder, name), { ...grid, values });
  }
  return folder;
}

/** Each region is a band from `fromM` to `toM` east of the origin. */
export function regionsFile(regions) {
  const features = regions.map(({ fromM, toM, ...properties }) => {
    const ring = [at(fromM, -9000), at(toM, -9000), at(toM, 9000), at(fromM, 9000), at(fromM, -9000)];
    return {
      type: "Feature",
      properties,
      geometry: { type: "Polygon", coordinates: [ring.map(({ lon, lat }) => [lon, lat])] },
    };
  });
  return scratchFile("LI_micro-regions.geojson.json", JSON.stringify({ type: "FeatureCollection", features }));
}

export function bulletinFile(regionID, mainValue, startTime, endTime, more = {}) {
  const head = {
    publicationTime: startTime,
    validTime: { startTime, endTime },
    regions: [{ regionID, name: "Testtal" }],
  };
  return scratchFile(
    "bulletin.json",
    JSON.stringify({ bulletins: [{ ...head, dangerRatings: [{ mainValue }], ...more }] }),
  );
}
