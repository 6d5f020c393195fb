import { exportActivities } from "../activities/write-activity";
import { exportPhotoSpots } from "../discover/photo-spot-service";
import { exportLiveShares } from "../live/live-repository";
import { exportPhotos } from "../photos/export-photos";
import { exportRoutes } from "../saved-routes/export-routes";
import { exportWatches } from "../watch/export-watches";
import { exportAccount, type ExportPart } from "./data-export";
import { exportVisits } from "../visits/visit-service";

/** Every domain that stores user data has a part here. */
export const exportParts: ExportPart[] = [
  exportAccount,
  exportRoutes,
  exportVisits,
  exportWatches,
  exportLiveShares,
  exportPhotos,
  exportPhotoSpots,
  exportActivities,
];
