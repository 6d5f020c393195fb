import type { Bounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import type { Feature } from "geojson";

export type Pixel = [x: number, y: number];

/** The map's edges that something covers, in points. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport {
  center: Point;
  zoom: number;
  bearing: number;
  pitch: number;
  bounds: Bounds;
}

/** What is left out stays as it is. */
export type CameraTarget = Partial<Omit<Viewport, "bounds">>;

export type OpeningView = (CameraTarget & { center: Point; zoom: number }) | { bounds: Bounds; padding?: Padding };

export interface Motion {
  durationMs: number;
  padding: Padding;
  /** At an even speed, so that moves which follow a position join without a pulse. */
  steady: boolean;
}

export interface MapCamera {
  easeTo(target: CameraTarget, motion?: Partial<Motion>): void;
  fit(bounds: Bounds, motion?: Partial<Motion>): void;
}

export interface MapTap {
  point: Point;
  features: Feature[];
}

/** What MapLibre Native and maplibre-gl each provide to the code that they share. */
export interface MapEngine {
  easeTo(target: CameraTarget, motion: Motion): void;
  fit(bounds: Bounds, motion: Motion): void;
  project(point: Point): Promise<Pixel>;
  unproject(pixel: Pixel): Promise<Point>;
  featuresIn(box: [topLeft: Pixel, bottomRight: Pixel], layerIds: string[]): Promise<Feature[]>;
}
