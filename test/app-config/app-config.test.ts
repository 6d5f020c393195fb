import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { expect, it } from "vitest";

function nativeSettingsOf(project) {
  const cwd = new URL(`../../${project}/`, import.meta.url);
  const command = [createRequire(cwd).resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: "https://gratweg.example",
  };
  return JSON.parse(execFileSync(process.execPath, command, { cwd, env }))._internal.modResults;
}

function expectTourPermissions({ manifest }) {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  const needed =
    "ACCESS_FINE_LOCATION FOREGROUND_SERVICE FOREGROUND_SERVICE_LOCATION POST_NOTIFICATIONS RECEIVE_BOOT_COMPLETED VIBRATE";
  expect(permissions).toEqual(expect.arrayContaining(needed.split(" ")));
  expect(permissions.filter((name) => /RECORD_AUDIO|BACKGROUND_LOCATION/.test(name))).toEqual([]);
}

it("marks the watch app as one for Wear OS that needs no phone", () => {
  const { android } = nativeSettingsOf("watch");
  const { "uses-feature": features, application } = android.manifest.manifest;
  expect(features).toEqual([{ $: { "android:name": "android.hardware.type.watch", "android:required": "true" } }]);
  expect(application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.wearable.standalone", "android:value": "true" },
  });
  expectTourPermissions(android.manifest);
});

it("gives the native projects what a tour needs with the screen off, the server's links, and no microphone", () => {
  const { ios, android } = nativeSettingsOf("app");
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["audio", "location"]));
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain("with the screen off");
  expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  expectTourPermissions(android.manifest);

  expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual(["applinks:gratweg.example"]);
  expect(android.manifest.manifest.application[0].activity[0]["intent-filter"]).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ "android:autoVerify": "true" }),
      data: [{ $: { "android:scheme": "https", "android:host": "gratweg.example", "android:pathPrefix": "/app/" } }],
    }),
  );
});
