import { farewellsAtom, sendFarewells } from "./account/farewells";
import { followSettings } from "./account/settings-sync";
import { workOnChange } from "./background-work";
import { keepEscapeKits } from "./escape/keep-kits";
import { keepHutStatus } from "./keep-hut-status";
import { keepLiftHours } from "./keep-lift-hours";
import { isOnlineAtom } from "./offline/connection-atom";
import { storeOfflineMaps } from "./offline/offline-maps-atom";
import { sendOutbox } from "./offline/send-outbox";
import { followLanguage } from "./preferences-atom";
import type { Store } from "./store";
import { keepRoutes } from "./saved-routes/keep-routes";
import { keepTimetables } from "./transit/keep-timetables";
import { discountRides } from "./guidance/discount-rides";
import { followTour } from "./guidance/follow-tour";
import { keepGuides } from "./guidance/route-guides";
import { keepConditions } from "./keep-conditions";
import { keepDeadlines } from "./tour-check/keep-deadlines";
import { timeSegments } from "./segments/time-segments";
import { keepWidget } from "./widget-atom";

/** Work that needs no screen. Each starts once the device's data is loaded, and returns the function that stops it. */
export type BackgroundTask = (store: Store) => () => void;

export const BACKGROUND_TASKS: BackgroundTask[] = [
  followLanguage,
  followSettings,
  sendOutbox,
  (store) => workOnChange(store, [farewellsAtom, isOnlineAtom], () => sendFarewells(store)),
  storeOfflineMaps,
  keepRoutes,
  keepHutStatus,
  keepTimetables,
  keepGuides,
  keepEscapeKits,
  followTour,
  discountRides,
  timeSegments,
  keepWidget,
  keepDeadlines,
  keepLiftHours,
  keepConditions,
];
