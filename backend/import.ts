import { resolve } from "node:path";
import { program } from "commander";
import { runCommand } from "./command";
import { readSettings, storageSettings } from "./config";
import { importPaths } from "./importers/import-paths";
import { importers } from "./importers/importers";
import { printProgress } from "./importers/progress";

program
  .name("npm run import --")
  .description(`Imports files, all or nothing. Kinds: ${importers.map(({ title }) => title).join(", ")}.`)
  .argument("<paths...>", "files or folders")
  .showHelpAfterError()
  .action(async (typed: string[]) => {
    // npm runs scripts in the project's root, and names the folder where the command was typed in INIT_CWD.
    const paths = typed.map((path) => resolve(process.env.INIT_CWD ?? "", path));
    const config = readSettings(storageSettings, process.env);
    const summary = await importPaths(config, paths, { now: new Date(), progress: printProgress() });
    const peakMiB = Math.round(process.resourceUsage().maxRSS / 1024);
    console.log(["", ...summary, `Done in ${process.uptime().toFixed(1)} s, with at most ${peakMiB} MiB.`].join("\n"));
  });

await runCommand(() => program.parseAsync());
