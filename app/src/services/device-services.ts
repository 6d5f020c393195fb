import { createHttpClient } from "@/api/http-client";
import { deviceFiles } from "./files";
import { deviceHaptics } from "./haptics";
import { deviceLocation } from "./location";
import type { Services } from "./services";
import { deviceSharing } from "./sharing";
import { createDeviceStorage } from "./storage/device-storage";

export function createDeviceServices(serverUrl: string): Services {
  return {
    api: createHttpClient(serverUrl),
    clock: { now: () => new Date() },
    files: deviceFiles,
    haptics: deviceHaptics,
    location: deviceLocation,
    sharing: deviceSharing,
    storage: createDeviceStorage(),
  };
}
