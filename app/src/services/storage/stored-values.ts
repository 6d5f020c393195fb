import type { Storage } from "./storage";

/** Raise it when a stored shape changes, and convert older values in `readValue`. */
const FORMAT_VERSION = 1;

/** The storage or the secrets. */
interface Texts<Key> {
  read(key: Key): Promise<string | null>;
  write(key: Key, text: string): Promise<void>;
}

export function writeValue<Key>(texts: Texts<Key>, key: NoInfer<Key>, value: unknown): Promise<void> {
  return texts.write(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

/** Undefined when nothing is stored. */
export async function readValue<Value>(texts: Texts<string>, key: string): Promise<Value | undefined> {
  const text = await texts.read(key);
  return text === null ? undefined : (JSON.parse(text) as { value: Value }).value;
}

/** Every value under a prefix, in the order of their keys. */
export async function readValues<Value>(storage: Storage, prefix: string): Promise<Map<string, Value>> {
  const keys = (await storage.keys(prefix)).sort();
  const entries = await Promise.all(keys.map(async (key) => [key, await readValue<Value>(storage, key)] as const));
  return new Map(entries.flatMap(([key, value]) => (value === undefined ? [] : [[key, value] as const])));
}
