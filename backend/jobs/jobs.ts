import { forgetImportsJob, importJob } from "../activities/import/import-job";
import type { Job } from "./job";
import { rematchJob } from "../segments/rematch-job";

export const jobs: Job[] = [importJob, forgetImportsJob, rematchJob];
