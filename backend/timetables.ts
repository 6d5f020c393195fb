import { program } from "commander";
import { runCommand } from "./command";
import { readSettings, storageSettings } from "./config";
import { listFeeds, removeFeeds } from "./importers/gtfs/stored-feeds";
import { withImportRun, type ImportOptions } from "./importers/import-run";
import type { ImportRun } from "./importers/importer";
import { printProgress } from "./importers/progress";

async function report(body: (run: ImportRun) => string[] | Promise<string[]>): Promise<void> {
  const options: ImportOptions = { now: new Date(), progress: printProgress(), lanes: ["map"] };
  const lines = await withImportRun(readSettings(storageSettings, process.env), options, async (run) => body(run));
  console.log(lines.join("\n"));
}

program.name("npm run timetables --").showHelpAfterError();
program
  .command("list", { isDefault: true })
  .description("Lists the imported timetables with their validity")
  .action(() => report(listFeeds));
program
  .command("remove")
  .description("Removes timetables; running servers follow without a restart")
  .argument("<ids...>", "as the list gives them, or file names")
  .action((ids: string[]) => report((run) => removeFeeds(run, ids)));

await runCommand(() => program.parseAsync());
