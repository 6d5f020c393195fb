import { alpineDayOf } from "@gratweg/core/time/day";
import { dateOfDay, dayNumber } from "../../conditions/snow/snow-cells";
import { snowPack } from "../../conditions/snow/snow-pack";
import { counted } from "../counted";
import type { Importer } from "../importer";
import { SAMPLE_SOURCE } from "../osm/pbf-header";
import { SnowBuilder } from "./snow-builder";
import { productOf } from "./snow-products";
import { scenesOf, withSightings } from "./snow-scenes";

export const snowImporter: Importer = {
  title: "snow cover (MODIS or Copernicus GFSC GeoTIFF, under its published name)",
  lane: "conditions",
  recognises: ({ name }) => productOf(name) !== undefined,

  async run(files, run) {
    const scenes = scenesOf(files);
    const isSample = files.some(({ name }) => name.startsWith(SAMPLE_SOURCE));
    const stored = run.packs.find(snowPack);
    // Made-up cells never mix with any others.
    const before = isSample || stored?.data.isSample ? undefined : stored;
    const builder = new SnowBuilder(before);
    const remarks: string[] = [];

    for (const [index, scene] of scenes.entries()) {
      run.progress("Reading snow cover", index / scenes.length);
      await withSightings(scene, dayNumber(alpineDayOf(run.now)), async (sightings) => {
        if (!(await builder.add(sightings))) remarks.push(`${scene.cover.name} shows no ground, and changes nothing.`);
      });
      const assumedAge = scene.ages ? undefined : scene.product.ages?.maxAgeDays;
      if (assumedAge)
        remarks.push(`${scene.cover.name} came without its times, so it counts as ${assumedAge} days old.`);
    }

    const publishers = new Set([...(before?.data.publishers ?? []), ...scenes.map(({ product }) => product.publisher)]);
    const data = { ...builder.finish(), isSample, publishers: isSample ? [SAMPLE_SOURCE] : [...publishers] };
    await run.writePack(snowPack, () => data);
    const state = data.keys.length > 0 ? `last seen on ${dateOfDay(data.newestDay)}` : "none seen so far";
    const size = `${(data.bytes.length / 1e6).toFixed(1)} MB`;
    return [`Snow cover: ${counted(scenes.length, "scene")}; ${state}, stored in ${size}.`, ...remarks];
  },
};
