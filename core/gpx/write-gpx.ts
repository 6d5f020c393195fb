import escapeXml from "escape-html";
import type { Profile, Stretch } from "../contract/planning";
import type { Point3 } from "../geo/point";
import { linesBetweenRides, ridesIn } from "../lifts/rides";
import { hasUnknownWays } from "../saved-routes/unknown-ways";
import { rideAttributes } from "./gpx-rides";

export const GPX_CREATOR = "Gratweg";
const MAP_CREDIT =
  '<copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright>';
const SCHEMA = "http://www.topografix.com/GPX/1/1";
const HEART_SCHEMA = "http://www.garmin.com/xmlschemas/TrackPointExtension/v1";
const NOT_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** GPX leaves a track's type open; these are the words that Garmin Connect writes there. */
export const GPX_TYPES: Record<Profile, string> = {
  hike: "hiking",
  run: "trail_running",
  road: "road_biking",
  gravel: "gravel_cycling",
  mtb: "mountain_biking",
  ebike: "e_bike_fitness",
};

export interface GpxSource {
  name: string;
  profile: Profile;
  geometry: readonly Point3[];
  /** They tell whether the line was taken from the map. */
  stretches?: Stretch[];
}

/** A track and not a GPX route, which devices would calculate anew on their own maps. Without times, it is no outing. */
export function writeGpx({ name, profile, geometry, stretches }: GpxSource): string {
  // A lift ride is a gap between two segments, so that it is not read as a climb.
  const rides = ridesIn(stretches ?? []);
  const credit = stretches && !hasUnknownWays({ stretches }) ? MAP_CREDIT : "";
  const extensions = rideAttributes(geometry, rides).map(writeRide).join("");
  return writeGpxTrack(name, GPX_TYPES[profile], linesBetweenRides(geometry, rides), credit, extensions);
}

function writeRide(attributes: Record<string, string>): string {
  const written = Object.entries(attributes).map(([key, value]) => `${key}="${xmlText(value)}"`);
  return `<ride xmlns="urn:gratweg:gpx:1" ${written.join(" ")}/>`;
}

type WrittenLine = readonly (Point3 & { t?: string; hr?: number | null })[];

export function writeGpxTrack(
  name: string,
  type: string,
  lines: WrittenLine[],
  credit: string = "",
  extensions: string = "",
): string {
  const nameElement = `<name>${xmlText(name)}</name>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="${SCHEMA}" xmlns:gpxtpx="${HEART_SCHEMA}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${SCHEMA} ${SCHEMA}/gpx.xsd">
  <metadata>${nameElement}${credit}</metadata>
  <trk>
    ${nameElement}
    <type>${type}</type>${extensions && `<extensions>${extensions}</extensions>`}
    ${lines.map(writeSegment).join("\n    ")}
  </trk>
</gpx>
`;
}

export function xmlText(text: string): string {
  return escapeXml(text.replace(NOT_IN_XML, ""));
}

function writeSegment(line: WrittenLine): string {
  const points = line.map(({ lat, lon, ele, t, hr }) => {
    const time = t ? `<time>${t}</time>` : "";
    const heart = hr
      ? `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${hr}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`
      : "";
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${ele.toFixed(1)}</ele>${time}${heart}</trkpt>`;
  });
  return `<trkseg>
      ${points.join("\n      ")}
    </trkseg>`;
}
