import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { cellOf, NEVER_SEEN } from "../../conditions/snow/snow-cells";
import { withGeoTiff } from "../../files/geotiff";
import type { Pixels, PixelWindow, Raster } from "../../files/raster";
import { BadFile, reading, type InputFile } from "../importer";
import { dayInName, MAX_GROUND_VALUE, productOf, type SnowProduct } from "./snow-products";

type Layer = Pick<InputFile, "name" | "path">;

/** One product for one day and area. */
export interface Scene {
  product: SnowProduct;
  cover: Layer;
  ages?: Layer;
}

const GRID = ["width", "height", "west", "north", "stepX", "stepY"] as const;

/** Either file of a pair brings the other along from its folder. */
export function scenesOf(files: readonly InputFile[]): Scene[] {
  const scenes = files.map((file): Scene => {
    const product = productOf(file.name)!;
    if (!product.ages) return { product, cover: file };
    const { namePart, coverPart, agePart, maxAgeDays } = product.ages;
    const [cover, ages] = [coverPart, agePart].map((part): Layer => {
      const name = file.name.replace(namePart, part);
      const given = files.find((other) => other.name.toLowerCase() === name.toLowerCase());
      const beside = { name, path: join(dirname(file.path), name) };
      return existsSync(beside.path) ? beside : (given ?? beside);
    }) as [Layer, Layer];
    if (!existsSync(cover.path)) throw new BadFile(file, `holds only ages. Put ${cover.name} beside it.`);
    if (existsSync(ages.path)) return { product, cover, ages };
    if (maxAgeDays === undefined)
      throw new BadFile(file, `does not say how old its pixels are. Put ${ages.name} beside it.`);
    return { product, cover };
  });
  return [...new Map(scenes.map((scene) => [scene.cover.path, scene])).values()];
}

/** Hands over the scene with each of its pixels in the form of a cell. */
export function withSightings(scene: Scene, today: number, use: (sightings: Raster) => Promise<void>): Promise<void> {
  return withLayer(scene.cover, (cover) => {
    const day = dayInName(scene.cover.name);
    if (day > today) throw new Error("is dated in the future.");
    const useWith = (ages?: Raster): Promise<void> =>
      use({
        ...cover,
        read: async (window) =>
          toSightings(scene.product, await cover.read(window), await ages?.read(window), { day, today }),
      });
    if (!scene.ages) return useWith();
    return withLayer(scene.ages, (ages) => {
      if (GRID.some((key) => ages[key] !== cover[key]))
        throw new Error(`does not cover the same pixels as ${scene.cover.name}.`);
      return useWith(ages);
    });
  });
}

function withLayer(layer: Layer, use: (raster: Raster) => Promise<void>): Promise<void> {
  return reading(layer, () =>
    withGeoTiff(layer.path, async (tiff) => {
      const raster = await tiff.raster();
      await use({ ...raster, read: (window: PixelWindow) => reading(layer, () => raster.read(window)) });
    }),
  );
}

function toSightings(
  product: SnowProduct,
  cover: Pixels,
  ages: Pixels | undefined,
  { day, today }: { day: number; today: number },
): Pixels {
  const { values } = cover;
  const undatedDay = day - (product.ages?.maxAgeDays ?? 0);
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    const seenDay = ages ? product.ages!.seenDay(ages.values[index]!, day) : undatedDay;
    const isGround = value >= 0 && value <= MAX_GROUND_VALUE;
    values[index] = isGround && seenDay <= today ? cellOf(seenDay, value >= product.snowFrom) : NEVER_SEEN;
  }
  return cover;
}
