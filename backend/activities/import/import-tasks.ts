import { gpxOfOutings } from "@gratweg/core/activities/gpx-outings";
import { sampleAt, splitByTimer } from "@gratweg/core/activities/join-by-time";
import { refusalFor } from "@gratweg/core/activities/refusals";
import type { Outing } from "@gratweg/core/activities/track";
import type { SkippedFile } from "@gratweg/core/contract/imports";
import type { Pace, RoutePlan } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { routesOfGpx } from "@gratweg/core/gpx/gpx-routes";
import { heightsTask } from "../../saved-routes/heights-task";
import type { Task } from "../../workers/task";
import { readHealthRecords, type Workout } from "../formats/read-health-records";
import { readStravaList, type ListedActivity } from "../formats/read-strava-list";
import { readTrackFile } from "../formats/read-track-file";
import { prepareOuting, type PreparedOuting } from "../prepare-outing";

export type Cause = Pick<SkippedFile, "code" | "message" | "line">;

export interface PreparedFile {
  outings: PreparedOuting[];
  /** Why the other outings, or all, were left out. */
  causes: Cause[];
}

/** What an archive or a service knows of a file. It beats what the file says. */
export interface Known extends Partial<Pick<Outing, "name" | "sport">> {
  workout?: Workout;
}

export const prepareFileTask: Task<{ content: Uint8Array; known?: Known }, PreparedFile> = {
  name: "prepare-file",
  async run({ content, known = {} }, packs) {
    const outings = await readTrackFile(content);
    if (outings.length === 0) throw refusalFor("no_positions");
    const file: PreparedFile = { outings: [], causes: [] };
    for (const outing of outings) {
      try {
        file.outings.push(prepareOuting(completed(outing, known), packs));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { code, message } = error;
        if (!file.causes.some((cause) => cause.code === code)) file.causes.push({ code, message });
      }
    }
    return file;
  },
};

function completed(outing: Outing, { name, sport, workout }: Known): Outing {
  if (!workout) return { ...outing, name: name ?? outing.name, sport: sport ?? outing.sport };
  for (const point of outing.parts.flat()) point.hr ??= sampleAt(workout.heart, point.time ?? 0);
  const parts = outing.parts.flatMap((points) => splitByTimer(points, workout.timer));
  // Apple names every route after its date.
  return { name: null, sport: workout.sport, device: workout.device, parts };
}

export const stravaListTask: Task<Uint8Array, Map<string, ListedActivity>> = {
  name: "strava-list",
  run: readStravaList,
};

export const healthRecordsTask: Task<AsyncIterable<Uint8Array>, Map<string, Workout>> = {
  name: "health-records",
  run: readHealthRecords,
};

export const offeredRoutesTask: Task<{ content: Uint8Array; pace: Pace }, { name: string; plan: RoutePlan }[]> = {
  name: "offered-routes",
  run: async ({ content, pace }, packs) =>
    routesOfGpx(gpxOfOutings(await readTrackFile(content)), "", pace, async (points) => heightsTask.run(points, packs)),
};

export const importTasks = [prepareFileTask, stravaListTask, healthRecordsTask, offeredRoutesTask];
