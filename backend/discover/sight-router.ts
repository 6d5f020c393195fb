import { findSunSpots, listSunnyPlaces } from "@gratweg/core/contract/discover";
import { getPanorama, getSunTimes } from "@gratweg/core/contract/panorama";
import { middayOf } from "@gratweg/core/time/day";
import type { ServerContext } from "../context";
import { handle, WrittenJson, type Handler } from "../http/handler";
import { withSettingsOf } from "../routing/routing-service";
import { panoramaTask, sunnyPlacesTask, sunSpotsTask, sunTimesTask } from "./sight-tasks";

export function sightRouter({ workers, services }: ServerContext): Handler[] {
  const during = (day?: string): Date => (day ? middayOf(day) : services.clock.now());
  return [
    handle(getPanorama, async ({ input: point, request, response }) => {
      const gzip = request.acceptsEncodings("gzip") === "gzip";
      const body = await workers.run(panoramaTask, { point, gzip }, { caller: response });
      if (gzip) response.set("Content-Encoding", "gzip");
      return new WrittenJson(body);
    }),
    handle(getSunTimes, async ({ input: { day, ...point }, response }) => ({
      items: await workers.run(sunTimesTask, { point, day: during(day) }, { caller: response }),
    })),
    handle(findSunSpots, async ({ input: { day, ...walk }, user, response }) => ({
      items: await workers.run(sunSpotsTask, { ...withSettingsOf(user, walk), now: during(day) }, { caller: response }),
    })),
    handle(listSunnyPlaces, ({ input: { day, ...view }, response }) =>
      workers.run(sunnyPlacesTask, { view, day: during(day) }, { caller: response }),
    ),
  ];
}
