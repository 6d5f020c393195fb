import type { ServerContext } from "@gratweg/backend/context";
import { writeSampleRaces } from "./sample-races";
import { writeSampleConditions } from "../sample-conditions/sample-conditions";

/** Writes sample files in a real format into the folder. The context gives the time and the loaded region. */
export type WriteTodaysFiles = (folder: string, context: ServerContext) => Promise<unknown>;

/** Made and imported at every start, for whichever region is loaded. */
export const todaysFiles: WriteTodaysFiles[] = [writeSampleRaces, writeSampleConditions];
