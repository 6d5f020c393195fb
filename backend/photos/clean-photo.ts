import { MAX_PHOTO_MEGAPIXELS, PHOTO_PIXELS, type PhotoSize } from "@gratweg/core/contract/photos";
import { Refusal } from "@gratweg/core/contract/refusal";

// sharp also reads SVG, TIFF and more. No upload needs to reach those parsers.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const JPEG_QUALITY = 82;

export type CleanPhoto = Record<PhotoSize, Buffer>;

/** Upright JPEGs made from the pixels alone, so that no position, time, camera or embedded preview survives. */
export async function cleanPhoto(original: Buffer): Promise<CleanPhoto> {
  if (!JPEG_PNG_OR_WEBP.test(original.toString("hex", 0, 12))) refuseAsNoPhoto();
  const { default: sharp } = await import("sharp");
  const { width, height } = await sharp(original, { limitInputPixels: false }).metadata().catch(refuseAsNoPhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    const message = `The photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels.`;
    throw new Refusal(413, "too_many_pixels", message, { megapixels: MAX_PHOTO_MEGAPIXELS });
  }
  const shrink = (image: Buffer, side: number): Promise<Buffer> =>
    sharp(image, { autoOrient: true, failOn: "error" })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  const full = await shrink(original, PHOTO_PIXELS.full).catch(refuseAsNoPhoto);
  return { full, thumb: await shrink(full, PHOTO_PIXELS.thumb) };
}

function refuseAsNoPhoto(): never {
  throw new Refusal(415, "not_a_photo", "This file is not a JPEG, PNG or WebP image, or it is damaged.");
}
