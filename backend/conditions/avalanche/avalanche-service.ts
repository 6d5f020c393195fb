import { runsOf } from "@gratweg/core/conditions/even-points";
import { bulletinHeadSchema, type AvalancheRegion, type OutlinedRegion } from "@gratweg/core/contract/avalanche";
import type { BoundsQuery } from "@gratweg/core/contract/common";
import type { RouteConditions } from "@gratweg/core/contract/conditions";
import { notFound } from "@gratweg/core/contract/refusal";
import type { Point } from "@gratweg/core/geo/point";
import { rollup } from "d3-array";
import type { Db } from "../../db/database";
import { findOutlines, findRegionsOfPoints, loadRegions } from "./avalanche-repository";

export async function regionsAlong(db: Db, points: readonly Point[], now: Date): Promise<RouteConditions["avalanche"]> {
  const insideById = rollup(
    (await findRegionsOfPoints(db, points, now)).filter(({ inside }) => inside.length > 0),
    (parts) => new Set(parts.flatMap(({ inside }) => inside)),
    ({ id }) => id,
  );
  return (await loadRegions(db, [...insideById.keys()], now)).map((region) => {
    const inside = insideById.get(region.id)!;
    return { ...region, runs: runsOf(points, (_, index) => inside.has(index) || null) };
  });
}

export async function regionsInView(db: Db, view: BoundsQuery, now: Date): Promise<OutlinedRegion[]> {
  const outlines = await findOutlines(db, view, now);
  const ids = outlines.map(({ id }) => id);
  return (await loadRegions(db, ids, now)).map((region, index) => ({
    ...region,
    outline: outlines[index]!.outline,
    bulletins: region.bulletins.map((bulletin) => bulletinHeadSchema.parse(bulletin)),
  }));
}

export async function regionById(db: Db, id: string, now: Date): Promise<AvalancheRegion> {
  const region = (await loadRegions(db, [id], now))[0]!;
  if (region.bulletins.length === 0) throw notFound("avalanche bulletin");
  return region;
}
