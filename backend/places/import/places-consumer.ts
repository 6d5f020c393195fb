import type { PlaceType } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import { placeTypeOf } from "@gratweg/core/places/place-tags";
import { matchHutEntries } from "../../importers/hut-list/match-huts";
import type { OsmConsumer, OsmImport } from "../../importers/osm/osm-consumer";
import { measureOutline } from "../../importers/osm/outline";
import { graphPack } from "../../routing/graph-pack";
import { mergeTwins } from "./merge-twins";
import { readPlace, type MappedPlace } from "./read-place";
import { storePlaces } from "./store-places";

const COUNTED: [PlaceType, string][] = [
  ["summit", "summits"],
  ["hut", "huts"],
  ["pass", "passes"],
  ["inn", "inns"],
  ["water", "water sources"],
  ["village", "settlements"],
];

export function placesConsumer(osm: OsmImport): OsmConsumer {
  const { run, terrain } = osm;
  const mapped = new Map<string, MappedPlace>();

  function consider(kind: "n" | "w" | "r", { id, tags }: { id: number; tags: Tags }, locate: () => Point): void {
    const type = placeTypeOf(tags);
    if (type) mapped.set(kind + id, readPlace(kind + id, type, locate(), tags, osm));
  }

  return {
    node: (node) => consider("n", node, () => node),
    way: (way) => {
      // A road over a pass sometimes carries the pass's tags.
      if (!way.tags.highway) consider("w", way, () => measureOutline(way.coordinates).centre);
    },
    multipolygon: (multipolygon) => {
      const outer = multipolygon.polygons[0]?.[0];
      if (outer) consider("r", multipolygon, () => measureOutline(outer).centre);
    },
    async finish() {
      run.progress("Indexing places");
      const merged = mergeTwins([...mapped.values()]);
      mapped.clear();
      const { addSurroundings } = await import("./surroundings");
      addSurroundings(merged.places, terrain, run.packs.require(graphPack));
      await storePlaces(run, merged);
      const matches = await matchHutEntries(run);
      const matched = matches.filter(({ placeId }) => placeId).length;
      const counts = COUNTED.map(([type, noun]) => {
        return `${merged.places.filter(({ row }) => row.type === type).length.toLocaleString("en")} ${noun}`;
      });
      const hutLists = matches.length > 0 ? [`Stored hut lists: ${matched} of ${matches.length} rows match.`] : [];
      return [`Places: ${counts.join(", ")}.`, ...hutLists];
    },
  };
}
