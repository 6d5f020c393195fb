import type { LocalFile } from "@gratweg/core/contract/client";

export async function filePart({ uri, name, type }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}
