import { atom } from "jotai";
import { liveTurnBack, type LiveTurnBack } from "@/services/tour-check/live-turn-back";
import { tourViewAtom } from "../guidance/tour-atom";
import { servicesAtom } from "../services-atom";

const TICK_MS = 5000;

const ticksAtom = atom(0);
ticksAtom.onMount = (set) => {
  const timer = setInterval(() => set((ticks) => ticks + 1), TICK_MS);
  return () => clearInterval(timer);
};

/** Of the tour under way. It follows each fix, and the clock during a rest. */
export const turnBackAtom = atom((get): LiveTurnBack | null => {
  const { tour } = get(tourViewAtom);
  if (!tour) return null;
  get(ticksAtom);
  return liveTurnBack(tour, get(servicesAtom).clock.now());
});
