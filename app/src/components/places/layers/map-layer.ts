import type { ComponentType } from "react";
import type { IconName } from "@/components/display/icon";

/** One entry of the layer menu. */
export interface MapLayer {
  /** Stored on the device while the layer is on. */
  id: string;
  icon: IconName;
  /** Called at each render, so that it follows the language. */
  label: () => string;
  /** Rendered inside the map while the layer is on. A layer that is part of the map's style has none. */
  Overlay?: ComponentType;
}
