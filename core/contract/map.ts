import { z } from "zod";
import { MAP_FONTS } from "../map/fonts";
import { CONTOUR_ZOOMS, FEATURE_ZOOMS, GOOGLE_ZOOMS, RELIEF_ZOOMS, type Tile, type ZoomRange } from "../map/tile";
import { fileAnswer, instantSchema, latSchema, lonSchema, noInput, queryNumber } from "./common";
import { defineEndpoint } from "./endpoint";

export const mapThemeSchema = z.enum(["light", "dark"]);
export type MapTheme = z.infer<typeof mapThemeSchema>;

export const regionSchema = z.object({
  /** West, south, east, north. */
  bounds: z.tuple([lonSchema, latSchema, lonSchema, latSchema]),
  /** Around the imported ways, whatever the extract's header claims. */
  outline: z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(z.array(z.array(z.number())))) }),
  isSample: z.boolean(),
  /** When the data left OpenStreetMap, if the extract says. */
  dataAt: instantSchema.nullable(),
  importedAt: instantSchema,
});
export type Region = z.infer<typeof regionSchema>;

const read = { method: "GET", access: "public" } as const;
const readFile = { ...read, answer: fileAnswer } as const;
const VECTOR_TILE = "application/vnd.mapbox-vector-tile";

export const getMapInfo = defineEndpoint({
  ...read,
  path: "/map/info",
  summary: "The imported region, or null before the first import",
  input: noInput,
  answer: z.object({
    region: regionSchema.nullable(),
    hasGoogleBase: z.boolean(),
    terrainCredit: z.string().optional(),
  }),
});
export type MapInfo = z.infer<typeof getMapInfo.answer>;

function zoomSchema({ minzoom, maxzoom }: ZoomRange): z.ZodType<number, number> {
  return queryNumber(z.int().min(minzoom).max(maxzoom));
}

export function tileSchema(zooms: ZoomRange): z.ZodObject<Record<keyof Tile, z.ZodType<number, number>>> {
  const index = queryNumber(z.int().min(0));
  return z
    .object({ z: zoomSchema(zooms), x: index, y: index })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, "No such tile exists at this zoom");
}

export const getMapStyle = defineEndpoint({
  ...readFile,
  path: "/map/styles/:theme.json",
  summary: "The MapLibre style of our own map",
  input: z.object({ theme: mapThemeSchema }),
  produces: "application/json",
});

export const getFeatureTile = defineEndpoint({
  ...readFile,
  path: "/map/features/:z/:x/:y",
  summary: "A vector tile of land, water, ways, places and names",
  input: tileSchema(FEATURE_ZOOMS),
  produces: VECTOR_TILE,
});

export const getContourTile = defineEndpoint({
  ...readFile,
  path: "/map/contours/:z/:x/:y",
  summary: "A vector tile of contour lines",
  input: tileSchema(CONTOUR_ZOOMS),
  produces: VECTOR_TILE,
});

export const getReliefTile = defineEndpoint({
  ...readFile,
  path: "/map/relief/:z/:x/:y",
  summary: "A translucent tile of light and shade",
  input: tileSchema(RELIEF_ZOOMS),
  produces: "image/webp",
});

export const getOutside = defineEndpoint({
  ...readFile,
  path: "/map/outside.json",
  summary: "The world with the imported region cut out",
  input: noInput,
  produces: "application/geo+json",
});

export const GLYPHS_PER_RANGE = 256;

export const getGlyphs = defineEndpoint({
  ...readFile,
  path: "/map/glyphs/:fontstack/:range.pbf",
  summary: "256 glyphs of a font, as signed distance fields",
  input: z.object({
    fontstack: z.enum(MAP_FONTS),
    range: z.string().refine(isGlyphRange, "Expected a range such as 0-255 or 256-511"),
  }),
  produces: "application/x-protobuf",
});

function isGlyphRange(range: string): boolean {
  const start = parseInt(range);
  const startsRange = start >= 0 && start <= 0xffff && start % GLYPHS_PER_RANGE === 0;
  return startsRange && range === `${start}-${start + GLYPHS_PER_RANGE - 1}`;
}

const spriteSchema = z.object({ theme: mapThemeSchema, sheet: z.enum(["icons", "icons@2x"]) });
export type SpriteChoice = z.infer<typeof spriteSchema>;

export const getSpriteIndex = defineEndpoint({
  ...readFile,
  path: "/map/sprites/:theme/:sheet.json",
  summary: "Where each icon lies on the sprite sheet",
  input: spriteSchema,
  produces: "application/json",
});

export const getSpriteSheet = defineEndpoint({
  ...readFile,
  path: "/map/sprites/:theme/:sheet.png",
  summary: "The map's icons and patterns in one image",
  input: spriteSchema,
  produces: "image/png",
});

export const googleLanguageSchema = z.enum(["en", "de"]);
export type GoogleLanguage = z.infer<typeof googleLanguageSchema>;

export const getGoogleStatus = defineEndpoint({
  ...read,
  path: "/map/google/:language/status",
  summary: "Whether Google's tiles can serve as the base just now",
  input: z.object({ language: googleLanguageSchema }),
  answer: z.object({ isWorking: z.boolean() }),
});

export const getGoogleTile = defineEndpoint({
  ...readFile,
  path: "/map/google/:language/:z/:x/:y",
  summary: "One of Google's tiles, passed through. It must not be stored for offline use",
  input: tileSchema(GOOGLE_ZOOMS).safeExtend({ language: googleLanguageSchema }),
  produces: "image/jpeg",
});

/** Google refuses the poles and the date line. */
export const CREDIT_LIMITS = { lat: 89, lon: 179 };
const viewportLat = queryNumber(z.number().min(-CREDIT_LIMITS.lat).max(CREDIT_LIMITS.lat));
const viewportLon = queryNumber(z.number().min(-CREDIT_LIMITS.lon).max(CREDIT_LIMITS.lon));

export const getGoogleCredit = defineEndpoint({
  ...read,
  path: "/map/google/:language/credit",
  summary: "The copyright text that must stand on this view of Google's tiles",
  input: z
    .object({
      language: googleLanguageSchema,
      zoom: zoomSchema(GOOGLE_ZOOMS),
      west: viewportLon,
      south: viewportLat,
      east: viewportLon,
      north: viewportLat,
    })
    .refine(({ west, south, east, north }) => west < east && south < north, "The view has no area"),
  answer: z.object({ copyright: z.string() }),
});
