import { boundsOf } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import { OperatorError } from "../../command";
import type { Coordinates, OsmConsumer, OsmImport } from "../../importers/osm/osm-consumer";
import { isClosed, measureOutline } from "../../importers/osm/outline";
import { regionPack } from "../region-pack";
import { planForGeometry } from "../geometry-plans";
import { areaFeature, areaName, coverOf, isBuilding } from "./area-features";
import { Coverage } from "./coverage";
import { FULL_DETAIL_ZOOM, mapFeature, type MapFeature } from "./map-feature";
import { pointFeature } from "./point-features";
import { Sheets } from "./sheets";
import { rankSummits, type PlacedFeature } from "./summit-ranks";
import { wayFeatures } from "./way-features";

/** An area this small cannot reach far beyond an extract's edge, so it shows where the data is. */
const MAX_LOCAL_AREA_M2 = 30_000;
const BUILDING = mapFeature("building", "building", FULL_DETAIL_ZOOM);

/** Builds the feature tiles and the region's outline. */
export function mapConsumer({ run, terrain, dataAt, isSample }: OsmImport): OsmConsumer {
  const sheets = new Sheets(run.scratchDirectory);
  const coverage = new Coverage();
  const places: PlacedFeature[] = [];

  function draw({ feature, point }: PlacedFeature): void {
    sheets.add(feature, [Float64Array.of(point.lon, point.lat)]);
  }

  /** A hut that is mapped twice gets one icon. The places, which finish first, have found such twins. */
  async function drawPlaces(): Promise<void> {
    const twins = await run.db.selectFrom("placeTwins").select("id").execute();
    const twinIds = new Set(twins.map(({ id }) => id));
    const single = places.splice(0).filter(({ feature }) => !twinIds.has(feature.properties.placeId!));
    const isSummit = ({ feature }: PlacedFeature): boolean => feature.properties.kind === "summit";
    rankSummits(single.filter(isSummit)).forEach(draw);
    single.filter((place) => !isSummit(place)).forEach(draw);
  }

  function addPoint(feature: MapFeature, { lat, lon }: Point): void {
    const groundM = terrain.heightAt(lat, lon);
    if (Number.isNaN(groundM)) return;
    const point = { lat, lon, ele: feature.properties.ele ?? groundM };
    coverage.add(point);
    if (feature.layer === "place") places.push({ feature, point });
    else draw({ feature, point });
  }

  function addArea(tags: Tags, polygons: Coordinates[][]): void {
    if (isBuilding(tags)) return polygons.forEach((rings) => sheets.add(BUILDING, rings));
    const cover = coverOf(tags);
    if (!cover) return;
    const parts = polygons.map((rings) => ({ rings, ...measureOutline(rings[0]!) }));
    for (const { rings, areaM2, centre } of parts) {
      sheets.add(areaFeature(cover, areaM2, centre.lat), rings);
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
      for (const feature of wayFeatures(tags, routes)) sheets.add(feature, [coordinates]);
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
    flush: () => sheets.writeIfFull(),
    finish: async () => {
      if (coverage.isEmpty) throw new OperatorError("The OpenStreetMap data holds no ways or places to show on a map.");
      await drawPlaces();
      const { writeTiles } = await import("./write-tiles");
      await writeTiles(run, sheets);
      await planForGeometry(run.db);
      const outline = await coverage.outline(run.db);
      await run.writePack(regionPack, () => ({
        outline,
        bounds: boundsOf(outline.coordinates.flat(2).map(([lon, lat]) => ({ lon: lon!, lat: lat! }))),
        isSample,
        dataAt: dataAt?.toISOString() ?? null,
        importedAt: run.now.toISOString(),
      }));
      return [`Map: ${sheets.featureCount.toLocaleString("en")} features.`];
    },
  };
}
