import { sampleAt, splitByTimer, type Samples } from "@gratweg/core/activities/join-by-time";
import { refusalFor } from "@gratweg/core/activities/refusals";
import { sportNamed } from "@gratweg/core/activities/sports";
import { withoutTimes, type Outing } from "@gratweg/core/activities/track";
import type { Sport } from "@gratweg/core/contract/activities";
import type { GpxPoint } from "@gratweg/core/gpx/read-gpx";
import { lastIndexAtMost } from "@gratweg/core/math/interpolate";
import FitParser, { getFitGarminProductDisplayName, type ParsedFit } from "fit-file-parser";

type FitRecord = NonNullable<ParsedFit["records"]>[number];

/** Each sport of each activity, or the course. Devices chain several FIT files into one. */
export async function readFit(bytes: Buffer): Promise<Outing[]> {
  const files = await new FitParser().parseFilesAsync(bytes as Buffer<ArrayBuffer>).catch(() => {
    throw refusalFor("file_damaged");
  });
  const outings = files.flatMap((file) => {
    const type = file.file_ids?.[0]?.type ?? (file.records?.length ? "activity" : null);
    if (type === "course") return [courseOf(file)];
    return type === "activity" ? sessionsOf(file) : [];
  });
  if (outings.length === 0) throw refusalFor("not_activity");
  return outings;
}

function courseOf(file: ParsedFit): Outing {
  const course = file.messages?.course?.[0];
  return { name: course?.name ?? null, sport: sportOf(course), device: null, parts: withoutTimes([pointsOf(file)]) };
}

function sessionsOf(file: ParsedFit): Outing[] {
  const sessions = (file.sessions ?? []).toSorted((a, b) => timeOf(a.start_time) - timeOf(b.start_time));
  const starts = sessions.map(({ start_time }) => timeOf(start_time));
  const pointsBySession: GpxPoint[][] = Array.from({ length: Math.max(1, sessions.length) }, () => []);
  for (const point of pointsOf(file)) pointsBySession[Math.max(0, lastIndexAtMost(starts, point.time!))]!.push(point);

  const timer = (file.events ?? [])
    .filter(({ event, event_type }) => event === "timer" && /^(start|stop)/.test(String(event_type)))
    .map(({ timestamp, event_type }) => ({ time: timeOf(timestamp), isRunning: event_type === "start" }));
  return pointsBySession.flatMap((points, index) => {
    const session = sessions[index];
    if (session?.sport === "transition") return [];
    const events = timer.filter(({ time }) => time > (starts[index] ?? 0));
    return { name: null, sport: sportOf(session), device: deviceOf(file), parts: splitByTimer(points, events) };
  });
}

/** Some watches write position, height and heart rate in different records. */
function pointsOf({ records = [] }: ParsedFit): GpxPoint[] {
  const samplesOf = (read: (record: FitRecord) => number | undefined): Samples => {
    const having = records.filter((record) => typeof read(record) === "number");
    return { times: having.map(({ timestamp }) => timeOf(timestamp)), values: having.map((record) => read(record)!) };
  };
  const heights = samplesOf((record) => record.enhanced_altitude ?? record.altitude);
  const heart = samplesOf((record) => record.heart_rate);
  const points: GpxPoint[] = [];
  for (const { position_lat: lat, position_long: lon, timestamp } of records) {
    if (typeof lat !== "number" || typeof lon !== "number") continue;
    const time = timeOf(timestamp);
    points.push({ lat, lon, ele: sampleAt(heights, time), time, hr: sampleAt(heart, time) });
  }
  return points;
}

function sportOf({ sport, sub_sport }: { sport?: unknown; sub_sport?: unknown } = {}): Sport | null {
  if (!sport || sport === "generic") return null;
  if (sport === "cycling" && (sub_sport === "mountain" || sub_sport === "downhill")) return "mtb";
  if (sport === "e_biking") return "ebike";
  return sportNamed([sport, sub_sport].join(" ")) ?? "other";
}

function deviceOf({ file_ids }: ParsedFit): string | null {
  const { manufacturer, product, product_name } = file_ids?.[0] ?? {};
  if (manufacturer === "garmin") return `Garmin ${getFitGarminProductDisplayName(product) ?? ""}`;
  return product_name ?? null;
}

/** The library's types say text, and it gives dates. */
function timeOf(timestamp: string | Date | undefined): number {
  return timestamp instanceof Date ? timestamp.getTime() : 0;
}
