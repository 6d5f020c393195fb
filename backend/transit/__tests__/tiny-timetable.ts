import { journeyOptionsSchema } from "@gratweg/core/contract/journeys";
import { boardsNear } from "@gratweg/core/transit/board/board";
import { planJourneys } from "@gratweg/core/transit/journey/plan-journeys";
import { stopAt, writeTinyFeed } from "@gratweg/test/support/tiny-feed";
import { runImporter } from "../../importers/__tests__/run-importer";
import { gtfsImporter } from "../../importers/gtfs/gtfs-importer";
import { timetablePack } from "../timetable-pack";

const inTheAlps = new Intl.DateTimeFormat("sv", { timeZone: "Europe/Vienna", dateStyle: "short", timeStyle: "short" });

/** Such as "07-05 08:00". */
export const dayAndClock = (time) => inTheAlps.format(new Date(time)).slice(5);
export const clock = (time) => dayAndClock(time).slice(6);

/** A bare clock time is on Monday, 5 July 2027. */
export const instant = (time) => (time.includes("T") ? time : `2027-07-05T${time}:00+02:00`);

export const ridesOf = (journey) => journey.legs.filter(({ type }) => type === "ride");

/** Such as "A 08:00 B 08:30, B 08:40 C 09:00". */
export function told(journey) {
  const tell = ({ calls }) => [calls[0], calls.at(-1)].map(({ name, time }) => `${name} ${clock(time)}`).join(" ");
  return journey && ridesOf(journey).map(tell).join(", ");
}

/** Imports the feeds, or paths, one after the other. */
export async function timetableOf(...feeds) {
  let imported;
  for (const feed of feeds) {
    const path = typeof feed === "string" ? feed : await writeTinyFeed(feed);
    const run = (files, rest) => gtfsImporter.run(files, { ...rest, now: new Date(instant("06:00")) });
    imported = await runImporter({ ...gtfsImporter, run }, [path], imported?.packs);
  }
  const timetable = imported.packs.require(timetablePack);
  const point = (place) => (typeof place === "string" ? stopAt(place) : place);
  return {
    timetable,
    summary: imported.summary,
    board: (place, time) => boardsNear(timetable, point(place), new Date(instant(time)), 1).items[0],
    search(from, to, time, when = "departAt") {
      const request = { from: point(from), to: point(to), [when]: instant(time) };
      return journeyOptionsSchema.parse(planJourneys({ timetable }, request));
    },
  };
}
