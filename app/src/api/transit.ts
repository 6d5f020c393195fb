import type { ApiClient } from "@gratweg/core/contract/client";
import { getBoard, listNearbyStops, type Board } from "@gratweg/core/contract/transit";
import type { Point } from "@gratweg/core/geo/point";

/** The whole board of the nearest stop from which anything leaves: a lift out of season is passed over. */
export async function fetchNearestBoard(api: ApiClient, { lat, lon }: Point): Promise<Board | null> {
  const { items } = await api.call(listNearbyStops, { lat, lon });
  const stop = items.find(({ departures }) => departures.length > 0) ?? items[0];
  return stop ? api.call(getBoard, { id: stop.id }) : null;
}
