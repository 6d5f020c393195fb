import { createHttpClient } from "@/api/http-client";
import { deviceHaptics } from "./haptics";
import { deviceLocation } from "./location";
import type { Services } from "./services";
import { createDeviceStorage } from "./storage/device-storage";

export function createDeviceServices(serverUrl: string): Services {
  return {
    api: createHttpClient(serverUrl),
    clock: { now: () => new Date() },
    haptics: deviceHaptics,
    location: deviceLocation,
    storage: createDeviceStorage(),
  };
}
