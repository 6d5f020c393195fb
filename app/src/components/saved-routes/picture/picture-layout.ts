import { PixelRatio } from "react-native";

/** The picture is laid out in these units, and comes out `pixelsWide` pixels wide on every screen. */
export const PICTURE = { width: 360, height: 540, pixelsWide: 1080, margin: 22 } as const;
export const MAP_HEIGHT = 404;
/** The elevation profile stands like a ridge before the map's lower edge. */
export const RIDGE_HEIGHT = 64;
/** The part of the map that neither the logo nor the ridge covers. */
export const ROUTE_FRAME = { left: 36, top: 50, width: 288, height: 266 } as const;

/** Layout units as this screen's points. */
export function points(units: number): number {
  return (units * PICTURE.pixelsWide) / PICTURE.width / PixelRatio.get();
}
