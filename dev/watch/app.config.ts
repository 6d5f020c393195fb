// Expo compiles only this file; its guide names tsx for the TypeScript that it imports.
import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import watchConfig from "../../watch/app.config";

export default function devConfig(context: ConfigContext): ExpoConfig {
  // Metro's cache is keyed by the base path, so with the app's own, each library is compiled once for both.
  return {
    ...watchConfig(context),
    platforms: ["android", "web"],
    web: { output: "single" },
    experiments: { baseUrl: "/app" },
  };
}
