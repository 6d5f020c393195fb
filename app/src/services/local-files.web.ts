import type { OutgoingFile } from "./local-files";

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

export async function shareFile({ name, type, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A browser keeps none. */
export function clearCopies(): void {}
