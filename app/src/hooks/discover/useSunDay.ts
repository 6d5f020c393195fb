import { alpineDayOf } from "@gratweg/core/time/day";
import { useAtom } from "jotai";
import { sunDayAtom } from "@/atoms/sun-day-atom";
import { useNow } from "@/hooks/useNow";

/** The day that sun times, sun spots and the sun's path are shown for: today, or a later one that the user chose. */
export function useSunDay(): { day: string; isToday: boolean; choose: (instant: Date) => void } {
  const [chosen, setChosen] = useAtom(sunDayAtom);
  const today = alpineDayOf(useNow());
  const day = chosen && chosen > today ? chosen : today;
  return { day, isToday: day === today, choose: (instant) => setChosen(alpineDayOf(instant)) };
}
