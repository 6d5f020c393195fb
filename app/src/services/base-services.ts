import { createHttpClient } from "@/api/http-client";
import { deviceSpeech } from "./guidance/speech";
import { deviceTracking } from "./guidance/tracking";
import { deviceHaptics } from "./haptics";
import { deviceLocation } from "./location";
import { deviceNetwork } from "./network";
import type { Services } from "./services";
import { createDeviceStorage } from "./storage/device-storage";
import { createSecrets } from "./storage/secrets";

type BaseServices = Pick<
  Services,
  "api" | "clock" | "haptics" | "location" | "network" | "secrets" | "speech" | "storage" | "tracking"
>;

/** What phones and watches have alike. */
export function createBaseServices(serverUrl: string): BaseServices {
  const secrets = createSecrets();
  return {
    api: createHttpClient(serverUrl),
    clock: { now: () => new Date() },
    haptics: deviceHaptics,
    location: deviceLocation,
    network: deviceNetwork,
    secrets,
    speech: deviceSpeech,
    storage: createDeviceStorage(secrets),
    tracking: deviceTracking,
  };
}
