import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { writePublicFiles } from "../../app/scripts/public-files";
import { startListeningProcess, type ListeningProcess } from "./listening-process";

const DEV_APP_DIRECTORY = fileURLToPath(new URL("../app/", import.meta.url));

interface ExpoOptions {
  port: number;
  apiUrl: string;
  lan: boolean;
}

/** One Metro serves the browser and development builds. */
export function startExpo({ port, apiUrl, lan }: ExpoOptions): ListeningProcess {
  // Unlike an export, Metro serves public/ at the root and not under the app's base path.
  writePublicFiles(join(DEV_APP_DIRECTORY, "public/app"));
  const cli = createRequire(DEV_APP_DIRECTORY).resolve("expo/bin/cli");
  const expo = startListeningProcess({
    title: "Expo",
    args: [cli, "start", "--dev-client", "--port", String(port), lan ? "--lan" : "--localhost"],
    readyUrl: `http://localhost:${port}/status`,
    cwd: DEV_APP_DIRECTORY,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_QR_CODE: String(!lan), EXPO_PUBLIC_API_URL: apiUrl },
  });
  // In a terminal Expo reads the keys itself, so Ctrl-C reaches this process only as Expo's exit.
  void expo.exited.then(() => process.emit("SIGINT"));
  return expo;
}
