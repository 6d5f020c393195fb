import { readLift } from "@gratweg/core/lifts/read-lift";
import { counted } from "../importers/counted";
import type { OsmConsumer, OsmImport } from "../importers/osm/osm-consumer";
import { liftsPack, type MappedLift } from "./lifts-pack";

export async function liftsConsumer({ run, terrain, dataAt }: OsmImport): Promise<OsmConsumer> {
  const { iso1A2Code } = await import("@rapideditor/country-coder");
  const all: MappedLift[] = [];
  return {
    way({ id, tags, coordinates }) {
      if (!tags.aerialway) return;
      const line = Array.from({ length: coordinates.length / 2 }, (_, node) => {
        const [lon, lat] = [coordinates[2 * node]!, coordinates[2 * node + 1]!];
        return { lat, lon, ele: Math.round(terrain.heightAt(lat, lon)) };
      });
      const lift = line.every(({ ele }) => !Number.isNaN(ele)) && readLift(id, tags, line);
      if (lift) all.push({ ...lift, country: iso1A2Code([line[0]!.lon, line[0]!.lat]) });
    },
    async finish() {
      await run.writePack(liftsPack, () => ({ all, dataAt: dataAt?.toISOString() ?? null }));
      return all.length > 0 ? [`Lifts: ${counted(all.length, "lift")} for walkers`] : [];
    },
  };
}
