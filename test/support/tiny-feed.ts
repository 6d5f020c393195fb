import { join } from "node:path";
import { writeGtfs } from "@gratweg/dev/formats/gtfs";
import { scratchFolder } from "./scratch-folder";
import { at } from "./tiny-region";

const WEEK = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

/** `days` has a digit for each day from Monday. */
export function service(id, days = "1111111", start = "20270101", end = "20271231") {
  const runs = Object.fromEntries(WEEK.map((day, index) => [day, days[index]]));
  return { service_id: id, start_date: start, end_date: end, ...runs };
}

/** Unless a feed says otherwise, its stops A, B, C… stand 10 km apart. */
export function stopAt(id) {
  return at((id.charCodeAt(0) - "A".charCodeAt(0)) * 10_000, 0);
}

/**
 * A trip is "A 08:00, B 08:30/08:32, C 09:00 drop_off_type=2", or `{ calls, line?, type?, …columns of trips.txt }`.
 * Trips have the ids t0, t1…, and a stop is `[metres east, north, columns?]`. Any other field is a whole table.
 */
export function tinyFeedTables({ trips, stops = {}, operator = "Talbus", ...tables }) {
  const all = trips.map((trip) => ({ line: "1", type: 3, ...(typeof trip === "string" ? { calls: trip } : trip) }));
  const stopTimes = all.flatMap(({ calls }, trip) =>
    calls.split(", ").map((call, index) => {
      const [stop_id, times = "", ...columns] = call.split(" ");
      const [arrival_time, departure_time = arrival_time] = times.split("/").map((time) => time && `${time}:00`);
      const more = Object.fromEntries(columns.map((column) => column.split("=")));
      return { trip_id: `t${trip}`, stop_id, stop_sequence: index + 1, arrival_time, departure_time, ...more };
    }),
  );
  const stopIds = new Set([...Object.keys(stops), ...stopTimes.map(({ stop_id }) => stop_id)]);
  return {
    agency: [{ agency_name: operator, agency_timezone: "Europe/Vienna", agency_phone: "+43 1 234" }],
    calendar: [service("daily")],
    stops: [...stopIds].map((id) => {
      const { lat, lon } = stops[id] ? at(stops[id][0], stops[id][1]) : stopAt(id);
      return { stop_id: id, stop_name: id, stop_lat: lat, stop_lon: lon, ...stops[id]?.[2] };
    }),
    routes: [...new Map(all.map(({ line, type }) => [line, type]))].map(([line, type]) => ({
      route_id: line,
      route_short_name: line,
      route_type: type,
    })),
    trips: all.map(({ calls, line, type, ...columns }, trip) => ({
      trip_id: `t${trip}`,
      route_id: line,
      service_id: "daily",
      ...columns,
    })),
    stop_times: stopTimes,
    ...tables,
  };
}

/** A table that is given as null is left out. */
export async function writeTinyFeed({ fileName = "talbus.zip", ...feed }) {
  const path = join(scratchFolder(), fileName);
  await writeGtfs(path, Object.fromEntries(Object.entries(tinyFeedTables(feed)).filter(([, rows]) => rows)));
  return path;
}
