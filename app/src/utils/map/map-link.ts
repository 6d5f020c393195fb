import { pointQuerySchema, queryNumber } from "@gratweg/core/contract/common";
import { z } from "zod";
import { TRAIL_ZOOM } from "./camera";
import type { Viewport } from "./map-types";

type View = Pick<Viewport, "center" | "zoom">;

export type MapLink = Partial<Record<"lat" | "lon" | "zoom", string>>;

const linkSchema = pointQuerySchema.extend({ zoom: queryNumber(z.number()).default(TRAIL_ZOOM) });

export function linkOfView({ center, zoom }: View): MapLink {
  return { lat: center.lat.toFixed(5), lon: center.lon.toFixed(5), zoom: zoom.toFixed(2) };
}

export function viewOfLink(link: MapLink | undefined): View | null {
  const { data } = linkSchema.safeParse(link);
  return data ? { center: { lat: data.lat, lon: data.lon }, zoom: data.zoom } : null;
}
