import { forgetImportsJob, importJob } from "../activities/import/import-job";
import type { Job } from "./job";
import { rematchJob } from "../segments/rematch-job";
import { forgetLiveSharesJob } from "../live/live-repository";

export const jobs: Job[] = [importJob, forgetImportsJob, rematchJob, forgetLiveSharesJob];
