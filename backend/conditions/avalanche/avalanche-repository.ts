import type { AvalancheRegion, Bulletin, OutlinedRegion } from "@gratweg/core/contract/avalanche";
import type { BoundsQuery } from "@gratweg/core/contract/common";
import { boundsOf } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { alpineDayOf } from "@gratweg/core/time/day";
import { group } from "d3-array";
import { sql, type RawBuilder } from "kysely";
import type { Db } from "../../db/database";
import { envelopeOf } from "../../db/geometry";
import { planForGeometry } from "../../map/geometry-plans";
import { drawnForView, touchesView } from "../view-geometry";

function isInForce(now: Date): RawBuilder<boolean> {
  return sql`in_force @> ${alpineDayOf(now)}::date`;
}

/** Each region with the indexes of the points that lie in it. */
export function findRegionsOfPoints(
  db: Db,
  points: readonly Point[],
  now: Date,
): Promise<{ id: string; inside: number[] }[]> {
  const inside = sql<number[]>`array(
    select ordinal::integer - 1
    from unnest(${points.map(({ lon }) => lon)}::float8[], ${points.map(({ lat }) => lat)}::float8[])
      with ordinality as point (lon, lat, ordinal)
    where ST_Intersects(outline, ST_SetSRID(ST_MakePoint(lon, lat), 4326))
  )`;
  return db.transaction().execute(async (transaction) => {
    await planForGeometry(transaction);
    return transaction
      .selectFrom("avalancheRegions")
      .select(["id", inside.as("inside")])
      .where(sql<boolean>`outline && ${envelopeOf(boundsOf(points))}`)
      .where(isInForce(now))
      .execute();
  });
}

export function findOutlines(db: Db, view: BoundsQuery, now: Date): Promise<Pick<OutlinedRegion, "id" | "outline">[]> {
  return db
    .selectFrom("avalancheRegions")
    .select(["id", drawnForView<OutlinedRegion["outline"]>("outline", view).as("outline")])
    .where(touchesView("outline", view))
    .where(isInForce(now))
    .execute();
}

export async function loadRegions(db: Db, ids: readonly string[], now: Date): Promise<AvalancheRegion[]> {
  if (ids.length === 0) return [];
  const anyId = sql<string>`any(${ids})`;
  const [names, rows] = await Promise.all([
    db.selectFrom("avalancheRegionNames").selectAll().where("id", "=", anyId).execute(),
    db.selectFrom("avalancheBulletins").selectAll().where("regionId", "=", anyId).orderBy("issuedAt", "desc").execute(),
  ]);
  const nameById = new Map(names.map(({ id, name }) => [id, name]));
  const bulletins = rows.map(({ issuedAt, validFrom, validTo, details, ...head }): Bulletin => ({
    ...head,
    ...details,
    issuedAt: issuedAt.toISOString(),
    validFrom: validFrom.toISOString(),
    validTo: validTo.toISOString(),
  }));
  const byRegion = group(bulletins, ({ regionId }) => regionId);
  return ids.map((id) => {
    const all = byRegion.get(id) ?? [];
    const unexpired = all.filter(({ validTo }) => new Date(validTo) > now);
    return { id, name: nameById.get(id) ?? id, bulletins: unexpired.length > 0 ? unexpired : all.slice(0, 1) };
  });
}
