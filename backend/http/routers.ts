import { accountRouter } from "../account/account-router";
import { activitiesRouter } from "../activities/activities-router";
import { importsRouter } from "../activities/import/imports-router";
import { appLinksRouter } from "../app-links/app-links-router";
import type { ServerContext } from "../context";
import { photoSpotsRouter } from "../discover/photo-spots-router";
import { racesRouter } from "../discover/races-router";
import { sightRouter } from "../discover/sight-router";
import { googleRouter } from "../map/google/google-router";
import { mapRouter } from "../map/map-router";
import { photosRouter } from "../photos/photos-router";
import { placesRouter } from "../places/places-router";
import { routingRouter } from "../routing/routing-router";
import { savedRoutesRouter } from "../saved-routes/saved-routes-router";
import { paceRouter } from "../pace/pace-router";
import { segmentsRouter } from "../segments/segments-router";
import { watchRouter } from "../watch/watch-router";
import type { Handler } from "./handler";
import { healthRouter } from "./health-router";
import { transitRouter } from "../transit/transit-router";
import { stagesRouter } from "../stages/stages-router";
import { liftsRouter } from "../lifts/lifts-router";
import { reachabilityRouter } from "../reachability/reachability-router";
import { visitsRouter } from "../visits/visits-router";
import { conditionsRouter } from "../conditions/conditions-router";
import { guidanceRouter } from "../guidance/guidance-router";
import { carFreeRouter } from "../car-free/car-free-router";
import { escapeRouter } from "../escape/escape-router";
import { liveRouter } from "../live/live-router";

export const routers: ((context: ServerContext) => Handler[])[] = [
  healthRouter,
  appLinksRouter,
  accountRouter,
  watchRouter,
  placesRouter,
  routingRouter,
  guidanceRouter,
  liveRouter,
  mapRouter,
  googleRouter,
  savedRoutesRouter,
  stagesRouter,
  liftsRouter,
  reachabilityRouter,
  carFreeRouter,
  escapeRouter,
  visitsRouter,
  photosRouter,
  photoSpotsRouter,
  racesRouter,
  sightRouter,
  transitRouter,
  activitiesRouter,
  importsRouter,
  conditionsRouter,
  segmentsRouter,
  paceRouter,
];
