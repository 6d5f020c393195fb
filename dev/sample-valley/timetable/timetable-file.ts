import { join } from "node:path";
import { SAMPLE_SOURCE } from "@gratweg/backend/importers/osm/pbf-header";
import { foldName } from "@gratweg/core/places/search/fold";
import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import { dateOf, secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import { gtfsTime, writeGtfs, type GtfsRow } from "../../formats/gtfs";
import { SAMPLE_LINES } from "./services";

const VALID_DAYS = 400;
const WEEK = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];
const PHONE_THE_AGENCY = 2;

export function writeTimetable(folder: string, now: Date): Promise<void> {
  const date = (daysOn: number): string => dateOf(travelDayOf(secondsOf(now)) + daysOn).replaceAll("-", "");
  const service = (id: string, days: string[]): GtfsRow => ({
    service_id: id,
    start_date: date(0),
    end_date: date(VALID_DAYS),
    ...Object.fromEntries(WEEK.map((day) => [day, Number(days.includes(day))])),
  });
  const trips = SAMPLE_LINES.flatMap((line) => {
    const rideMin = line.calls.at(-1)![1];
    const reversed = line.calls.map(([stop, minutes]) => [stop, rideMin - minutes] as const).reverse();
    return [
      ...line.out.map((start) => ({ line, start, calls: line.calls })),
      ...line.back.map((start) => ({ line, start, calls: reversed })),
    ];
  });
  const stops = new Set(SAMPLE_LINES.flatMap(({ calls }) => calls.map(([stop]) => stop)));
  const url = "https://example.org";

  return writeGtfs(join(folder, "sample-valley-gtfs.zip"), {
    feed_info: [{ feed_publisher_name: SAMPLE_SOURCE, feed_publisher_url: url, feed_lang: "de" }],
    agency: [{ agency_name: "Sarnachtaler Verkehrsbetriebe", agency_url: url, agency_timezone: ALPINE_TIME_ZONE }],
    calendar: [service("daily", WEEK), service("weekend nights", ["friday", "saturday"])],
    stops: [...stops].map(({ name, point }) => ({
      stop_id: foldName(name),
      stop_name: name,
      stop_lat: point.lat.toFixed(6),
      stop_lon: point.lon.toFixed(6),
    })),
    routes: SAMPLE_LINES.map(({ name, routeType }) => ({
      route_id: name,
      route_short_name: name,
      route_type: routeType,
    })),
    trips: trips.map(({ line }, trip) => ({ trip_id: trip, route_id: line.name, service_id: line.days })),
    stop_times: trips.flatMap(({ line, start, calls }, trip) =>
      calls.map(([{ name }, minutes], index) => ({
        trip_id: trip,
        stop_id: foldName(name),
        stop_sequence: index + 1,
        arrival_time: gtfsTime(start + minutes),
        departure_time: gtfsTime(start + minutes),
        pickup_type: line.bookAhead && PHONE_THE_AGENCY,
      })),
    ),
  });
}
