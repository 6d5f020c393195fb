import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { expect, it } from "vitest";

const APP = new URL("../../app/", import.meta.url);

it("gives the native projects what a tour needs with the screen off, and no microphone", () => {
  const command = [createRequire(APP).resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env }))._internal.modResults;

  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["audio", "location"]));
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain("with the screen off");
  expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");

  const permissions = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  const needed =
    "ACCESS_FINE_LOCATION FOREGROUND_SERVICE FOREGROUND_SERVICE_LOCATION POST_NOTIFICATIONS RECEIVE_BOOT_COMPLETED VIBRATE";
  expect(permissions).toEqual(expect.arrayContaining(needed.split(" ")));
  expect(permissions.filter((name) => /RECORD_AUDIO|BACKGROUND_LOCATION/.test(name))).toEqual([]);
});
