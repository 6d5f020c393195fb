import { isOnEarth, type Point } from "../geo/point";
import { createXmlReader, readNumber, readTime, type XmlReader } from "../xml/xml-reader";

export interface GpxPoint extends Point {
  ele: number | null;
  /** Milliseconds since 1970. */
  time: number | null;
  hr: number | null;
}

export interface GpxLine {
  kind: "track" | "route";
  name: string | null;
  type: string | null;
  segments: GpxPoint[][];
  /** The attributes of each lift ride that Gratweg noted. */
  rides?: Record<string, string>[];
}

export interface Gpx {
  name: string | null;
  creator: string | null;
  lines: GpxLine[];
}

export interface GpxReader {
  write(text: string): GpxReader;
  close(): Gpx;
}

/** Reads GPX 1.0 and 1.1 piece by piece. */
export function createGpxReader(): GpxReader {
  const gpx: Gpx = { name: null, creator: null, lines: [] };
  let line: GpxLine | undefined;
  let point: GpxPoint | undefined;

  const xml: XmlReader = createXmlReader({
    title: "GPX",
    code: "gpx",
    root: "gpx",
    open(name, attributes, path) {
      if (path.length === 0) {
        gpx.creator = attributes.creator ?? null;
      } else if (path.length === 1 && (name === "trk" || name === "rte")) {
        gpx.lines.push((line = { kind: name === "trk" ? "track" : "route", name: null, type: null, segments: [[]] }));
      } else if (name === "ride" && line) {
        (line.rides ??= []).push(attributes);
      } else if (name === "trkseg") {
        line?.segments.push([]);
      } else if (name === "trkpt" || name === "rtept") {
        const [lat, lon] = [readNumber(attributes.lat) ?? NaN, readNumber(attributes.lon) ?? NaN];
        if (!isOnEarth({ lat, lon })) xml.refuse("gpx_bad_point", "A point has no valid position");
        line?.segments.at(-1)!.push((point = { lat, lon, ele: null, time: null, hr: null }));
      }
    },
    close(name, text, path) {
      const parent = path[path.length - 1];
      if (point) {
        if (name === "trkpt" || name === "rtept") point = undefined;
        else if (name === "ele") point.ele ??= readNumber(text);
        else if (name === "time") point.time ??= readTime(text);
        else if (name === "hr" || name === "heartrate") point.hr = readNumber(text) || null;
      } else if (line && (parent === "trk" || parent === "rte")) {
        if (name === "name" || name === "type") line[name] = text.trim() || null;
      } else if (name === "name" && (parent === "metadata" || parent === "gpx")) {
        gpx.name = text.trim() || null;
      }
    },
  });

  return {
    write(piece) {
      xml.write(piece);
      return this;
    },
    close() {
      xml.close();
      for (const each of gpx.lines) each.segments = each.segments.filter((points) => points.length > 0);
      return { ...gpx, lines: gpx.lines.filter(({ segments }) => segments.length > 0) };
    },
  };
}
