import type { MapTheme } from "@gratweg/core/contract/map";
import type { Bounds } from "@gratweg/core/geo/bounds";
import { styleAddress } from "@gratweg/core/map/addresses";
import { FEATURE_ZOOMS, MIN_ZOOM } from "@gratweg/core/map/tile";
import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackCreateOptions,
  type OfflinePackError,
  type OfflinePackStatus,
} from "@maplibre/maplibre-react-native";

export interface OfflineMap {
  /** From now on, what the map shows stays on the device until newer views push it out. */
  start(): Promise<void>;
  /** Stores our own map within the boxes until it is removed. After a failure, calling it again goes on from there. */
  download(areaId: string, boxes: Bounds[]): Promise<void>;
  removeAllBut(areaIds: string[]): Promise<void>;
  /** Removes the viewed tiles too. */
  clear(): Promise<void>;
}

const VIEWED_TILES_BYTES = 200 * 1024 * 1024;

async function completePack(options: OfflinePackCreateOptions, begun: OfflinePack | undefined): Promise<void> {
  if (begun && (await begun.status()).state === "complete") return;
  return new Promise((resolve, reject) => {
    const onProgress = (_pack: OfflinePack, { state }: OfflinePackStatus): void => {
      if (state === "complete") resolve();
    };
    const onError = (_pack: OfflinePack, { message }: OfflinePackError): void => reject(new Error(message));
    const starting = begun
      ? OfflineManager.addListener(begun.id, onProgress, onError).then(() => begun.resume())
      : OfflineManager.createPack(options, onProgress, onError);
    starting.catch(reject);
  });
}

export function createOfflineMap(serverUrl: string): OfflineMap {
  const packOf = (bounds: Bounds, theme: MapTheme, maxZoom: number): OfflinePackCreateOptions => ({
    mapStyle: styleAddress(serverUrl, theme),
    bounds,
    minZoom: MIN_ZOOM,
    maxZoom,
  });

  async function removeAllBut(areaIds: string[]): Promise<void> {
    for (const { id, metadata } of await OfflineManager.getPacks()) {
      if (!areaIds.includes(String(metadata.areaId))) await OfflineManager.deletePack(id);
    }
  }

  return {
    start: () => OfflineManager.setMaximumAmbientCacheSize(VIEWED_TILES_BYTES),
    async download(areaId, boxes) {
      const begun = (await OfflineManager.getPacks()).filter(({ metadata }) => metadata.areaId === areaId);
      const packs = [
        ...boxes.map((box) => packOf(box, "light", FEATURE_ZOOMS.maxzoom)),
        // The themes share their tiles, so this adds only the dark icons.
        ...boxes.slice(0, 1).map((box) => packOf(box, "dark", MIN_ZOOM)),
      ];
      for (const [part, pack] of packs.entries()) {
        await completePack(
          { ...pack, metadata: { areaId, part } },
          begun.find(({ metadata }) => metadata.part === part),
        );
      }
    },
    removeAllBut,
    async clear() {
      // A reset alone would leave the packs in the manager's own list.
      await removeAllBut([]);
      await OfflineManager.resetDatabase();
    },
  };
}
