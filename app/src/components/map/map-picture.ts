import type { Bounds } from "@gratweg/core/geo/bounds";
import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { StaticMapImageManager } from "@maplibre/maplibre-react-native";
import { Unreachable } from "@gratweg/core/contract/client";
import { CALL_TIMEOUT_MS } from "@/constants/timing";

export interface MapPictureOrder {
  mapStyle: StyleSpecification;
  bounds: Bounds;
  /** In points. */
  width: number;
  height: number;
}

/** A map drawn off the screen, as a `data:` address. A copy of a view would show a live map as blank. */
export function takeMapPicture(order: MapPictureOrder): Promise<string> {
  return new Promise((resolve, reject) => {
    // Where a tile cannot be loaded, Android's module never answers.
    const timer = setTimeout(() => reject(new Unreachable()), CALL_TIMEOUT_MS);
    StaticMapImageManager.createImage({ ...order, output: "base64" })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
