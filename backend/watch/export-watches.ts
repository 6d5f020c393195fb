import { jsonFile, type ExportPart } from "../account/data-export";
import { loadSentRoutes } from "./sent-routes";
import { loadWatches } from "./watch-repository";

export const exportWatches: ExportPart = async ({ db }, user) => {
  const [watches, routes] = await Promise.all([loadWatches(db, user), loadSentRoutes(db, user)]);
  if (watches.length + routes.length === 0) return [];
  return [jsonFile("watches.json", () => ({ watches, routeIds: routes.map(({ id }) => id) }))];
};
