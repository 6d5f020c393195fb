import type { TileLayers } from "../tile-layers";
import type { MapPalette } from "./palette";

/** A square picture. The server puts them on the sprite sheet, and the legend draws them as they are. */
export interface MapImage {
  size: number;
  svg: string;
}

export function mapImage(size: number, content: string): MapImage {
  const frame = `xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}"`;
  return { size, svg: `<svg ${frame}><g stroke-linejoin="round" stroke-linecap="round">${content}</g></svg>` };
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function fillShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export type MapIcon =
  TileLayers["place"] | TileLayers["landmark"] | "water" | "stop" | "sunspot" | "photospot" | "race";

const DISC = "M2 9a7 7 0 1 0 14 0A7 7 0 1 0 2 9Z";
const PLATE =
  "M4 2.5h8a1.5 1.5 0 0 1 1.5 1.5v8a1.5 1.5 0 0 1-1.5 1.5h-8a1.5 1.5 0 0 1-1.5-1.5v-8a1.5 1.5 0 0 1 1.5-1.5Z";

export function mapIcons({
  halo,
  text,
  softText,
  hut,
  inn,
  waterText,
  lift,
  outline,
}: MapPalette): Record<MapIcon, MapImage> {
  const solid = (path: string, color: string): string => strokePath(path, halo, 2.4) + fillShape(path, color);
  const drawn = (path: string, color: string): string => strokePath(path, halo, 3.6) + strokePath(path, color, 1.4);
  const cutlery = "M5.6 5.4v2a1.4 1.4 0 0 0 2.8 0v-2M7 5.4v7.4M11.8 12.8V5.4q-1.7 1.4-1.4 4.2h1.4";
  return {
    summit: mapImage(14, solid("M7 2.8 11.4 10.4H2.6Z", text)),
    pass: mapImage(16, drawn("M3 4.2q5 4 10 0M3 11.8q5-4 10 0", text)),
    hut: mapImage(22, solid("M11 2.5 20 11h-2.5v7.5h-13V11H2Z", hut) + fillShape("M9.2 12.5h3.6v6H9.2Z", halo)),
    inn: mapImage(18, solid(DISC, inn) + strokePath(cutlery, halo, 1)),
    water: mapImage(18, solid("M9 2c2.6 3.4 4.8 6.3 4.8 9a4.8 4.8 0 0 1-9.6 0C4.2 8.3 6.4 5.4 9 2Z", waterText)),
    sunspot: mapImage(
      18,
      drawn("M2.5 13h13M9 6.3V4M4.7 8.2 3.2 6.7M13.3 8.2l1.5-1.5", inn) + fillShape("M4.5 13a4.5 4.5 0 0 1 9 0Z", inn),
    ),
    photospot: mapImage(
      18,
      fillShape("M2 5h3.5l1.2-2h4.6l1.2 2H16v9.5H2ZM6.2 9.5a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0Z", lift),
    ),
    race: mapImage(18, solid("M4 2.5h11.5L13 6.3l2.5 3.7H5.7v6H4Z", outline)),
    stop: mapImage(
      18,
      strokePath("M4.5 3.5h9v9.5h-9ZM4.5 8.5h9M6 13v1.8M12 13v1.8M6.7 10.8h.1M11.2 10.8h.1", waterText, 1.6),
    ),
    station: mapImage(
      16,
      solid(PLATE, softText) + strokePath("M5.5 4.7h5v5.2h-5ZM5.5 7.5h5M6.5 10l-1 1.7M9.5 10l1 1.7", halo, 1),
    ),
    castle: mapImage(16, solid("M3 3h2.2v2h1.7V3h2.2v2h1.7V3H13v4l-1 1v5.5H9.2V10H6.8v3.5H4V8L3 7Z", softText)),
    church: mapImage(16, drawn("M8 8V2M5.8 4.2h4.4M5.2 11a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0", softText)),
    viewpoint: mapImage(16, drawn("M8 11v.1M8 7.5v-4M5.5 8.5 3.2 5.7M10.5 8.5l2.3-2.8M4.5 11H2M11.5 11H14", softText)),
    shelter: mapImage(16, drawn("M2.5 7.5 8 3.5l5.5 4M4.5 6.5v6M11.5 6.5v6", softText)),
    campsite: mapImage(16, drawn("M9.2 2.8 3 13h10L6.8 2.8M8 9.5V13", softText)),
    parking: mapImage(16, solid(PLATE, waterText) + strokePath("M6.4 11.2V5h2.1a1.9 1.9 0 0 1 0 3.8H6.4", halo, 1.3)),
  };
}
