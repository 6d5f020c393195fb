import type { LocalFile } from "@gratweg/core/contract/client";

/** React Native's FormData takes `{ uri, name, type }` where a browser's takes a Blob, and reads the file itself. */
export function filePart({ uri, name, type }: LocalFile): Promise<Blob> {
  return Promise.resolve({ uri, name, type } as unknown as Blob);
}
