import type { OpeningStatus } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import { parseHours, type Jurisdiction } from "./hours-syntax";
import { combine, unknown, type Schedule } from "./schedule";

export interface Site extends Point {
  /** ISO 3166-1 alpha-2. */
  country: string | null;
}

interface Calendar extends Jurisdiction {
  /** Holidays that the library does not know. */
  furtherDays?: string;
  /** They hold only in some parts of the country, and we cannot tell in which part a place lies. */
  areRegional?: boolean;
}

/** The library's country whose only holiday is New Year's Day. */
const BARE_COUNTRY = "xa";

const CALENDARS: Record<string, Calendar> = {
  li: {
    country: BARE_COUNTRY,
    furtherDays:
      "Jan 06; easter; easter +1 day; May 01; easter +39 days; easter +49 days; easter +50 days; easter +60 days; " +
      "Aug 15; Sep 08; Nov 01; Dec 08; Dec 25; Dec 26",
  },
  ad: {
    country: BARE_COUNTRY,
    furtherDays:
      "Jan 06; easter -48 days; Mar 14; easter -2 days; easter +1 day; May 01; easter +50 days; " +
      "Aug 15; Sep 08; Nov 01; Dec 08; Dec 25; Dec 26",
  },
  // All of the German Alps lie in Bavaria.
  de: { country: "de", state: "Bayern", furtherDays: "Aug 15", areRegional: true },
  ch: {
    country: "ch",
    furtherDays: "Jan 02; Jan 06; Mar 19; May 01; easter +60 days; Jun 29; Aug 15; Nov 01; Dec 08",
    areRegional: true,
  },
  it: { country: "it", furtherDays: "easter +50 days", areRegional: true },
};

const PUBLIC_HOLIDAY = /\bPH\b(?!\s*[+-]\s*\d+\s*day)/g;
const SCHOOL_HOLIDAY = /\bSH\b/g;
const EVERY_DAY = "Mo-Su";

const furtherDaysByCountry = new Map<string, Schedule>();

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
  if (onHoliday === text || !calendar.furtherDays) return parseHours(text, site, calendar);
  if (!furtherDaysByCountry.has(country)) {
    furtherDaysByCountry.set(country, parseHours(calendar.furtherDays, site, calendar));
  }
  return combine(
    [parseHours(text, site, calendar), parseHours(onHoliday, site, calendar), furtherDaysByCountry.get(country)!],
    (ordinary, holiday, furtherDay) => {
      if (furtherDay.state === "closed") return ordinary;
      return calendar.areRegional ? whereTheyAgree(ordinary, holiday) : holiday;
    },
  );
}

function whereTheyAgree(one: OpeningStatus, other: OpeningStatus): OpeningStatus {
  return one.state === other.state ? one : unknown("holiday");
}
