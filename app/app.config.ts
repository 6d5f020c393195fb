import { relative, resolve } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import brand from "./src/assets/brand.json";

const LOCATION_REASON = "Gratweg shows where you are on the map, and finds huts and stops near you.";
const GERMAN_REASONS = {
  NSLocationWhenInUseUsageDescription:
    "Gratweg zeigt deinen Standort auf der Karte und findet Hütten und Haltestellen in deiner Nähe.",
};

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Other entry points share this config from a folder of their own.
  const image = (name: string): string => `./${relative(projectRoot, resolve(__dirname, "src/assets/images", name))}`;

  return {
    name: "Gratweg",
    slug: "gratweg",
    scheme: "gratweg",
    version: "1.0.0",
    description: "A free outdoor planner for the Alps",
    icon: image("icon.png"),
    locales: { de: { ios: GERMAN_REASONS } },
    primaryColor: brand.spruce,
    userInterfaceStyle: "automatic",
    ios: { bundleIdentifier: "app.gratweg", supportsTablet: true },
    android: {
      package: "app.gratweg",
      // A backup would hold encrypted data without the key that opens it.
      allowBackup: false,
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
      ["expo-image-picker", { microphonePermission: false }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      ["expo-location", { locationWhenInUsePermission: LOCATION_REASON }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-splash-screen", { image: image("adaptive-icon.png"), imageWidth: 260, backgroundColor: brand.spruce }],
    ],
  };
}
