import { posix } from "node:path";
import { ReadableStream } from "node:stream/web";
import { refusalFor } from "@gratweg/core/activities/refusals";
import { IMPORT_LIMITS } from "@gratweg/core/contract/imports";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { ZipMember } from "../../files/zip";
import type { Workers } from "../../workers/workers";
import { MAX_TRACK_BYTES } from "../formats/read-track-file";
import { healthRecordsTask, stravaListTask } from "./import-tasks";
import { CHOSEN_FILE, unreadableFile, type TrackFile } from "./track-file";

export const TRACK_NAME = /\.(gpx|tcx|fit)(\.gz)?$/i;
const STRAVA_TRACK = /(^|\/)activities\/[^/]+$/;
const HEALTH_ROUTE = /(^|\/)workout-routes\/[^/]+$/;

/** The track files among an archive's members, each with what a Strava or Apple Health export says of it. */
export async function trackFilesOf(members: ZipMember[], prefix: string, workers: Workers): Promise<TrackFile[]> {
  const broken: TrackFile[] = [];
  async function readIndex<Index>(
    member: ZipMember | undefined,
    read: (member: ZipMember) => Promise<Index>,
  ): Promise<Index | undefined> {
    try {
      return member && (await read(member));
    } catch (error) {
      broken.push(unreadableFile(prefix + member!.path, error instanceof Refusal ? error : refusalFor("file_damaged")));
      return undefined;
    }
  }

  const hasStravaTracks = members.some(({ path }) => STRAVA_TRACK.test(path));
  const list = members.find(({ name }) => hasStravaTracks && name.toLowerCase() === "activities.csv");
  const listed = await readIndex(list, async (member) => workers.run(stravaListTask, await readMember(member)));
  const workouts = await readIndex(findHealthRecords(members), async (member) => {
    if (member.bytes > IMPORT_LIMITS.healthRecordsGb * 1e9) throw refusalFor("too_many_points");
    const content = ReadableStream.from<Uint8Array>(await member.stream());
    return workers.run(healthRecordsTask, content, { transferList: [content] });
  });

  const files = members
    .filter(({ name }) => TRACK_NAME.test(name))
    .map((member): TrackFile => {
      const file = { path: prefix + member.path, read: () => readMember(member) };
      const activity = listed?.get(`activities/${member.name.toLowerCase()}`);
      if (activity && STRAVA_TRACK.test(member.path)) {
        return { ...file, origin: { ...CHOSEN_FILE, provider: "strava", id: activity.id }, known: activity };
      }
      if (HEALTH_ROUTE.test(member.path)) {
        const known = { workout: workouts?.get(member.name) };
        return { ...file, origin: { ...CHOSEN_FILE, source: "health", provider: "apple-health" }, known };
      }
      return { ...file, origin: { ...CHOSEN_FILE, provider: /DI_CONNECT\//.test(file.path) ? "garmin" : "file" } };
    });
  return [...files, ...broken];
}

/** Its name follows the phone's language. Beside it lies a copy in a clinical format. */
function findHealthRecords(members: ZipMember[]): ZipMember | undefined {
  const route = members.find(({ path }) => HEALTH_ROUTE.test(path));
  const folder = route && posix.dirname(posix.dirname(route.path));
  return members.find(({ path }) => posix.dirname(path) === folder && /(?<!_cda)\.xml$/i.test(path));
}

async function readMember(member: ZipMember): Promise<Buffer> {
  if (member.bytes > MAX_TRACK_BYTES) throw refusalFor("track_too_large");
  return member.read().catch((error: Error) => {
    throw "syscall" in error ? error : refusalFor("archive_damaged");
  });
}
