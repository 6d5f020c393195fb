import type { Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { sql, type RawBuilder } from "kysely";

export function geographyOf({ lat, lon }: Point): RawBuilder<string> {
  return sql`ST_SetSRID(ST_MakePoint(${lon}, ${lat}), 4326)::geography`;
}

export function envelopeOf([west, south, east, north]: Bounds): RawBuilder<string> {
  return sql`ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}

/** A point as COPY and INSERT take it for a geography or geometry column. */
export function pointText({ lat, lon }: Point): string {
  return `SRID=4326;POINT(${lon} ${lat})`;
}
