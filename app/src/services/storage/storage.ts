/** Text kept on the device, of any size. Calls take effect in the order in which they were made. */
export interface Storage {
  read(key: string): Promise<string | null>;
  /** Replaces the old text whole or not at all. Keys are not encrypted, so they may hold only random ids. */
  write(key: string, text: string): Promise<void>;
  /** Adds an entry to a log, at a cost that does not grow with the log. */
  append(key: string, entry: string): Promise<void>;
  readLog(key: string): Promise<string[]>;
  /** Removes a text or a log. */
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  clear(): Promise<void>;
}

/** What is stored under a key with this prefix leaves the device when its user signs out. */
export const ACCOUNT_PREFIX = "account/";

export async function removeAll(storage: Storage, prefix: string): Promise<void> {
  await Promise.all((await storage.keys(prefix)).map((key) => storage.remove(key)));
}
