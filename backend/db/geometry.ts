import type { Bounds } from "@gratweg/core/geo/bounds";
import { sql, type RawBuilder } from "kysely";

export function envelopeOf([west, south, east, north]: Bounds): RawBuilder<string> {
  return sql`ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}
