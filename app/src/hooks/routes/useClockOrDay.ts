import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { IN_THE_ALPS } from "@/utils/format/times";

const DAYS_IN_WEEK = 7;

/** As short as is unmistakable: "14:30" today, "Sat 14:30" within the week, and with its date beyond. */
export function useClockOrDay(): (time: Date) => string {
  const format = useFormat();
  const now = useNow();
  return (time) => {
    const days = differenceInCalendarDays(time, now, IN_THE_ALPS);
    if (days === 0) return format.clock(time);
    return days > 0 && days < DAYS_IN_WEEK ? `${format.weekday(time)} ${format.clock(time)}` : format.dayAndClock(time);
  };
}
