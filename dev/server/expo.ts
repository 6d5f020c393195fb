import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { writePublicFiles } from "../../app/scripts/public-files";
import { startListeningProcess, type ListeningProcess } from "./listening-process";

interface ExpoOptions {
  project?: "app" | "watch";
  port: number;
  apiUrl: string;
  lan: boolean;
}

/** One Metro serves the browser and development builds. */
export function startExpo({ project = "app", port, apiUrl, lan }: ExpoOptions): ListeningProcess {
  const directory = fileURLToPath(new URL(`../${project}/`, import.meta.url));
  // Unlike an export, Metro serves public/ at the root and not under the app's base path.
  if (project === "app") writePublicFiles(join(directory, "public/app"));
  const cli = createRequire(directory).resolve("expo/bin/cli");
  const expo = startListeningProcess({
    title: "Expo",
    args: [cli, "start", "--dev-client", "--port", String(port), lan ? "--lan" : "--localhost"],
    readyUrl: `http://localhost:${port}/status`,
    cwd: directory,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_QR_CODE: String(!lan), EXPO_PUBLIC_API_URL: apiUrl },
  });
  // In a terminal Expo reads the keys itself, so Ctrl-C reaches this process only as Expo's exit.
  void expo.exited.then(() => process.emit("SIGINT"));
  return expo;
}
