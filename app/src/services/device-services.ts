import { createHttpClient } from "@/api/http-client";
import { deviceFiles } from "./files";
import { deviceHaptics } from "./haptics";
import { deviceLocation } from "./location";
import { deviceNetwork } from "./network";
import { createOfflineMap } from "./offline-map/offline-map";
import { devicePhotos } from "./photos";
import type { Services } from "./services";
import { deviceSharing } from "./sharing";
import { createDeviceStorage } from "./storage/device-storage";
import { createSecrets } from "./storage/secrets";
import { deviceSpeech } from "./guidance/speech";
import { deviceTracking } from "./guidance/tracking";

export function createDeviceServices(serverUrl: string): Services {
  const secrets = createSecrets();
  return {
    api: createHttpClient(serverUrl),
    clock: { now: () => new Date() },
    files: deviceFiles,
    haptics: deviceHaptics,
    location: deviceLocation,
    network: deviceNetwork,
    offlineMap: createOfflineMap(serverUrl),
    photos: devicePhotos,
    secrets,
    sharing: deviceSharing,
    speech: deviceSpeech,
    storage: createDeviceStorage(secrets),
    tracking: deviceTracking,
  };
}
