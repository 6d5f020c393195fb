import { forgetImportsJob, importJob } from "../activities/import/import-job";
import type { Job } from "./job";

export const jobs: Job[] = [importJob, forgetImportsJob];
