import { boundsOf } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import { OperatorError } from "../../command";
import type { Coordinates, OsmConsumer, OsmImport } from "../../importers/osm/osm-consumer";
import { isClosed, measureOutline } from "../../importers/osm/outline";
import { spareTable } from "../feature-tables";
import { regionPack } from "../region-pack";
import { planForGeometry } from "../geometry-plans";
import { areaFeature, areaName, coverOf, isBuilding } from "./area-features";
import { Coverage } from "./coverage";
import { FeatureRows } from "./feature-rows";
import { createRawTable, fillLevels, removePlaceTwins } from "./generalise";
import type { MapFeature } from "./map-feature";
import { pointFeature } from "./point-features";
import { rankSummits, type Summit } from "./summit-ranks";
import { wayFeatures } from "./way-features";
import { lineWkb, pointWkb, polygonWkb } from "./wkb";

/** An area this small cannot reach far beyond an extract's edge, so it shows where the data is. */
const MAX_LOCAL_AREA_M2 = 30_000;

/** Builds the features that the tiles are cut from, and the region's outline. */
export async function mapConsumer({ run, terrain, dataAt, isSample }: OsmImport): Promise<OsmConsumer> {
  await createRawTable(run);
  const rows = new FeatureRows(run);
  const coverage = new Coverage();
  const summits: Summit[] = [];

  function addPoint(feature: MapFeature, { lat, lon }: Point): void {
    const groundM = terrain.heightAt(lat, lon);
    if (Number.isNaN(groundM)) return;
    const point = { lat, lon, ele: feature.properties.ele ?? groundM };
    coverage.add(point);
    if (feature.properties.kind === "summit") summits.push({ feature, point });
    else rows.add(feature, pointWkb(point));
  }

  function addArea(tags: Tags, polygons: Coordinates[][]): void {
    if (isBuilding(tags)) return polygons.forEach((rings) => rows.addBuilding(rings));
    const cover = coverOf(tags);
    if (!cover) return;
    const parts = polygons.map((rings) => ({ rings, ...measureOutline(rings[0]!) }));
    for (const { rings, areaM2, centre } of parts) {
      rows.add(areaFeature(cover, areaM2, centre.lat), polygonWkb(rings));
      if (areaM2 < MAX_LOCAL_AREA_M2) coverage.add(centre);
    }
    const { areaM2, centre } = parts.reduce((largest, part) => (part.areaM2 > largest.areaM2 ? part : largest));
    const name = areaName(cover, tags, areaM2, centre.lat);
    if (name) addPoint(name, centre);
  }

  return {
    node: (node) => {
      const feature = pointFeature("n", node.id, node.tags);
      if (feature) addPoint(feature, node);
    },
    way: ({ id, tags, routes, coordinates }) => {
      for (const feature of wayFeatures(tags, routes)) rows.add(feature, lineWkb(coordinates));
      if (isClosed(coordinates)) addArea(tags, [[coordinates]]);
      // A road over a pass sometimes carries the pass's tags.
      const feature = !tags.highway && pointFeature("w", id, tags);
      if (feature) addPoint(feature, measureOutline(coordinates).centre);
      // Rivers, forests and motorways reach far beyond an extract's edge.
      if (tags.highway && tags.highway !== "motorway") coverage.addLine(coordinates);
    },
    multipolygon: ({ id, tags, polygons }) => {
      addArea(tags, polygons);
      const feature = pointFeature("r", id, tags);
      if (feature) addPoint(feature, measureOutline(polygons[0]![0]!).centre);
    },
    flush: () => rows.writeIfFull(),
    finish: async () => {
      if (coverage.isEmpty) throw new OperatorError("The OpenStreetMap data holds no ways or places to show on a map.");
      for (const { feature, point } of rankSummits(summits)) rows.add(feature, pointWkb(point));
      await rows.write();
      await removePlaceTwins(run);
      const featureTable = spareTable(run.packs.find(regionPack)?.featureTable);
      await planForGeometry(run.db);
      await fillLevels(run, featureTable);
      const outline = await coverage.outline(run.db);
      await run.writePack(regionPack, () => ({
        featureTable,
        outline,
        bounds: boundsOf(outline.coordinates.flat(2).map(([lon, lat]) => ({ lon: lon!, lat: lat! }))),
        isSample,
        dataAt: dataAt?.toISOString() ?? null,
        importedAt: run.now.toISOString(),
      }));
      return [`Map: ${rows.count.toLocaleString("en")} features.`];
    },
  };
}
