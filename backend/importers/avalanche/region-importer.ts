import { latSchema, lonSchema } from "@gratweg/core/contract/common";
import { sql } from "kysely";
import { z } from "zod";
import type { Db } from "../../db/database";
import { counted } from "../counted";
import { reading, type Importer, type InputFile } from "../importer";
import { isJsonLike, readJson } from "../json-files";

export const SAMPLE_REGION_PREFIX = "XX-SAMPLE";

const OUTLINES_START = /"FeatureCollection"[^]*(micro-regions|"id"\s*:\s*"[A-Z]{2}[-"])/;
const NAMES_START = /^\s*\{\s*"[A-Z]{2}(-[\w-]+)?"\s*:\s*"/;

const polygon = z.array(z.array(z.tuple([lonSchema, latSchema], z.number())).min(4));
const day = z.iso.date().nullish();
const outlinesSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ id: z.string().min(1), start_date: day, end_date: day }),
      geometry: z.discriminatedUnion("type", [
        z.object({ type: z.literal("Polygon"), coordinates: polygon }),
        z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygon) }),
      ]),
    }),
  ),
});

export const avalancheRegionImporter: Importer = {
  title: "avalanche regions (EAWS outlines and names, .json)",
  lane: "conditions",
  recognises: async (file) => (await isJsonLike(file, OUTLINES_START)) || isJsonLike(file, NAMES_START),

  async run(files, { db, progress }) {
    progress("Reading avalanche regions");
    await db.deleteFrom("avalancheRegions").where("id", "like", `${SAMPLE_REGION_PREFIX}%`).execute();
    const summary: string[] = [];
    for (const file of files) {
      const store = (await isJsonLike(file, NAMES_START)) ? storeNames : storeOutlines;
      summary.push(`Avalanche regions ${file.name}: ${await reading(file, () => store(db, file))}.`);
    }
    return summary;
  },
};

export async function saveRegionNames(db: Db, nameById: Record<string, string>): Promise<void> {
  await sql`
    insert into avalanche_region_names select * from json_each_text(${JSON.stringify(nameById)})
    on conflict (id) do update set name = excluded.name
  `.execute(db);
}

async function storeNames(db: Db, file: InputFile): Promise<string> {
  const names = await readJson(file, z.record(z.string(), z.string()), "a list of EAWS region names");
  await saveRegionNames(db, names);
  return counted(Object.keys(names).length, "name");
}

/** A file also holds retired and future outlines, so each is stored with the days on which it is in force. */
async function storeOutlines(db: Db, file: InputFile): Promise<string> {
  const { features } = await readJson(file, outlinesSchema, "a set of EAWS region outlines");
  const ids = [...new Set(features.map(({ properties }) => properties.id))];
  await db
    .deleteFrom("avalancheRegions")
    .where("id", "=", sql<string>`any(${ids})`)
    .execute();
  await sql`
    insert into avalanche_regions
    select properties ->> 'id', daterange((properties ->> 'start_date')::date, (properties ->> 'end_date')::date),
      ST_Multi(ST_CollectionExtract(ST_MakeValid(ST_Force2D(ST_GeomFromGeoJSON(geometry))), 3))
    from json_to_recordset(${JSON.stringify(features)}) as feature (properties json, geometry json)
  `.execute(db);
  return counted(ids.length, "region");
}
