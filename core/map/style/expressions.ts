import type { ExpressionSpecification as Expression } from "@maplibre/maplibre-gl-style-spec";
import type { TileLayer, TileLayers, TileProperties } from "../tile-layers";
import { FEATURE_SOURCE } from "./layer-ids";

/** Values by whole zoom, with straight lines between them. */
export type ZoomStops<Value = number> = Record<number, Value>;

export function byZoom(stops: ZoomStops<number | Expression>): Expression {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", ["linear"], ["zoom"], ...pairs] as Expression;
}

export function mapStops(stops: ZoomStops, change: (value: number, zoom: number) => number): ZoomStops {
  return Object.fromEntries(Object.entries(stops).map(([zoom, value]) => [zoom, change(value, Number(zoom))]));
}

export function byKind<Value extends string | number>(values: Record<string, Value>, otherwise: Value): Expression {
  return ["match", ["get", "kind"], ...Object.entries(values).flat(), otherwise] as unknown as Expression;
}

export function has(property: keyof TileProperties): Expression {
  return ["has", property];
}

export function lacks(property: keyof TileProperties): Expression {
  return ["!", has(property)];
}

export interface FeatureChoice {
  source: string;
  "source-layer": string;
  filter: Expression;
}

/** What a layer draws: these kinds from one layer of the feature tiles, where all conditions hold. */
export function features<Layer extends TileLayer>(
  layer: Layer,
  kinds: TileLayers[Layer][],
  ...conditions: Expression[]
): FeatureChoice {
  const isOfKind: Expression = ["match", ["get", "kind"], kinds, true, false];
  return { source: FEATURE_SOURCE, "source-layer": layer, filter: ["all", isOfKind, ...conditions] };
}

/** A feature's height as a bare number, in a unit of which a metre has `perMetre`. */
export function heightText(perMetre: number): Expression {
  return ["case", has("ele"), ["to-string", ["round", ["*", ["get", "ele"], perMetre]]], ""];
}
