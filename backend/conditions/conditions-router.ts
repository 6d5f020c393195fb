import { forecastFor } from "@gratweg/core/conditions/point-forecast";
import { oldestFreshDay } from "@gratweg/core/conditions/snow";
import { getAvalancheRegion, listAvalancheRegions } from "@gratweg/core/contract/avalanche";
import { findConditionsAlong, getSnowTile, listConditionSources } from "@gratweg/core/contract/conditions";
import { getWeather } from "@gratweg/core/contract/weather";
import { listWinterFeatures } from "@gratweg/core/contract/winter";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { MapFiles } from "../map/map-files";
import { terrainPack } from "../map/terrain-pack";
import { regionById, regionsInView } from "./avalanche/avalanche-service";
import { conditionSources } from "./condition-sources";
import { conditionsAlong } from "./route-conditions";
import { snowPack } from "./snow/snow-pack";
import { snowTileTask } from "./snow/snow-tile-task";
import { forecastsFor } from "./weather/weather-service";
import { winterFeaturesInView } from "./winter/winter-repository";

export function conditionsRouter(context: ServerContext): Handler[] {
  const { db, packs, workers } = context;
  const { clock } = context.services;
  const freshFrom = (): string => oldestFreshDay(clock.now());
  return [
    handle(getWeather, async ({ input: { lat, lon, ele } }) => {
      const groundM = Math.round(packs.find(terrainPack)?.heightAt(lat, lon) ?? NaN);
      const target = { lat, lon, ele: ele ?? (Number.isNaN(groundM) ? null : groundM) };
      const now = clock.now();
      return forecastFor(await forecastsFor(db, [target], now), target, now);
    }),
    handle(findConditionsAlong, ({ input }) => conditionsAlong(context, input.geometry)),
    handle(listConditionSources, async () => ({ items: await conditionSources(context) })),
    handle(listWinterFeatures, async ({ input }) => ({ items: await winterFeaturesInView(db, input, clock.now()) })),
    handle(listAvalancheRegions, async ({ input }) => ({ items: await regionsInView(db, input, clock.now()) })),
    handle(getAvalancheRegion, ({ input }) => regionById(db, input.id, clock.now())),
    new MapFiles(packs).handle(
      getSnowTile,
      (tile, caller) => workers.run(snowTileTask, { ...tile, freshFrom: freshFrom() }, { caller }),
      snowPack,
      freshFrom,
    ),
  ];
}
