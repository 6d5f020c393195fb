import { SaxesParser } from "saxes";
import { Refusal } from "../contract/refusal";
import type { Point } from "../geo/point";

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

/** Reads GPX 1.0 and 1.1 piece by piece. It goes by local names, since real files get their namespaces wrong. */
export function createGpxReader(): GpxReader {
  const gpx: Gpx = { name: null, creator: null, lines: [] };
  const parser = new SaxesParser({ xmlns: false });
  const open: string[] = [];
  let line: GpxLine | undefined;
  let point: GpxPoint | undefined;
  let text = "";
  let hasBegun = false;
  let isGpx = false;

  const refuse = (code: string, cause: string): never => {
    if (!isGpx) throw new Refusal(422, "not_gpx", "This is not a GPX file in UTF-8.");
    throw new Refusal(422, code, `${cause} in line ${parser.line}.`, { line: parser.line });
  };

  parser.on("error", () => refuse("gpx_damaged", "The GPX file is damaged or cut off"));
  parser.on("text", (piece) => (text += piece));
  parser.on("cdata", (piece) => (text += piece));
  parser.on("opentag", ({ name: qualified, attributes }) => {
    const name = qualified.slice(qualified.indexOf(":") + 1);
    text = "";
    if (open.push(name) === 1) {
      isGpx = name === "gpx";
      if (!isGpx) parser.fail("The root is no gpx element.");
      gpx.creator = attributes.creator ?? null;
    } else if (open.length === 2 && (name === "trk" || name === "rte")) {
      gpx.lines.push((line = { kind: name === "trk" ? "track" : "route", name: null, type: null, segments: [[]] }));
    } else if (name === "trkseg") {
      line?.segments.push([]);
    } else if (name === "trkpt" || name === "rtept") {
      const [lat, lon] = [readNumber(attributes.lat) ?? NaN, readNumber(attributes.lon) ?? NaN];
      if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) refuse("gpx_bad_point", "A point has no valid position");
      line?.segments.at(-1)!.push((point = { lat, lon, ele: null, time: null, hr: null }));
    }
  });
  parser.on("closetag", () => {
    const name = open.pop();
    const parent = open.at(-1);
    if (point) {
      if (name === "trkpt" || name === "rtept") point = undefined;
      else if (name === "ele") point.ele ??= readNumber(text);
      else if (name === "time") point.time ??= readTime(text.trim());
      else if (name === "hr" || name === "heartrate") point.hr = readNumber(text) || null;
    } else if (line && (parent === "trk" || parent === "rte")) {
      if (name === "name" || name === "type") line[name] = text.trim() || null;
    } else if (name === "name" && (parent === "metadata" || parent === "gpx")) {
      gpx.name = text.trim() || null;
    }
  });

  return {
    write(piece) {
      // XML allows nothing before its declaration, yet Strava puts spaces there.
      const content = hasBegun ? piece : piece.trimStart();
      hasBegun ||= content !== "";
      parser.write(content);
      return this;
    },
    close() {
      parser.close();
      for (const each of gpx.lines) each.segments = each.segments.filter((points) => points.length > 0);
      return { ...gpx, lines: gpx.lines.filter(({ segments }) => segments.length > 0) };
    },
  };
}

function readNumber(text: string = ""): number | null {
  const value = text.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** GPX times are UTC, also where they do not say so. */
function readTime(text: string): number | null {
  return Date.parse(/(Z|[+-]\d\d:?\d\d)$/.test(text) ? text : `${text}Z`) || null;
}
