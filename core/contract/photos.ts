import { z } from "zod";
import { fileAnswer } from "./common";
import { defineEndpoint, fillPath } from "./endpoint";

export const MAX_PHOTO_BYTES = 20_000_000;
export const MAX_PHOTO_MEGAPIXELS = 50;

export const photoSizeSchema = z.enum(["full", "thumb"]);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** The longer side of each stored size. */
export const PHOTO_PIXELS: Record<PhotoSize, number> = { full: 2560, thumb: 640 };

export const getPhoto = defineEndpoint({
  method: "GET",
  path: "/photos/:id/:size",
  summary: "A photo, to its owner, or to everyone while what it belongs to is public",
  access: "optional",
  input: z.object({ id: z.uuid(), size: photoSizeSchema }),
  answer: fileAnswer,
  produces: "image/jpeg",
});

export function photoAddress(baseUrl: string, id: string, size: PhotoSize = "full"): string {
  return baseUrl + fillPath(getPhoto, { id, size }).path;
}
