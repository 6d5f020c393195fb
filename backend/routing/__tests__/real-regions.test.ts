import { PEER_ROUTES_FILE, readPeerRoutes, seededPairs } from "@gratweg/bench/suites/routing/taps";
import { quantile } from "@gratweg/bench/support/timing";
import { profileSchema } from "@gratweg/core/contract/planning";
import { plainDijkstra } from "@gratweg/core/routing/__tests__/plain-dijkstra";
import { travelledArcs } from "@gratweg/core/routing/graph/position";
import { findLegs } from "@gratweg/core/routing/plan/find-legs";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";
import { travellerOf } from "@gratweg/core/routing/plan/wishes";
import { costsFor } from "@gratweg/core/routing/profiles/traveller-costs";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { hasRealData, realData } from "@gratweg/test/support/real-data";
import { beforeAll, describe, expect, it } from "vitest";
import { realWalkCases } from "../../guidance/__tests__/real-walk-cases";
import { withImportRun } from "../../importers/import-run";
import { sortInputFiles } from "../../importers/input-files";
import { createOsmImporter } from "../../importers/osm/osm-importer";
import { terrainImporter } from "../../importers/terrain/terrain-importer";
import { realTrailCases } from "../../segments/__tests__/real-trail-cases";
import { graphConsumer } from "../graph-consumer";
import { graphPack } from "../graph-pack";

const PAIRS = 150;
const now = new Date("2027-07-14T08:00:00+02:00");

// These read the tags apart from the router's own readers, so that a fault in those shows.
const SAC_SCALE = [
  "hiking",
  "mountain_hiking",
  "demanding_mountain_hiking",
  "alpine_hiking",
  "demanding_alpine_hiking",
  "difficult_alpine_hiking",
];
const PAVED = /^(paved|asphalt|concrete.*|paving_stones|sett|.*cobblestone|chipseal|metal.*|wood)$/;
const isUnpaved = ({ surface, highway, tracktype }) =>
  surface ? !PAVED.test(surface) : /track|path|way$|steps/.test(highway) || /[2-5]/.test(tracktype);
const bansBikes = ({ bicycle, vehicle, access, highway }) =>
  /^(no|private|forestry|agricultural|use_sidepath)$/.test(bicycle ?? vehicle ?? access) ||
  (/footway|pedestrian|steps|motorway|ferrata/.test(highway) && !bicycle);
const bansWalkers = ({ foot, access, highway, via_ferrata_scale }) =>
  /^(no|private)$/.test(foot ?? access) || /motorway|ferrata/.test(highway) || via_ferrata_scale !== undefined;

/** Builds the graph alone, which takes a fraction of a whole import's time. */
async function importGraph(storage, folder) {
  const wayTags = new Map();
  const keepTags = () => ({
    way: ({ id, tags }) => wayTags.set(id, tags),
    multipolygon: ({ tags, members }) =>
      tags.highway && members.forEach(({ id }) => wayTags.get(id)?.highway || wayTags.set(id, tags)),
    finish: async () => [],
  });
  const { byImporter } = await sortInputFiles(
    [folder],
    [terrainImporter, createOsmImporter([graphConsumer, keepTags])],
  );
  return withImportRun(storage.config, { now }, async (run) => {
    for (const [importer, files] of byImporter) await importer.run(files, run);
    return { graph: run.packs.require(graphPack), wayTags };
  });
}

describe.runIf(hasRealData).each(["liechtenstein", "andorra"])("%s", (region) => {
  let graph, wayTags, pairs;
  beforeAll(async () => {
    const storage = await createScratchStorage();
    ({ graph, wayTags } = await importGraph(storage, realData("regions", region)).finally(storage.remove));
    pairs = seededPairs(graph, PAIRS);
  });

  const pathOf = (waypoints, traveller) => findLegs({ graph, waypoints, traveller }).legs?.[0].path;

  function tagsAlong(wishes) {
    const paths = pairs.map((pair) => pathOf(pair, travellerOf(wishes, now))).filter(Boolean);
    expect(paths.length).toBeGreaterThan(PAIRS / 10);
    const wayIds = paths.flatMap((path) => travelledArcs(graph, path).map((arc) => graph.data.edges.wayIds[arc >> 1]));
    return [...new Set(wayIds)].map((id) => wayTags.get(id));
  }

  describe("simulated walks", () => realTrailCases(() => ({ graph, pairs })));
  if (region === "liechtenstein") realWalkCases(() => graph);

  it("keeps road bikes on paved ways", () => expect(tagsAlong({ profile: "road" }).filter(isUnpaved)).toEqual([]));

  it.each(["road", "gravel", "ebike", "mtb"])("keeps a %s bike off banned ways", (profile) => {
    expect(tagsAlong({ profile }).filter(bansBikes)).toEqual([]);
  });

  it.each([1, 2, 3, 4])("keeps a hike within T%i, and off closed ways and ferratas", (limit) => {
    const isWrong = (tags) => SAC_SCALE.indexOf(tags.sac_scale) >= limit || bansWalkers(tags);
    expect(tagsAlong({ profile: "hike", gradeLimit: `T${limit}` }).filter(isWrong)).toEqual([]);
  });

  it.each(profileSchema.options)("finds %s routes that cost the same as plain Dijkstra's", (profile) => {
    const traveller = travellerOf({ profile }, now);
    const routed = pairs
      .slice(0, 100)
      .filter((pair) => pathOf(pair, traveller))
      .slice(0, 12);
    expect(routed.length).toBeGreaterThan(5);
    for (const [from] of routed.slice(0, 4)) {
      const leastTo = plainDijkstra(graph, costsFor(graph, traveller), pathOf([from, from], traveller).from);
      for (const to of routed.flat()) {
        const expected = leastTo(pathOf([to, to], traveller).to);
        expect(pathOf([from, to], traveller)?.cost ?? Infinity).toBeCloseTo(expected, 3);
      }
    }
  });

  if (region !== "liechtenstein") return;

  it("lets a mountain bike up Liechtenstein's track to the Pfälzerhütte, which stands at the Austrian border", () => {
    const waypoints = [
      { lat: 47.1136, lon: 9.5775 },
      { lat: 47.071336, lon: 9.613267 },
    ];
    expect(planOnGraph(graph, { profile: "mtb", waypoints }, { now }).geometry.at(-1).ele).toBeGreaterThan(2050);
  });

  it.each(["hike", "road"])("routes every %s of the peers, and much as they do", (profile) => {
    const peerRoutes = readPeerRoutes(realData(PEER_ROUTES_FILE), profile);
    const [misses, ascentRatios] = [[], []];
    for (const { from, to, brouter, osrm } of peerRoutes) {
      const plan = planOnGraph(graph, { profile, gradeLimit: "T6", waypoints: [from, to] }, { now });
      misses.push(Math.min(...[brouter, osrm].map(({ distanceM }) => Math.abs(plan.distanceM / distanceM - 1))));
      ascentRatios.push(plan.ascentM / brouter.ascentM);
    }
    expect(quantile(misses, 0.85)).toBeLessThan(0.2);
    if (profile === "hike") expect(Math.abs(quantile(ascentRatios, 0.5) - 1)).toBeLessThan(0.15);
  });
});
