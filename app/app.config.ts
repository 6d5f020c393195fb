import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Gratweg",
  slug: "gratweg",
  scheme: "gratweg",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.gratweg", supportsTablet: true },
  android: { package: "app.gratweg" },
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
};

export default config;
