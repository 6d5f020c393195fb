import type { WinterFacts } from "@gratweg/core/contract/winter";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { foldName } from "@gratweg/core/places/search/fold";
import { group } from "d3-array";
import { sql } from "kysely";
import { winterFeatureId } from "../../conditions/winter/winter-repository";
import type { Db } from "../../db/database";
import type { StatusRow } from "./status-sheet";

/** Ways of one name within this distance are sections of one lift or run. */
const ONE_RESORT_M = 5000;

type Feature = Point & { id: string; facts: WinterFacts };

/** The ids of the ways that a row means, or why there are none. */
export type MatchFeatures = (row: StatusRow) => string[] | string;

export async function featureMatcher(db: Db): Promise<MatchFeatures> {
  const features: Feature[] = await db
    .selectFrom("winterFeatures")
    .select([
      "id",
      "facts",
      sql<number>`ST_Y(ST_StartPoint(line))`.as("lat"),
      sql<number>`ST_X(ST_StartPoint(line))`.as("lon"),
    ])
    .execute();
  const ids = new Set(features.map(({ id }) => id));
  const byName = group(
    features,
    ({ facts }) => facts.kind,
    ({ facts }) => foldName(facts.name ?? ""),
  );

  return ({ lift: name, osm_id: osmId, ...row }) => {
    const kind = row.kind ?? "lift";
    if (osmId) {
      const id = winterFeatureId(osmId.replace(/^(?=\d)/, "w"), kind);
      return ids.has(id) ? [id] : `no ${kind} on the map has the id ${osmId}`;
    }
    const named = name ? byName.get(kind)?.get(foldName(name)) : undefined;
    if (!named) return `no ${kind} on the map is called "${name ?? ""}"`;
    const isOne = named.every((feature) => planeDistanceM(feature, named[0]!) <= ONE_RESORT_M);
    return isOne ? named.map(({ id }) => id) : `several are called "${name}", so it needs an osm_id`;
  };
}
