import { readSettings, storageSettings } from "@gratweg/backend/config";
import { importPaths } from "@gratweg/backend/importers/import-paths";

// Imports a folder, and kills itself on reaching the step of the given number.
const [folder, fatalStep] = process.argv.slice(2);
const steps = new Set<string>();

await importPaths(readSettings(storageSettings, process.env), [folder!], {
  now: new Date(),
  progress: (step) => steps.add(step).size === Number(fatalStep) && process.kill(process.pid, "SIGKILL"),
});
