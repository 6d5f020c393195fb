import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium, PHONE } from "./browser/support/chromium";

export default defineConfig({
  testDir: "browser",
  outputDir: "../test-results",
  globalSetup: "./browser/support/global-setup.ts",
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  // A worker is a server and a browser that draws the map without a graphics card: it fills more than one core.
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE,
    // Fewer pixels and fewer frames for the software renderer. The layout stays the same.
    deviceScaleFactor: 0.5,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    // Tests of restarting without a connection allow it.
    serviceWorkers: "block",
  },
});
