import { greatest, group, max } from "d3-array";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { counted } from "../counted";
import { reading, type Importer } from "../importer";
import { isJsonLike } from "../json-files";
import type { IssuedBulletin } from "./read-caaml";
import { saveRegionNames } from "./region-importer";

export const bulletinImporter: Importer = {
  title: "avalanche bulletins (CAAML v6 .json)",
  lane: "conditions",
  recognises: (file) => isJsonLike(file, /"bulletins"\s*:/),

  async run(files, { db, now, progress }) {
    progress("Reading avalanche bulletins");
    const { readCaaml } = await import("./read-caaml");
    await pruneBulletins(db, now);
    const summary: string[] = [];
    for (const file of files) {
      const bulletins = await readCaaml(file);
      const regionIds = await reading(file, () => storeBulletins(db, bulletins));
      const validTo = max(bulletins, (bulletin) => bulletin.validTo);
      const validity = validTo ? `, ${new Date(validTo) > now ? "valid until" : "expired"} ${validTo}` : "";
      summary.push(`Avalanche bulletin ${file.name}: ${counted(regionIds.length, "region")}${validity}.`);
      const outlined = new Set((await db.selectFrom("avalancheRegions").select("id").execute()).map(({ id }) => id));
      const unknown = regionIds.filter((id) => !outlined.has(id));
      if (unknown.length > 0) summary.push(`  Not shown until their outlines are imported: ${unknown.join(", ")}.`);
    }
    return summary;
  },
};

/** A region keeps its last bulletin, so that the app can say when it expired. */
async function pruneBulletins(db: Db, now: Date): Promise<void> {
  await sql`
    delete from avalanche_bulletins as old
    where is_sample or valid_to <= ${now} and exists (
      select from avalanche_bulletins where region_id = old.region_id and issued_at > old.issued_at
    )
  `.execute(db);
}

async function storeBulletins(db: Db, bulletins: readonly IssuedBulletin[]): Promise<string[]> {
  const rows = bulletins.flatMap(({ regions, details, ...head }) =>
    regions.map(({ regionID }) => ({ ...head, regionId: regionID, details: JSON.stringify(details) })),
  );
  // Where one issue rates a region twice, the higher level stands.
  for (const twins of group(rows, (row) => [row.regionId, row.issuedAt, row.validFrom].join()).values()) {
    const row = greatest(twins, ({ level }) => level ?? 0)!;
    await db
      .insertInto("avalancheBulletins")
      .values(row)
      .onConflict((conflict) => conflict.columns(["regionId", "issuedAt", "validFrom"]).doUpdateSet(row))
      .execute();
  }
  const regions = bulletins.flatMap((bulletin) => bulletin.regions);
  const named = regions.flatMap(({ regionID, name }) => (name ? [[regionID, name] as const] : []));
  await saveRegionNames(db, Object.fromEntries(named));
  return [...new Set(regions.map(({ regionID }) => regionID))];
}
