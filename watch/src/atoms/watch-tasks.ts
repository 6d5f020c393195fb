import { farewellsAtom, sendFarewells } from "@/atoms/account/farewells";
import { followSettings } from "@/atoms/account/settings-sync";
import type { BackgroundTask } from "@/atoms/background-tasks";
import { workOnChange } from "@/atoms/background-work";
import { discountRides } from "@/atoms/guidance/discount-rides";
import { followTour } from "@/atoms/guidance/follow-tour";
import { keepGuides } from "@/atoms/guidance/route-guides";
import { keepConditions } from "@/atoms/keep-conditions";
import { keepHutStatus } from "@/atoms/keep-hut-status";
import { keepLiftHours } from "@/atoms/keep-lift-hours";
import { isOnlineAtom } from "@/atoms/offline/connection-atom";
import { sendOutbox } from "@/atoms/offline/send-outbox";
import { followLanguage } from "@/atoms/preferences-atom";
import { timeSegments } from "@/atoms/segments/time-segments";
import { keepDeadlines } from "@/atoms/tour-check/keep-deadlines";
import { keepTimetables } from "@/atoms/transit/keep-timetables";
import { forgetWhenUnlinked } from "./forget-when-unlinked";
import { keepSegments } from "./keep-segments";
import { receiveRoutes } from "./receive-routes";

/** The sent routes are the watch's saved routes, so the phone's tasks keep all that goes with them. */
export const WATCH_TASKS: BackgroundTask[] = [
  followLanguage,
  followSettings,
  sendOutbox,
  (store) => workOnChange(store, [farewellsAtom, isOnlineAtom], () => sendFarewells(store)),
  forgetWhenUnlinked,
  receiveRoutes,
  keepGuides,
  keepSegments,
  keepConditions,
  keepHutStatus,
  keepLiftHours,
  keepTimetables,
  followTour,
  discountRides,
  keepDeadlines,
  timeSegments,
];
