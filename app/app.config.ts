import { relative, resolve } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import brand from "./src/assets/brand.json";

const LOCATION_REASON =
  "Gratweg shows where you are on the map and finds huts and stops near you. During a tour it guides you and records your track, also with the screen off.";
const GERMAN_LOCATION_REASON =
  "Gratweg zeigt deinen Standort auf der Karte und findet Hütten und Haltestellen in deiner Nähe. Während einer Tour führt es dich und zeichnet deinen Weg auf, auch bei ausgeschaltetem Bildschirm.";
const PHOTOS_REASON = "Gratweg adds the photos that you choose to your activities and photo spots.";
const SAVING_REASON = "Gratweg saves the picture of your tour among your photos.";
const GERMAN_REASONS = {
  NSPhotoLibraryAddUsageDescription: "Gratweg sichert das Bild deiner Tour in deinen Fotos.",
  NSPhotoLibraryUsageDescription: "Gratweg fügt die Fotos, die du auswählst, deinen Aktivitäten und Fotospots hinzu.",
  NSLocationWhenInUseUsageDescription: GERMAN_LOCATION_REASON,
  NSLocationAlwaysAndWhenInUseUsageDescription: GERMAN_LOCATION_REASON,
};

const WIDGET = { name: "Departures", description: "The next and the last departures at your nearest stop." };
const ANDROID_WIDGET = {
  ...WIDGET,
  minWidth: "250dp",
  minHeight: "110dp",
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest that Android allows.
  updatePeriodMillis: 30 * 60_000,
};
const IOS_WIDGET = {
  ...WIDGET,
  displayName: WIDGET.name,
  ios: { supportedFamilies: ["systemSmall", "systemMedium", "systemLarge"] },
};

/** Links to the server's web app open the installed app instead. Both systems allow that only over HTTPS. */
function appLinks(serverUrl = ""): Pick<ExpoConfig, "ios" | "android"> {
  if (!serverUrl.startsWith("https://")) return {};
  const host = new URL(serverUrl).hostname;
  const data = { scheme: "https", host, pathPrefix: "/app/" };
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: { intentFilters: [{ action: "VIEW", autoVerify: true, category: ["BROWSABLE", "DEFAULT"], data }] },
  };
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Other entry points share this config from a folder of their own.
  const image = (name: string): string => `./${relative(projectRoot, resolve(__dirname, "src/assets/images", name))}`;
  const links = appLinks(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: "Gratweg",
    slug: "gratweg",
    scheme: "gratweg",
    version: "1.1.0",
    description: "A free outdoor planner for the Alps",
    icon: image("icon.png"),
    locales: { de: { ios: GERMAN_REASONS } },
    primaryColor: brand.spruce,
    userInterfaceStyle: "automatic",
    ios: {
      ...links.ios,
      bundleIdentifier: "app.gratweg",
      supportsTablet: true,
      infoPlist: {
        // The audio mode lets directions be spoken while the phone is locked.
        UIBackgroundModes: ["audio"],
        // For "Save Image" in the share sheet.
        NSPhotoLibraryAddUsageDescription: SAVING_REASON,
      },
    },
    android: {
      ...links.android,
      package: "app.gratweg",
      // A backup would hold encrypted data without the key that opens it.
      allowBackup: false,
      // Background fixes arrive as persisted jobs, which Android schedules only with the boot permission.
      permissions: ["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "VIBRATE"],
      // Expo's template asks to draw over other apps.
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
      adaptiveIcon: {
        foregroundImage: image("adaptive-icon.png"),
        monochromeImage: image("adaptive-icon.png"),
        backgroundColor: brand.spruce,
      },
    },
    web: { output: "single", favicon: image("favicon.png"), themeColor: brand.spruce },
    experiments: { baseUrl: "/app" },
    plugins: [
      "@maplibre/maplibre-react-native",
      "@react-native-community/datetimepicker",
      ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ["expo-image-picker", { photosPermission: PHOTOS_REASON, cameraPermission: false, microphonePermission: false }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_REASON,
          locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-splash-screen", { image: image("adaptive-icon.png"), imageWidth: 260, backgroundColor: brand.spruce }],
      "expo-background-task",
      [
        "expo-widgets",
        { bundleIdentifier: "app.gratweg.widgets", groupIdentifier: "group.app.gratweg", widgets: [IOS_WIDGET] },
      ],
      ["react-native-android-widget", { widgets: [ANDROID_WIDGET] }],
    ],
  };
}
