import { join } from "node:path";
import { SAMPLE_SOURCE } from "@gratweg/backend/importers/osm/pbf-header";
import { lerp } from "@gratweg/core/math/interpolate";
import { alpineDayOf } from "@gratweg/core/time/day";
import { writeGeoTiff } from "../formats/geotiff";
import { noiseFor } from "../sample-valley/chance";
import type { SampleArea } from "./sample-area";
import { summerShare } from "./season";

const FINEST_STEP_DEGREES = 0.0008;
const MAX_PIXELS_ACROSS = 600;
const SNOWIEST_DAY = 45;
const SNOW_LINE_M = { winter: 1300, summer: 2700 };
const SNOW_LINE_PLAY_M = 120;
const CODES = { snow: 80, bare: 0, fill: 255 };

/** A day of MODIS MOD10A1F: snow above the season's snow line, some of it last seen yesterday. */
export async function writeSampleSnow(folder: string, { bounds, heightAt, now }: SampleArea): Promise<void> {
  const [west, south, east, north] = bounds;
  const step = Math.max(FINEST_STEP_DEGREES, Math.max(east - west, north - south) / MAX_PIXELS_ACROSS);
  const [width, height] = [Math.ceil((east - west) / step), Math.ceil((north - south) / step)];
  const snowLineM = lerp(SNOW_LINE_M.winter, SNOW_LINE_M.summer, summerShare(now, SNOWIEST_DAY));
  const [drift, cloud] = [noiseFor("snow line", 20, 2), noiseFor("cloud", 120)];

  const writeLayer = (layer: string, valueAt: (column: number, row: number) => number): Promise<void> => {
    const values = new Uint8Array(width * height).map((_, index) => valueAt(index % width, Math.floor(index / width)));
    const path = join(folder, `${SAMPLE_SOURCE}_${alpineDayOf(now)}_${layer}.tif`);
    return writeGeoTiff(path, { values, width, height, west, north, stepX: step, stepY: step });
  };
  await writeLayer("CGF_NDSI_Snow_Cover", (column, row) => {
    const groundM = heightAt(north - (row + 0.5) * step, west + (column + 0.5) * step);
    if (Number.isNaN(groundM)) return CODES.fill;
    return groundM > snowLineM + SNOW_LINE_PLAY_M * drift(column, row) ? CODES.snow : CODES.bare;
  });
  await writeLayer("Cloud_Persistence", (column, row) => Number(cloud(column, row) > 0.5));
}
