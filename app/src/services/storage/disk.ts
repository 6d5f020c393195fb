import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { newId } from "@/utils/new-id";
import type { Storage } from "./storage";

/** Android gives AsyncStorage 6 MB in all, so a longer text goes to a file, and AsyncStorage holds its name. */
const MAX_INLINE_LENGTH = 2048;
const FILE_MARK = "file:";

const folder = (): Directory => new Directory(Paths.document, "storage");

function fileOf(stored: string | null): File | null {
  const file = stored?.startsWith(FILE_MARK) ? new File(folder(), stored.slice(FILE_MARK.length)) : null;
  return file?.exists ? file : null;
}

/** A file is named only once it is whole, so a crash leaves the old text in force. */
async function writeNewFile(key: string, text: string): Promise<void> {
  folder().create({ idempotent: true });
  const name = newId();
  new File(folder(), name).write(text);
  await AsyncStorage.setItem(key, FILE_MARK + name);
}

/** The phone's plain storage. It is given only base64. */
export const disk: Storage = {
  async read(key) {
    const stored = await AsyncStorage.getItem(key);
    return stored?.startsWith(FILE_MARK) ? (fileOf(stored)?.text() ?? null) : stored;
  },
  async write(key, text) {
    const oldFile = fileOf(await AsyncStorage.getItem(key));
    await (text.length > MAX_INLINE_LENGTH ? writeNewFile(key, text) : AsyncStorage.setItem(key, text));
    oldFile?.delete();
  },
  async append(key, entry) {
    const file = fileOf(await AsyncStorage.getItem(key));
    // The line break comes first, so that an entry cut off by a flat battery does not spoil the next.
    if (file) file.write(`\n${entry}`, { append: true });
    else await writeNewFile(key, entry);
  },
  readLog: async (key) => (await disk.read(key))?.split("\n") ?? [],
  async remove(key) {
    const file = fileOf(await AsyncStorage.getItem(key));
    await AsyncStorage.removeItem(key);
    file?.delete();
  },
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    if (folder().exists) folder().delete();
    // Shared GPX files, picked photos and cached images lie here.
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // The system keeps folders of its own here, which an app may not delete.
      }
    }
  },
};
