import { defineConfig } from "@playwright/test";
import browserTests from "../playwright.config";

export default defineConfig(browserTests, {
  testDir: ".",
  outputDir: "../../test-results",
  globalSetup: "./build.ts",
  // Metro uses every core by itself, and with an empty cache it takes minutes.
  workers: 1,
  timeout: 900_000,
});
