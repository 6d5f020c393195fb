import { readdir } from "node:fs/promises";
import { readSettings, serverSettings, type StorageConfig } from "@gratweg/backend/config";
import type { Db } from "@gratweg/backend/db/database";
import { migrate } from "@gratweg/backend/db/migrate";
import { importPaths } from "@gratweg/backend/importers/import-paths";
import type { ImportOptions } from "@gratweg/backend/importers/import-run";
import { startServer, type RunningServer } from "@gratweg/backend/server";
import { createRealServices } from "@gratweg/backend/services";
import getPort from "get-port";
import { fakeFitnessSources } from "../fitness/fake-sources";
import { seedDemoAccount } from "./demo-account";
import { readDevNotes, saveDevNotes, withDb } from "./dev-notes";
import { startInbox, type Inbox, type InboxOptions } from "./inbox/inbox";
import { loadRegion } from "./load-region";
import { localSettings } from "./local-settings";
import { withScratchFolder } from "./scratch-folder";
import { SettableClock } from "./settable-clock";
import { todaysFiles } from "./todays-files";

export interface DevServerOptions {
  storage: StorageConfig;
  /** A folder of files to import. Default: the sample valley. */
  region?: string;
  /** Default: a free one. */
  port?: number;
  /** Server settings, as the environment would give them. */
  settings?: NodeJS.ProcessEnv;
  /** Served at /app. */
  webAppDirectory?: string;
  progress?: ImportOptions["progress"];
  inbox?: InboxOptions;
}

export interface DevServer extends RunningServer {
  url: string;
  clock: SettableClock;
  inbox: Inbox;
}

/** The real server with stand-ins handed in, a region loaded, and today's samples for it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { storage, region, port = await getPort(), settings, webAppDirectory, progress } = options;
  const clock = new SettableClock();
  const importOptions = { now: clock.now(), progress };
  const local = localSettings(storage, port);

  const ENCRYPTION_KEY = await withDb(storage.DATABASE_URL, async (db) => {
    await migrate(db);
    await loadRegion(db, storage, region, importOptions);
    return keepFirstKey(db, local.ENCRYPTION_KEY);
  });

  const inbox = await startInbox(options.inbox);
  const config = readSettings(serverSettings, { ...local, ENCRYPTION_KEY, SMTP_URL: inbox.smtpUrl, ...settings });
  const fitnessSources = fakeFitnessSources(() => server.context);
  const server: RunningServer = await startServer(
    config,
    { ...createRealServices(config), clock, fitnessSources },
    webAppDirectory,
  );
  await importTodaysFiles(server, importOptions);
  await seedDemoAccount(server.context);
  return { ...server, url: config.PUBLIC_URL, clock, inbox, close: () => server.close().then(inbox.close) };
}

async function keepFirstKey(db: Db, newKey: string | undefined): Promise<string | undefined> {
  const encryptionKey = (await readDevNotes(db))?.encryptionKey ?? newKey;
  await saveDevNotes(db, { encryptionKey });
  return encryptionKey;
}

function importTodaysFiles(server: RunningServer, options: ImportOptions): Promise<void> {
  return withScratchFolder(async (folder) => {
    for (const write of todaysFiles) await write(folder, server.context);
    if ((await readdir(folder)).length === 0) return;
    await importPaths(server.context.config, [folder], options);
    await server.refreshPacks();
  });
}
