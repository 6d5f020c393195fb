import { resolve } from "node:path";
import { findOrCreateAccount } from "@gratweg/backend/account/user-repository";
import { runCommand, stopOnSignal } from "@gratweg/backend/command";
import { readSettings } from "@gratweg/backend/config";
import { printProgress } from "@gratweg/backend/importers/progress";
import { program } from "commander";
import { seedOutings } from "./sample-outings/seed-outings";
import { writeAppForwarder } from "./server/app-forwarder";
import { DEMO_EMAIL } from "./server/demo-account";
import { startDevServer } from "./server/dev-server";
import { devSettings } from "./server/dev-settings";
import { openDevStorage } from "./server/dev-storage";
import { startExpo } from "./server/expo";
import { networkAddress, requireFreePorts } from "./server/network";
import { seedPhotoSpots } from "./server/sample-photo-spots";

interface Options {
  region?: string;
  fresh?: boolean;
  lan?: boolean;
  app: boolean;
}

async function develop({ region, fresh = false, lan = false, app }: Options): Promise<void> {
  const { DEV_DATABASE, PORT, EXPO_PORT, WATCH_PORT, ...settings } = readSettings(devSettings, process.env);
  await requireFreePorts(app ? { PORT, EXPO_PORT } : { PORT });
  const host = lan ? networkAddress() : "localhost";
  const apiUrl = `http://${host}:${PORT}`;
  const appUrl = `http://${host}:${EXPO_PORT}`;

  const progress = printProgress();
  const storage = await openDevStorage(DEV_DATABASE, { region, fresh, progress });
  const server = await startDevServer({
    storage,
    region,
    progress,
    port: PORT,
    inbox: { print: console.log },
    settings: { ...settings, HOST: lan ? "0.0.0.0" : "127.0.0.1", PUBLIC_URL: apiUrl },
    webAppDirectory: app ? await writeAppForwarder(storage.DATA_DIR, appUrl) : undefined,
  });
  await seedPhotoSpots(server.context);
  const expo = app ? startExpo({ port: EXPO_PORT, apiUrl, lan }) : undefined;
  stopOnSignal(async () => {
    await Promise.all([expo?.stop(), server.close()]);
  });
  const demo = await findOrCreateAccount(server.context, DEMO_EMAIL);
  await Promise.all([expo?.ready, seedOutings(server.context, demo)]);

  console.log(
    [
      "",
      `Gratweg is running on ${region ?? "the sample valley"}. Ctrl-C stops it.`,
      ...(app ? [`  Open:    ${appUrl}`] : []),
      `  API:     ${apiUrl}/openapi.json`,
      `  Sign in: as ${DEMO_EMAIL} or any other address; the code shows here and at ${server.inbox.pageUrl}`,
      `  Watch:   run "npm run dev:watch" beside this, and open http://${host}:${WATCH_PORT}`,
      ...(app && !lan ? ["  Phone:   start with --lan to reach it from a development build"] : []),
      "",
    ].join("\n"),
  );
}

program
  .name("npm run dev --")
  .description("Starts the server with its stand-ins, and the app for browsers and development builds.")
  // npm runs a script in the repository's root, and keeps the folder that it was typed in.
  .option("--region <folder>", "load these files instead of the sample valley", (folder) =>
    resolve(process.env.INIT_CWD ?? "", folder),
  )
  .option("--fresh", "start over with an empty database")
  .option("--lan", "let phones and other computers on your network connect")
  .option("--no-app", "start the server alone")
  .showHelpAfterError()
  .action(develop);

await runCommand(() => program.parseAsync());
