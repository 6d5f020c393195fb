import { regionSchema } from "@gratweg/core/contract/map";
import type { Point } from "@gratweg/core/geo/point";
import { boxesAlong } from "@gratweg/core/map/offline-area";
import { atom } from "jotai";
import { z } from "zod";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { newId } from "@/utils/new-id";
import { workOnChange } from "../background-work";
import { persistedAtom } from "../persisted-atom";
import { servicesAtom } from "../services-atom";
import type { Store } from "../store";
import { isOnlineAtom } from "./connection-atom";

const areaSchema = z.object({
  routeId: z.string(),
  areaId: z.string(),
  boxes: z.array(regionSchema.shape.bounds),
  isStored: z.boolean(),
});

/** The maps that should be on the device, newest first. */
export const offlineMapsAtom = persistedAtom(`${ACCOUNT_PREFIX}offline-maps`, z.array(areaSchema), []);

export const dropMapAtom = atom(null, (_get, set, routeId: string) => {
  set(offlineMapsAtom, (areas) => areas.filter((area) => area.routeId !== routeId));
});

/** Has the map along a route stored, now or when there is a connection. Asking again for the same line does nothing. */
export const keepMapAtom = atom(null, (get, set, routeId: string, line: readonly Point[]) => {
  const boxes = boxesAlong(line);
  const kept = get(offlineMapsAtom).find((area) => area.routeId === routeId);
  if (String(kept?.boxes) === String(boxes)) return;
  const wanted = { routeId, areaId: newId(), boxes, isStored: false };
  set(offlineMapsAtom, (areas) => [wanted, ...areas.filter((area) => area !== kept)]);
});

export function storeOfflineMaps(store: Store): () => void {
  const { offlineMap } = store.get(servicesAtom);

  return workOnChange(store, [offlineMapsAtom, isOnlineAtom], async () => {
    const wanted = store.get(offlineMapsAtom);
    const next = wanted.find(({ isStored }) => !isStored);
    // Old maps go last, so a route that was changed without a signal keeps the one that it had.
    if (!next) return offlineMap.removeAllBut(wanted.map(({ areaId }) => areaId));
    if (!store.get(isOnlineAtom)) return;
    await offlineMap.download(next.areaId, next.boxes);
    store.set(offlineMapsAtom, (areas) =>
      areas.map((area) => (area.areaId === next.areaId ? { ...area, isStored: true } : area)),
    );
  });
}
