import { sportNamed } from "@gratweg/core/activities/sports";
import type { Outing } from "@gratweg/core/activities/track";
import type { GpxPoint } from "@gratweg/core/gpx/read-gpx";
import { createXmlReader, readNumber, readTime } from "@gratweg/core/xml/xml-reader";

export const TCX_ROOT = "TrainingCenterDatabase";

/** Each activity and each course of a Training Center file. */
export function readTcx(pieces: Iterable<string>): Outing[] {
  const outings: Outing[] = [];
  let point: GpxPoint | undefined;
  let isCourse = false;
  let tracksInLap = 0;

  const xml = createXmlReader({
    title: "TCX",
    code: "tcx",
    root: TCX_ROOT,
    open(name, attributes) {
      if (name === "Trackpoint") {
        point = { lat: NaN, lon: NaN, ele: null, time: null, hr: null };
      } else if (name === "Activity" || name === "Course") {
        isCourse = name === "Course";
        outings.push({ name: null, sport: sportNamed(attributes.Sport), device: null, parts: [[]] });
      } else if (name === "Lap") {
        tracksInLap = 0;
      } else if (name === "Track" && tracksInLap++ > 0) {
        // Each lap has a track of its own. A further one follows a pause.
        outings.at(-1)?.parts.push([]);
      }
    },
    close(name, text, path) {
      const outing = outings.at(-1);
      if (!outing) return;
      if (!point) {
        if (name === "Name" && path.at(-1) === "Course") outing.name = text;
        else if (name === "Name" && path.at(-1) === "Creator") outing.device = text;
      } else if (name === "Trackpoint") {
        if (!Number.isNaN(point.lat + point.lon)) outing.parts.at(-1)!.push(point);
        point = undefined;
      } else if (name === "Time") point.time = isCourse ? null : readTime(text);
      else if (name === "LatitudeDegrees") point.lat = readNumber(text) ?? NaN;
      else if (name === "LongitudeDegrees") point.lon = readNumber(text) ?? NaN;
      else if (name === "AltitudeMeters") point.ele = readNumber(text);
      else if (name === "Value" && path.at(-1) === "HeartRateBpm") point.hr = readNumber(text);
    },
  });
  for (const piece of pieces) xml.write(piece);
  xml.close();
  return outings;
}
