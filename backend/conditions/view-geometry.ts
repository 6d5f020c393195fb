import type { BoundsQuery } from "@gratweg/core/contract/common";
import { sql, type RawBuilder } from "kysely";
import { envelopeOf } from "../db/geometry";

/** More than a screen has pixels across. */
const STEPS_ACROSS_VIEW = 3000;

export function touchesView(column: string, { west, south, east, north }: BoundsQuery): RawBuilder<boolean> {
  return sql`${sql.ref(column)} && ${envelopeOf([west, south, east, north])}`;
}

/** As GeoJSON, without the detail that the view is too wide to show. */
export function drawnForView<Geometry>(column: string, { west, east }: BoundsQuery): RawBuilder<Geometry> {
  return sql`ST_AsGeoJSON(ST_Simplify(${sql.ref(column)}, ${Math.abs(east - west) / STEPS_ACROSS_VIEW}, true), 5)::json`;
}
