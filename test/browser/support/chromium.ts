import which from "which";

// The shell is the same engine without the window around it, and opens a page sooner.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome", "chrome"];

export function findChromium() {
  const path = process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.");
  return path;
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  // Far from the Alps, so that any time shown in the phone's own zone is plainly wrong.
  timezoneId: "America/Denver",
};
