import { fileURLToPath } from "node:url";
import { runCommand, stopOnSignal } from "./command";
import { readSettings, serverSettings } from "./config";
import { startServer } from "./server";
import { createRealServices } from "./services";

// Seen from backend/dist, where the build puts this file.
const WEB_APP_DIRECTORY = fileURLToPath(new URL("../../app/dist", import.meta.url));
// Only Linux gives each thread a priority of its own.
const THREADS = { niceness: process.platform === "linux" ? 6 : 0, isWarmedUp: true };

await runCommand(async () => {
  const config = readSettings(serverSettings, process.env);
  const server = await startServer(config, createRealServices(config), WEB_APP_DIRECTORY, THREADS);
  server.context.log.info(`Gratweg is listening on ${config.HOST}:${server.port}`);
  stopOnSignal(() => server.close());
});
