import type { RouteWaypoint } from "../contract/planning";
import type { TourHut, TourHuts } from "../contract/stages";
import { nightIndexes } from "./nights";

const MIN_DAY_MIN = 15;
const NAMED_PER_NIGHT = 2;
/** Ranks a hut to which no way leads, by the distance alone. */
const MINUTES_PER_M_ASIDE = 0.04;

export interface HutChoice {
  hut: TourHut;
  isCurrent: boolean;
  /** The day that would end there, and the one after it. */
  dayMin: number;
  nextDayMin: number;
  /** All the nights of the tour with this choice. */
  nights: TourHut[];
}

/** The huts at which a day could end while the other nights stay as they are. */
export function hutChoices(tour: TourHuts, waypoints: readonly RouteWaypoint[], dayIndex: number): HutChoice[] {
  const current = nightIndexes(waypoints, tour.huts);
  if (current.some((index, night) => index < 0 && night !== dayIndex)) return [];
  const stops = [0, ...current.map((index) => index + 1), tour.huts.length + 1];

  return tour.huts.flatMap((hut, index) => {
    const dayMin = tour.dayMin[stops[dayIndex]!]![index + 1] ?? 0;
    const nextDayMin = tour.dayMin[index + 1]![stops[dayIndex + 2]!] ?? 0;
    if (Math.min(dayMin, nextDayMin) < MIN_DAY_MIN) return [];
    const nights = current.map((kept, night) => (night === dayIndex ? hut : tour.huts[kept]!));
    return { hut, isCurrent: current[dayIndex] === index, dayMin, nextDayMin, nights };
  });
}

/** For a split that no huts fit: those nearest to where even days would end, each with the day that it is near. */
export function nearestHuts({ huts, durationMin }: TourHuts, days: number): { hut: TourHut; dayIndex: number }[] {
  const dayByHut = new Map<TourHut, number>();
  for (let dayIndex = days - 2; dayIndex >= 0; dayIndex--) {
    const awayMin = ({ atMin, detourMin, offLineM }: TourHut): number =>
      Math.abs(atMin - (durationMin * (dayIndex + 1)) / days) + (detourMin ?? offLineM * MINUTES_PER_M_ASIDE);
    const nearest = [...huts].sort((a, b) => awayMin(a) - awayMin(b)).slice(0, NAMED_PER_NIGHT);
    for (const hut of nearest) dayByHut.set(hut, dayIndex);
  }
  return huts.flatMap((hut) => (dayByHut.has(hut) ? { hut, dayIndex: dayByHut.get(hut)! } : []));
}
