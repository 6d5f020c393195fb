import { createBaseServices } from "./base-services";
import { deviceFiles } from "./files";
import { createOfflineMap } from "./offline-map/offline-map";
import { devicePhotos } from "./photos";
import type { Services } from "./services";
import { deviceSharing } from "./sharing";
import { deviceWidget } from "./widget/device-widget";

export function createDeviceServices(serverUrl: string): Services {
  return {
    ...createBaseServices(serverUrl),
    files: deviceFiles,
    offlineMap: createOfflineMap(serverUrl),
    photos: devicePhotos,
    sharing: deviceSharing,
    widget: deviceWidget,
  };
}
