import type { Migration } from "kysely";
import * as base from "./000-base";
import * as map from "./100-map";
import * as account from "./200-account";
import * as routes from "./300-routes";
import * as places from "./400-places";
import * as visits from "./420-visits";
import * as discover from "./450-discover";
import * as activities from "./700-activities";
import * as conditions from "./600-conditions";
import * as segments from "./710-segments";
import * as watch from "./810-watch";
import * as live from "./800-live";
import * as jobPresence from "./940-job-presence";
import * as mapTiles from "./920-map-tiles";

/** Run in the order of their names. A released migration is never changed or renamed. */
export const migrations: Record<string, Migration> = {
  "000-base": base,
  "100-map": map,
  "200-account": account,
  "300-routes": routes,
  "400-places": places,
  "420-visits": visits,
  "450-discover": discover,
  "700-activities": activities,
  "600-conditions": conditions,
  "710-segments": segments,
  "810-watch": watch,
  "800-live": live,
  "940-job-presence": jobPresence,
  "920-map-tiles": mapTiles,
};
