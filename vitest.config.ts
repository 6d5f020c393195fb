import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@/": fileURLToPath(new URL("app/src/", import.meta.url)) } },
  test: {
    projects: [
      // Pure functions share nothing, so their files need no process of their own.
      { extends: true, test: { name: "core", include: ["core/**/*.test.ts"], isolate: false, testTimeout: 60_000 } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["{backend,dev,bench,test}/**/*.test.ts"],
          testTimeout: 120_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
