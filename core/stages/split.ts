import { TOUR_DAYS, type TourHut, type TourHuts } from "../contract/stages";
import { clamp } from "../math/interpolate";
import { closureOn, dayOfTour } from "./season";

/** As shares of an even day. */
const DAY_SHARE = { least: 0.25, most: 1.75 };
/** A staffed hut is worth making one day this much longer, and the next as much shorter. */
const STAFFED_WORTH_SHARE = 0.5;

export type SplitWish = { days: number } | { hoursPerDay: number };

/** The hut of each night, or null where none fit. By hours, it takes the fewest days of which none is longer. */
export function chooseNights(tour: TourHuts, wish: SplitWish, startAt: Date): TourHut[] | null {
  if ("days" in wish) return evenest(tour, wish.days, (DAY_SHARE.most * tour.durationMin) / wish.days, startAt);
  for (let days: number = TOUR_DAYS.min; days <= TOUR_DAYS.max; days++) {
    const nights = evenest(tour, days, wish.hoursPerDay * 60, startAt);
    if (nights) return nights;
  }
  return null;
}

export function daysWished({ durationMin }: Pick<TourHuts, "durationMin">, wish: SplitWish): number {
  const days = "days" in wish ? wish.days : Math.ceil(durationMin / 60 / wish.hoursPerDay);
  return clamp(days, TOUR_DAYS.min, TOUR_DAYS.max);
}

interface Split {
  cost: number;
  nights: TourHut[];
}

/** The least sum of squared day times, which favours even days and short detours alike. */
function evenest(
  { huts, dayMin, durationMin }: TourHuts,
  days: number,
  mostMin: number,
  startAt: Date,
): TourHut[] | null {
  const evenMin = durationMin / days;
  const unstaffedCost = 2 * (STAFFED_WORTH_SHARE * evenMin) ** 2;
  let bestTo: (Split | null)[] = [{ cost: 0, nights: [] }];

  for (let day = 0; day < days; day++) {
    const date = dayOfTour(startAt, day);
    bestTo = dayMin.map((_, to) => {
      const hut = huts[to - 1];
      if (hut && closureOn(hut.place.opening, date)) return null;
      return bestTo.reduce<Split | null>((best, before, from) => {
        const minutes = dayMin[from]![to] ?? Infinity;
        if (!before || minutes > mostMin || minutes <= DAY_SHARE.least * evenMin) return best;
        const cost = before.cost + minutes ** 2 + (hut?.place.unstaffed ? unstaffedCost : 0);
        return best && best.cost <= cost ? best : { cost, nights: before.nights.concat(hut ?? []) };
      }, null);
    });
  }
  return bestTo.at(-1)?.nights ?? null;
}
