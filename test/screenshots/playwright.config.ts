import { defineConfig } from "@playwright/test";
import browserTests from "../playwright.config";

export default defineConfig(browserTests, {
  testDir: ".",
  outputDir: "../../test-results",
  globalSetup: "../browser/support/global-setup.ts",
  use: { deviceScaleFactor: 1.5 },
});
