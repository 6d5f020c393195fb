import { startDevServer } from "@gratweg/dev/server/dev-server";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import { test as base, expect } from "@playwright/test";
import { driveApp } from "./app-driver";

export { expect };

export const test = base.extend({
  /** A folder to load in place of the sample valley. */
  region: [undefined, { scope: "worker" }],

  /** The real server, on this worker's own copy of the sample valley. */
  server: [
    async ({ region }, use) => {
      const { webAppDirectory, valley } = JSON.parse(process.env.BROWSER_TEST_SETUP);
      const storage = await createScratchStorage(region ? undefined : valley);
      try {
        const server = await startDevServer({ storage: storage.config, region, webAppDirectory });
        await use(server);
        await server.close();
      } finally {
        await storage.remove();
      }
    },
    { scope: "worker", timeout: 300_000 },
  ],

  context: async ({ context }, use) => {
    const faults = [];
    context.on("weberror", (fault) => faults.push(fault.error().stack));
    // React only logs a fault that an error boundary has caught.
    context.on("console", (message) => {
      const isFault = /^(Type|Range|Reference|Syntax)Error: (?!Failed to fetch)|Minified React error/.test(
        message.text(),
      );
      if (message.type() === "error" && isFault) faults.push(message.text());
    });
    await use(context);
    expect(faults, "errors in the page").toEqual([]);
  },

  app: async ({ page, server }, use) => {
    await use(driveApp(page, server));
    server.clock.set(null);
  },
});
