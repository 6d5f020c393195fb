import type { ApiClient } from "@gratweg/core/contract/client";
import type { Clock } from "@gratweg/core/time/clock";
import type { Haptics } from "./haptics";
import type { LocationService } from "./location";
import type { Storage } from "./storage/storage";

/** The app's whole outside world. Each entry point builds one and hands it in. */
export interface Services {
  api: ApiClient;
  clock: Clock;
  haptics: Haptics;
  location: LocationService;
  storage: Storage;
}
