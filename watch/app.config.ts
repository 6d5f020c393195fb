import { relative, resolve } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withAndroidStyles } from "expo/config-plugins";
import brand from "../app/src/assets/brand.json";

const { Manifest, Styles } = AndroidConfig;

function withWearManifest(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest["uses-feature"] = [
      { $: { "android:name": "android.hardware.type.watch", "android:required": "true" } },
    ];
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    Manifest.addMetaDataItemToMainApplication(application, "com.google.android.wearable.standalone", "true");
    return mod;
  });
}

/** Wear OS would close the whole app at any swipe to the right. Here that swipe goes back one screen. */
function withOwnSwipe(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (mod) => {
    const item = { name: "android:windowSwipeToDismiss", value: "false" };
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      ...item,
      add: true,
      parent: Styles.getAppThemeGroup(),
    });
    return mod;
  });
}

export default function watchConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const image = (name: string): string => relative(projectRoot, resolve(__dirname, "../app/src/assets/images", name));
  const config: ExpoConfig = {
    name: "Gratweg",
    slug: "gratweg-watch",
    version: "1.1.0",
    platforms: ["android"],
    icon: image("icon.png"),
    backgroundColor: "#000000",
    userInterfaceStyle: "dark",
    android: {
      package: "app.gratweg.watch",
      allowBackup: false,
      permissions: ["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "VIBRATE"],
      blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"].map(
        (name) => `android.permission.${name}`,
      ),
      adaptiveIcon: { foregroundImage: image("adaptive-icon.png"), backgroundColor: brand.spruce },
    },
    plugins: [
      ["expo-audio", { recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ["expo-location", { isAndroidForegroundServiceEnabled: true }],
    ],
  };
  return withOwnSwipe(withWearManifest(config));
}
