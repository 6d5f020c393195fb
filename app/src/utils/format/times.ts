import { tz } from "@date-fns/tz";
import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import type { Language } from "@gratweg/core/contract/account";

/** A date, epoch milliseconds, an ISO instant, or an ISO day such as "2027-07-31". */
export type Moment = Date | number | string;

/** The option that makes a date-fns function work on the Alps' clock, whatever the phone's. */
export const IN_THE_ALPS = { in: tz(ALPINE_TIME_ZONE) };

const LOCALES = { en: enGB, de };

const PATTERNS = {
  clock: { en: "HH:mm", de: "HH:mm" },
  weekday: { en: "EEE", de: "EEEEEE" },
  day: { en: "EEE d MMM", de: "EEEEEE, d. MMM" },
  dayAndClock: { en: "EEE d MMM, HH:mm", de: "EEEEEE, d. MMM, HH:mm" },
  date: { en: "d MMM yyyy", de: "d. MMM yyyy" },
  month: { en: "LLLL yyyy", de: "LLLL yyyy" },
};

export type TimeFormat = Record<keyof typeof PATTERNS, (moment: Moment) => string>;

export function timeFormat(language: Language, timeZone: string = ALPINE_TIME_ZONE): TimeFormat {
  const options = { in: tz(timeZone), locale: LOCALES[language] };
  const entries = Object.entries(PATTERNS).map(([name, patterns]) => [
    name,
    (moment: Moment) => format(new Date(moment), patterns[language], options),
  ]);
  return Object.fromEntries(entries) as TimeFormat;
}
