import type { LocalFile } from "@gratweg/core/contract/client";
import { PHOTO_PIXELS } from "@gratweg/core/contract/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const JPEG_QUALITY = 0.9;

export interface Photos {
  /** JPEGs that are ready to upload. Empty when the user cancels; rejects when a file is not an image. */
  pick(options?: { multiple: boolean }): Promise<LocalFile[]>;
}

/** The server reads no HEIC, and this way neither the metadata nor needless megabytes leave the phone. */
async function toJpeg(source: string): Promise<LocalFile> {
  const editor = ImageManipulator.manipulate(source);
  // Measured once it is upright: a picker may give the sides as they are stored.
  const { width, height } = await editor.renderAsync();
  const side = Math.min(PHOTO_PIXELS.full, Math.max(width, height));
  const image = await editor.resize(width > height ? { width: side } : { height: side }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  editor.release();
  return { uri, name: "photo.jpg", type: "image/jpeg" };
}

export const devicePhotos: Photos = {
  async pick(options) {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: options?.multiple ?? false,
    });
    const files: LocalFile[] = [];
    // In turn, since one decoded photo can take 200 MB.
    for (const { uri } of assets ?? []) files.push(await toJpeg(uri));
    return files;
  },
};
