import type { Point } from "@gratweg/core/geo/point";
import type {
  BackgroundLayerSpecification,
  LayerSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { GeoJSON } from "geojson";
import type { ReactElement, ReactNode } from "react";
import type { Level } from "@/utils/map/levels";
import type { MapEngine, OpeningView, Pixel, Viewport } from "@/utils/map/map-types";

// The props of the three components that have a twin for the web.

export interface MapCanvasProps {
  mapStyle: StyleSpecification;
  /** Read once. Later moves go through the camera. */
  openingView: OpeningView;
  accessibilityLabel: string;
  interactive: boolean;
  onReady: (engine: MapEngine) => void;
  onTap: (point: Point, pixel: Pixel) => void;
  /** The user has begun to pan, zoom or turn the map. */
  onUserMove?: () => void;
  /** Called when the map opens and whenever it comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** A tile of this source of the style failed to load. */
  onSourceError?: (sourceId: string) => void;
  children?: ReactNode;
}

type WithoutSource<Layer> = Layer extends BackgroundLayerSpecification ? never : Omit<Layer, "source">;

/** A layer of the MapLibre style specification. Its id is unique on the map. */
export type OverlayLayer = WithoutSource<LayerSpecification>;

export interface MapSourceProps {
  id: string;
  /** Sent to the map again whenever it is a new object, as are the layers: memoise both. */
  data: GeoJSON;
  layers: readonly OverlayLayer[];
  level: Level;
  /** Joins near points into features with a `point_count`. */
  cluster?: { radius: number; maxZoom: number };
  /** For layers with a `line-gradient`. */
  lineMetrics?: boolean;
}

export interface MapAnchorProps {
  point: Point;
  anchor: "center" | "bottom";
  /** Whether the child takes touches, or lets them through to the map. */
  touchable: boolean;
  children: ReactElement;
}
