import type { OpeningStatus } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import { parseHours, type Jurisdiction } from "./hours-syntax";
import { always, combine, unknown, type Schedule } from "./schedule";

export interface Site extends Point {
  /** ISO 3166-1 alpha-2. */
  country: string | null;
}

interface Calendar extends Jurisdiction {
  /** Holidays beyond the library's. */
  furtherDays?: string;
  /** Those that not everyone keeps. We cannot tell in which part of its country a place lies. */
  doubtfulDays?: string;
}

/** The library's country whose only holiday is New Year's Day. */
const BARE_COUNTRY = "xa";

const CALENDARS: Record<string, Calendar> = {
  li: {
    country: BARE_COUNTRY,
    furtherDays:
      "Jan 06; easter; easter +1 day; May 01; easter +39 days; easter +49 days; easter +50 days; easter +60 days; " +
      "Aug 15; Sep 08; Nov 01; Dec 08; Dec 25; Dec 26",
    doubtfulDays: "Feb 02; Mar 19",
  },
  ad: {
    country: BARE_COUNTRY,
    furtherDays:
      "Jan 06; easter -48 days; Mar 14; easter -2 days; easter +1 day; May 01; easter +50 days; " +
      "Aug 15; Sep 08; Nov 01; Dec 08; Dec 25; Dec 26",
  },
  // All of the German Alps lie in Bavaria, where the library would also apply a holiday of Augsburg alone.
  de: { country: "de", furtherDays: "Jan 06; easter +60 days; Nov 01", doubtfulDays: "Aug 15" },
  // The library takes days for national ones that the Valais or Ticino do not keep.
  ch: {
    country: BARE_COUNTRY,
    furtherDays: "easter; easter +39 days; easter +49 days; Aug 01; Sep Su[3]; Dec 25",
    doubtfulDays:
      "Jan 02; Jan 06; Mar 01; Mar 19; easter -2 days; easter +1 day; Apr Th[1]; May 01; easter +50 days; " +
      "easter +60 days; Jun 23; Jun 29; Aug 15; Sep Su[1] +4 days; Sep Su[3] +1 day; Sep 25; Nov 01; Dec 08; Dec 26; Dec 31",
  },
  it: { country: "it", doubtfulDays: "easter +50 days" },
};

const PUBLIC_HOLIDAY = /\bPH\b(?!\s*[+-]\s*\d+\s*day)/g;
const SCHOOL_HOLIDAY = /\bSH\b/g;
const EVERY_DAY = "Mo-Su";

const schedulesOfDays = new Map<string, Schedule>();

/** Hours with the holidays of the place's own country. Where a day may or may not be one, and it matters: unknown. */
export function parseLocalHours(text: string, site: Site): Schedule {
  // School holidays differ by district and year. All that is sure is that public holidays are among them.
  const inTerm = text.replace(SCHOOL_HOLIDAY, "PH");
  if (inTerm === text) return withPublicHolidays(text, site);
  const readings = [inTerm, text.replace(SCHOOL_HOLIDAY, EVERY_DAY)];
  return combine(
    readings.map((reading) => withPublicHolidays(reading, site)),
    whereTheyAgree,
  );
}

function withPublicHolidays(text: string, site: Site): Schedule {
  const country = site.country?.toLowerCase() ?? BARE_COUNTRY;
  const calendar = CALENDARS[country] ?? { country };
  const onHoliday = text.replace(PUBLIC_HOLIDAY, EVERY_DAY);
  if (onHoliday === text || !(country in CALENDARS)) return parseHours(text, site, calendar);
  return combine(
    [
      ...[text, onHoliday].map((hours) => parseHours(hours, site, calendar)),
      ...[calendar.furtherDays, calendar.doubtfulDays].map((days) => closedExceptOn(days, site)),
    ],
    (ordinary, holiday, furtherDay, doubtfulDay) => {
      if (furtherDay.state !== "closed") return holiday;
      return doubtfulDay.state === "closed" ? ordinary : whereTheyAgree(ordinary, holiday);
    },
  );
}

function closedExceptOn(days: string | undefined, site: Site): Schedule {
  if (!days) return always({ state: "closed" });
  if (!schedulesOfDays.has(days)) schedulesOfDays.set(days, parseHours(days, site, { country: BARE_COUNTRY }));
  return schedulesOfDays.get(days)!;
}

function whereTheyAgree(one: OpeningStatus, other: OpeningStatus): OpeningStatus {
  return one.state === other.state ? one : unknown("holiday");
}
