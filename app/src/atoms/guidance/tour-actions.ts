import type { Sport } from "@gratweg/core/contract/activities";
import type { RouteState } from "@gratweg/core/contract/saved-routes";
import { recordedM } from "@gratweg/core/guidance/recording/recorder";
import { Platform } from "react-native";
import { i18n } from "@/i18n/i18n";
import type { LiveTour, TourRoute } from "@/services/guidance/live-tour";
import { newId } from "@/utils/new-id";
import { queueEdit } from "../offline/outbox-atom";
import { queueLabels } from "../saved-routes/route-edit";
import { savedRoutesAtom } from "../saved-routes/saved-routes-atom";
import { shownSnackbarAtom } from "../snackbar-atom";
import type { Store } from "../store";
import { recordingEdit, recordingOf } from "./recording-edit";
import { nextDaysAtom, tourSessionAtom } from "./tour-atom";

const SHORTEST_ACTIVITY_M = 20;

export function hasRecording({ state }: LiveTour): boolean {
  return recordedM(state.recorder) >= SHORTEST_ACTIVITY_M;
}

/** While a tour is under way, this only switches its route. */
export async function beginTour(store: Store, sport: Sport, route: TourRoute | null): Promise<void> {
  const session = store.get(tourSessionAtom);
  const before = session.view.tour;
  if (before) {
    await Promise.all([session.switchRoute(route), session.resume()]);
    await leaveRoute(store, before.head.route, before.state.guidance.status === "arrived");
  } else await session.start({ id: newId(), sport, route });
  if (Platform.OS === "web") store.set(shownSnackbarAtom, { text: i18n.t("guidance:controls.browser") });
  await markRoute(store, route, "navigating");
}

interface Ending {
  saves: boolean;
  isDone: boolean;
  /** Called just before the tour goes, so that its screen can be left while it still has something to show. */
  onSafe?: () => void;
}

/** The recording is in the outbox before the tour is removed, and saving it twice gives one activity. */
export async function finishTour(store: Store, { saves, isDone, onSafe }: Ending): Promise<void> {
  const session = store.get(tourSessionAtom);
  await session.pause();
  const { tour } = session.view;
  if (!tour) return;
  if (saves && hasRecording(tour)) await queueEdit(store, recordingEdit, recordingOf(tour));
  await leaveRoute(store, tour.head.route, isDone);
  onSafe?.();
  await session.end();
}

/** A staged route stays `navigating` from its first day to its last. */
async function leaveRoute(store: Store, route: TourRoute | null, isDone: boolean): Promise<void> {
  if (!route?.saved) return;
  const { id, dayIndex, dayCount } = route.saved;
  if (!isDone) return markRoute(store, route, "saved");
  const hasNextDay = dayIndex + 1 < dayCount;
  store.set(nextDaysAtom, ({ [id]: done, ...others }) => (hasNextDay ? { ...others, [id]: dayIndex + 1 } : others));
  if (!hasNextDay) await markRoute(store, route, "completed");
}

async function markRoute(store: Store, route: TourRoute | null, state: RouteState): Promise<void> {
  const saved = store.get(savedRoutesAtom).find(({ id }) => id === route?.saved?.id);
  if (saved && saved.state !== state) await queueLabels(store, saved, { state });
}
