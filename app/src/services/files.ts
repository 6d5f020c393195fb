import type { LocalFile } from "@gratweg/core/contract/client";
import { getDocumentAsync } from "expo-document-picker";
import { clearCopies, readText } from "./local-files";

export interface PickedFile extends LocalFile {
  size: number;
  text(): Promise<string>;
}

export interface Files {
  /** Empty when the user cancels. */
  pick(options?: { multiple: boolean }): Promise<PickedFile[]>;
  /** Removes the unencrypted copies that picking and sharing leave in the cache. */
  clearCopies(): void;
}

export const deviceFiles: Files = {
  async pick(options) {
    // No filter by type: phones know none for GPX or FIT, and would grey those files out.
    const { assets } = await getDocumentAsync({ ...options, base64: false });
    return (assets ?? []).map(({ uri, name, size = 0, mimeType }) => ({
      uri,
      name,
      size,
      type: mimeType || "application/octet-stream",
      text: () => readText(uri),
    }));
  },
  clearCopies,
};
