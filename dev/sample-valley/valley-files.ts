import { writeHutList } from "./hut-list";
import { writeRegionFiles } from "./region-files";
import { writeTimetable } from "./timetable/timetable-file";

/** Writes sample files in a real format into the folder. */
export type WriteValleyFiles = (folder: string, now: Date) => Promise<unknown>;

const valleyFiles: WriteValleyFiles[] = [writeRegionFiles, writeHutList, writeTimetable];

/** Fills an existing folder with what `npm run import` takes. */
export async function writeSampleValley(folder: string, now: Date): Promise<void> {
  for (const write of valleyFiles) await write(folder, now);
}
