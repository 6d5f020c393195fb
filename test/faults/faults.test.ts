import { importPaths } from "@gratweg/backend/importers/import-paths";
import { afterAll } from "vitest";
import { backupCases } from "./backup-cases";
import { importCases } from "./import-cases";
import { outageCases } from "./outage-cases";
import { openSite } from "./site";
import { writeSmallValley } from "./small-valley";
import { twoServerCases } from "./two-server-cases";
import { upgradeCases } from "./upgrade-cases";

const site = await openSite();
afterAll(() => site.close());
await importPaths(site.config, [await writeSmallValley()], { now: new Date() });

// The outages come first, while it is certain which server has a job.
outageCases(site);
twoServerCases(site);
backupCases(site);
importCases(site);
upgradeCases();
