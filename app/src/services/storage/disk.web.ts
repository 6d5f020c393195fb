import { clear, createStore, get, promisifyRequest, set, setMany } from "idb-keyval";
import type { Storage } from "./storage";

const database = createStore("gratweg", "storage");

// A log's key holds its length, and `[key, n]` its entries.
const entriesOf = (key: string): IDBKeyRange => IDBKeyRange.bound([key, 0], [key, Infinity]);

export const disk: Storage = {
  read: async (key) => (await get<string>(key, database)) ?? null,
  write: (key, text) => set(key, text, database),
  async append(key, entry) {
    const length = (await get<number>(key, database)) ?? 0;
    await setMany(
      [
        [key, length + 1],
        [[key, length], entry],
      ],
      database,
    );
  },
  readLog: (key) => database("readonly", (store) => promisifyRequest<string[]>(store.getAll(entriesOf(key)))),
  remove: (key) =>
    database("readwrite", (store) => {
      store.delete(key);
      store.delete(entriesOf(key));
      return promisifyRequest(store.transaction);
    }),
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await database("readonly", (store) => promisifyRequest(store.getAllKeys(range)))).map(String);
  },
  clear: () => clear(database),
};
