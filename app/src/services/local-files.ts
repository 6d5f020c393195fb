import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const SHARED_FOLDER = "Shared";
const PICKED_FOLDERS = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

export interface OutgoingFile {
  /** Made by `fileNameFor` where it comes from a user's text. */
  name: string;
  type: string;
  content: string | Uint8Array;
}

export function readText(uri: string): Promise<string> {
  return new File(uri).text();
}

/** The copy stays, since the receiving app may read it long after the share sheet has closed. */
export async function shareFile({ name, type, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
}

export function clearCopies(): void {
  for (const name of [SHARED_FOLDER, ...PICKED_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
