import type { ApiClient } from "@gratweg/core/contract/client";
import type { Clock } from "@gratweg/core/time/clock";
import type { Files } from "./files";
import type { Haptics } from "./haptics";
import type { LocationService } from "./location";
import type { Photos } from "./photos";
import type { Sharing } from "./sharing";
import type { Network } from "./network";
import type { OfflineMap } from "./offline-map/offline-map";
import type { Secrets } from "./storage/secrets";
import type { Storage } from "./storage/storage";
import type { Speech, Tracking } from "./guidance/tour-services";
import type { WidgetHost } from "./widget/widget-host";

/** The app's whole outside world. Each entry point builds one and hands it in. */
export interface Services {
  api: ApiClient;
  clock: Clock;
  files: Files;
  haptics: Haptics;
  location: LocationService;
  network: Network;
  offlineMap: OfflineMap;
  photos: Photos;
  secrets: Secrets;
  sharing: Sharing;
  speech: Speech;
  storage: Storage;
  tracking: Tracking;
  /** Only phones have a home screen. */
  widget?: WidgetHost;
}
