import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const ON_A_DATABASE = { globalSetup: "test/support/migrated-storage.ts", testTimeout: 120_000, hookTimeout: 300_000 };

export default defineConfig({
  resolve: { alias: { "@/": fileURLToPath(new URL("app/src/", import.meta.url)) } },
  test: {
    maxWorkers: "100%",
    // No module keeps state, so files share a process, and load the server once.
    isolate: false,
    projects: [
      { extends: true, test: { name: "core", include: ["core/**/*.test.ts"], testTimeout: 60_000 } },
      { extends: true, test: { name: "server", include: ["{backend,dev,bench,test}/**/*.test.ts"], ...ON_A_DATABASE } },
    ],
  },
});
