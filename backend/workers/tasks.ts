import { activityTasks } from "../activities/activity-tasks";
import { sightTasks } from "../discover/sight-tasks";
import { contourTileTask } from "../map/tiles/contour-tile";
import { reliefTileTask } from "../map/tiles/relief-tile";
import { placeMarkersTask } from "../places/place-markers";
import { hutsNearTask, placesAlongTask } from "../places/radar-tasks";
import { planTask } from "../routing/plan-task";
import { heightsTask } from "../saved-routes/heights-task";
import { waysTask } from "../saved-routes/ways-task";
import { segmentTasks } from "../segments/segment-tasks";
import type { Task } from "./task";
import { journeysTask, tripTask } from "../transit/journey-tasks";
import { tourHutsTask } from "../stages/tour-huts-task";
import { reachabilityTask } from "../reachability/reachability-task";
import { snowTileTask } from "../conditions/snow/snow-tile-task";
import { guideTask } from "../guidance/guide-task";
import { carFreeTask } from "../car-free/car-free-task";
import { escapeTask } from "../escape/escape-task";

export const tasks: Task<unknown, unknown>[] = [
  planTask,
  guideTask,
  placeMarkersTask,
  hutsNearTask,
  placesAlongTask,
  reliefTileTask,
  contourTileTask,
  heightsTask,
  waysTask,
  tourHutsTask,
  reachabilityTask,
  carFreeTask,
  escapeTask,
  ...sightTasks,
  journeysTask,
  tripTask,
  ...activityTasks,
  snowTileTask,
  ...segmentTasks,
];
