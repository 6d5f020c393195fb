import type { PublicActivity, Sport } from "../contract/activities";
import type { Gpx } from "../gpx/read-gpx";
import { GPX_TYPES, writeGpxTrack } from "../gpx/write-gpx";
import { hasEstimatedTimes } from "./estimated-times";
import { sportNamed } from "./sports";
import { partsBetweenPauses, withoutTimes, type Outing } from "./track";

const SPORT_TYPES: Record<Sport, string> = {
  ...GPX_TYPES,
  skitour: "backcountry_skiing",
  ski: "resort_skiing",
  xc: "cross_country_skiing",
  snowshoe: "snowshoeing",
  swim: "open_water_swimming",
  other: "other",
};

/** Each track. A GPX route is a plan, whose times say at most when it was drawn. */
export function outingsOfGpx(gpx: Gpx): Outing[] {
  const tracks = gpx.lines.filter(({ kind }) => kind === "track");
  return (tracks.length > 0 ? tracks : gpx.lines).map(({ kind, name, type, segments, rides }) => ({
    name: name ?? gpx.name,
    sport: sportNamed(type),
    device: gpx.creator,
    parts: kind === "track" && !hasEstimatedTimes(gpx.creator, segments) ? segments : withoutTimes(segments),
    rides,
  }));
}

export function gpxOfOutings(outings: Outing[]): Gpx {
  return {
    name: null,
    creator: outings[0]?.device ?? null,
    lines: outings.map(({ name, sport, parts, rides }) => ({
      kind: "track",
      name,
      type: sport && SPORT_TYPES[sport],
      segments: parts,
      rides,
    })),
  };
}

export function writeActivityGpx({ name, sport, track }: Pick<PublicActivity, "name" | "sport" | "track">): string {
  return writeGpxTrack(name, SPORT_TYPES[sport], partsBetweenPauses(track));
}
