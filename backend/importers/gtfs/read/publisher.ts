import type { Day } from "@gratweg/core/transit/transit-day";
import type { Tables } from "./tables";
import { readDate, readName } from "./values";

export interface Agency {
  name: string;
  phone: string;
}

export interface Publisher {
  name: string;
  timeZone: string;
  agencies: Map<string, Agency>;
  /** The days for which the publisher vouches, or infinite. */
  firstDay: Day;
  lastDay: Day;
}

export async function readPublisher(tables: Tables): Promise<Publisher> {
  const publisher: Publisher = { name: "", timeZone: "", agencies: new Map(), firstDay: -Infinity, lastDay: Infinity };
  const agencyColumns = {
    needed: ["agency_name", "agency_timezone"],
    optional: ["agency_id", "agency_phone"],
  } as const;
  await tables.read("agency.txt", agencyColumns, (row) => {
    publisher.agencies.set(row.agency_id, { name: readName(row.agency_name), phone: row.agency_phone });
    publisher.name ||= readName(row.agency_name);
    publisher.timeZone ||= row.agency_timezone;
  });
  if (!isTimeZone(publisher.timeZone)) {
    throw new Error(`agency.txt needs a time zone such as Europe/Vienna, and has "${readName(publisher.timeZone)}".`);
  }
  const optional = ["feed_publisher_name", "feed_start_date", "feed_end_date"] as const;
  await tables.read("feed_info.txt", { needed: [], optional }, (row) => {
    publisher.name = readName(row.feed_publisher_name) || publisher.name;
    publisher.firstDay = readDate(row.feed_start_date) || -Infinity;
    publisher.lastDay = readDate(row.feed_end_date) || Infinity;
  });
  return publisher;
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}
