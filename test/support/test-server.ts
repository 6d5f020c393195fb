import { readSettings, serverSettings } from "@gratweg/backend/config";
import { importPaths } from "@gratweg/backend/importers/import-paths";
import { startServer } from "@gratweg/backend/server";
import { createRealServices } from "@gratweg/backend/services";
import { startInbox } from "@gratweg/dev/server/inbox/inbox";
import { localSettings } from "@gratweg/dev/server/local-settings";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { SettableClock } from "@gratweg/dev/server/settable-clock";
import getPort from "get-port";
import supertest from "supertest";
import { inject } from "vitest";

/** The real server on a database and port of its own. */
export async function startTestServer({ settings = {}, services = {} } = {}) {
  const storage = await createScratchStorage(inject("migratedStorage"));
  const inbox = await startInbox();
  const config = readSettings(serverSettings, {
    ...localSettings(storage.config, await getPort()),
    SMTP_URL: inbox.smtpUrl,
    ...settings,
  });
  const clock = new SettableClock();
  const server = await startServer(config, { ...createRealServices(config), clock, ...services });
  return {
    ...server.context,
    clock,
    inbox,
    url: config.PUBLIC_URL,
    http: supertest(config.PUBLIC_URL),
    async import(...paths: string[]) {
      const summary = await importPaths(config, paths, { now: clock.now() });
      await server.refreshPacks();
      return summary;
    },
    async close() {
      await server.close();
      await inbox.close();
      await storage.remove();
    },
  };
}
