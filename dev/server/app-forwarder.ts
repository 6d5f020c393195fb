import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** Shared links lead to the server's /app. This page stands there, and passes them on to Expo's server. */
export async function writeAppForwarder(dataDir: string, appUrl: string): Promise<string> {
  const directory = join(dataDir, "app-forwarder");
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, "index.html"), '<!doctype html><script src="/app/forward.js"></script>');
  await writeFile(
    join(directory, "forward.js"),
    `location.replace(${JSON.stringify(appUrl)} + location.pathname + location.search + location.hash);`,
  );
  return directory;
}
