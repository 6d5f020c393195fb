import { readWinterWay } from "@gratweg/core/conditions/read-winter-way";
import { distancesAlong } from "@gratweg/core/geo/line";
import { range } from "d3-array";
import { sql, type Insertable } from "kysely";
import type { Tables } from "../../db/tables";
import { copyRecords } from "../../importers/copy-records";
import { counted } from "../../importers/counted";
import type { OsmConsumer, OsmImport } from "../../importers/osm/osm-consumer";
import { isClosed } from "../../importers/osm/outline";
import { winterFeatureId } from "./winter-repository";

export function winterConsumer({ run }: OsmImport): OsmConsumer {
  const rows = new Map<string, Insertable<Tables["winterFeatures"]>>();
  return {
    way({ id: wayId, tags, routes, coordinates }) {
      if (!tags.aerialway && !tags["piste:type"] && routes.length === 0) return;
      for (const facts of readWinterWay(tags, routes)) {
        const points = range(0, coordinates.length, 2).map((at) => ({
          lon: coordinates[at]!,
          lat: coordinates[at + 1]!,
        }));
        // No run leads downhill in a circle, so a closed one is a slope's outline.
        const isArea = isClosed(coordinates) && (tags.area === "yes" || facts.kind === "piste");
        const id = winterFeatureId(`w${wayId}`, facts.kind);
        rows.set(id, {
          id,
          facts: JSON.stringify(facts),
          lengthM: isArea ? null : Math.round(distancesAlong(points).at(-1)!),
          line: `SRID=4326;LINESTRING(${points.map(({ lon, lat }) => `${lon} ${lat}`).join()})`,
        });
      }
    },
    async finish() {
      const ways = [...rows.values()];
      rows.clear();
      await run.db.deleteFrom("winterFeatures").execute();
      await copyRecords(run, "winterFeatures", ways);
      await sql`analyze winter_features`.execute(run.db);
      return ways.length > 0 ? [`Winter map: ${counted(ways.length, "way")} of runs, lifts and trails.`] : [];
    },
  };
}
