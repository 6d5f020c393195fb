import { riddenM } from "@gratweg/core/activities/lift-rides";
import { findLiftsNear, type Lift } from "@gratweg/core/contract/lifts";
import type { Point } from "@gratweg/core/geo/point";
import { notedRiddenM, RIDDEN_NOTE } from "@/services/guidance/covered-distance";
import { retryingWork, stopAll } from "../background-work";
import { isOnlineAtom } from "../offline/connection-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { tourSessionAtom } from "./tour-atom";

const LOOKS_EVERY_M = 100;
/** The server is told no more than the square kilometre, which its search for lifts covers whole. */
const SQUARES_PER_DEGREE = 100;

function squareOf({ lat, lon }: Point): Point {
  const rounded = (degrees: number): number => Math.round(degrees * SQUARES_PER_DEGREE) / SQUARES_PER_DEGREE;
  return { lat: rounded(lat), lon: rounded(lon) };
}

/** Notes in the tour how much of its recording was ridden on mapped lifts, as the saved activity will find. */
export function discountRides({ get, sub }: Store): () => void {
  const session = get(tourSessionAtom);
  const lifts = new Map<string, Lift>();
  const askedSquares = new Set<string>();
  let asked = { tourId: "", points: 0 };
  let lookedAtM = 0;

  async function learnLifts(): Promise<void> {
    const { tour } = session.view;
    if (!tour) return;
    if (asked.tourId !== tour.head.id) asked = { tourId: tour.head.id, points: 0 };
    for (; asked.points < tour.track.length && get(isOnlineAtom); asked.points++) {
      const square = squareOf(tour.track[asked.points]!);
      const key = `${square.lat} ${square.lon}`;
      if (askedSquares.has(key)) continue;
      const { items } = await get(servicesAtom).api.call(findLiftsNear, { profile: "hike", course: [square] });
      for (const lift of items) lifts.set(lift.id, lift);
      askedSquares.add(key);
    }
  }

  async function noteRides(): Promise<void> {
    const { tour } = session.view;
    if (!tour || tour.track.length < 2 || lifts.size === 0) return;
    // Rides are told from the line and the times alone.
    const track = tour.track.map((point) => ({ ...point, ele: 0, hr: null }));
    const foundM = riddenM(track, [...lifts.values()]);
    // After a restart without a signal, the lifts of earlier rides are not known.
    if (foundM > notedRiddenM(tour.state)) await session.remember(RIDDEN_NOTE, foundM);
  }

  const { wake, stop } = retryingWork(() => learnLifts().finally(noteRides));

  function lookNowAndThen(): void {
    const state = session.view.tour?.state;
    if (!state) return;
    const movedM = Math.abs(state.recorder.settledM - lookedAtM);
    if (movedM < LOOKS_EVERY_M && (state.phase === "running" || movedM === 0)) return;
    lookedAtM = state.recorder.settledM;
    wake();
  }

  return stopAll([stop, session.subscribe(lookNowAndThen), sub(isOnlineAtom, wake)]);
}
