import { runCommand, stopOnSignal } from "@gratweg/backend/command";
import { readSettings } from "@gratweg/backend/config";
import { program } from "commander";
import { devSettings } from "./server/dev-settings";
import { startExpo } from "./server/expo";
import { networkAddress, requireFreePorts } from "./server/network";

async function developWatch({ lan = false }: { lan?: boolean }): Promise<void> {
  const { PORT, WATCH_PORT } = readSettings(devSettings, process.env);
  await requireFreePorts({ WATCH_PORT });
  const host = lan ? networkAddress() : "localhost";
  const expo = startExpo({ project: "watch", port: WATCH_PORT, apiUrl: `http://${host}:${PORT}`, lan });
  stopOnSignal(() => expo.stop());
  await expo.ready;
  console.log(
    `\nOpen the watch at http://${host}:${WATCH_PORT}, and enter its code in the app under Profile → Watch link.\n`,
  );
}

program
  .name("npm run dev:watch --")
  .description("Starts the watch app for browsers and development builds, beside a running `npm run dev`.")
  .option("--lan", "let watches on your network connect")
  .showHelpAfterError()
  .action(developWatch);

await runCommand(() => program.parseAsync());
