import type { TimetableKind } from "@gratweg/core/contract/transit";
import type { Calendar, FeedData } from "@gratweg/core/transit/timetable-data";
import { calendarDayOf, secondsOf } from "@gratweg/core/transit/transit-day";
import { SAMPLE_SOURCE } from "../../osm/pbf-header";
import { readServices } from "./calendar";
import { readLines } from "./lines";
import { buildPatterns } from "./patterns";
import { readPublisher } from "./publisher";
import { readStopTimes } from "./stop-times";
import { readStops } from "./stops";
import type { Tables } from "./tables";
import { readChangeRules } from "./transfers";
import { readTrips } from "./trips";
import { Texts } from "./values";

export const NEEDED_TABLES = ["agency.txt", "stops.txt", "routes.txt", "trips.txt", "stop_times.txt"];
const CALENDARS = ["calendar.txt", "calendar_dates.txt"];
/** No real network runs this long without a Sunday, a holiday or a new timetable. */
const MAX_IDENTICAL_DAYS = 2 * 366;
const MAX_ID_LENGTH = 40;

export async function readFeed(tables: Tables, fileName: string, now: Date): Promise<FeedData> {
  const lacking = NEEDED_TABLES.filter((table) => !tables.find(table)?.bytes);
  if (!CALENDARS.some((table) => tables.find(table))) lacking.push(CALENDARS.join(" or "));
  if (lacking.length > 0) throw new Error(`is no complete GTFS timetable: it lacks ${lacking.join(", ")}.`);

  const texts = new Texts();
  const publisher = await readPublisher(tables);
  const services = await readServices(tables, publisher, calendarDayOf(secondsOf(now)));
  const stops = await readStops(tables, texts);
  const lines = await readLines(tables, publisher, texts);
  const known = { stops, lines, texts, trips: await readTrips(tables, lines, services, texts) };
  const courses = await readStopTimes(tables, known);
  const patterns = buildPatterns(known.trips, courses);
  if (patterns.trips.starts.length === 0) {
    throw new Error(["has no trip that can be used", ...tables.flaws.keys()].join("; ") + ".");
  }
  return {
    facts: {
      id: idFrom(fileName),
      name: publisher.name || fileName,
      fileName,
      kind: publisher.name === SAMPLE_SOURCE ? "sample" : kindOf(services.calendar),
      timeZone: publisher.timeZone,
      agencies: [...publisher.agencies.values()].map(({ name }) => name),
      importedAt: now.toISOString(),
    },
    calendar: services.calendar,
    lines: lines.data,
    changeRules: await readChangeRules(tables, known, courses),
    texts: texts.pack(),
    ...stops.data,
    ...patterns,
  };
}

function kindOf({ dayStarts, running, bytesPerDay }: Calendar): TimetableKind {
  const isOneDayRepeated = running.every((services, byte) => services === running[byte % bytesPerDay]);
  return isOneDayRepeated && dayStarts.length > MAX_IDENTICAL_DAYS ? "rebuilt" : "published";
}

/** Without dates, since later editions keep it: "at-rail-gtfs-2027.zip" gives "at-rail". */
function idFrom(fileName: string): string {
  const words = fileName.toLowerCase().match(/[a-z]+/g) ?? [];
  return (
    words
      .filter((word) => word !== "zip" && word !== "gtfs")
      .join("-")
      .slice(0, MAX_ID_LENGTH) || "feed"
  );
}
