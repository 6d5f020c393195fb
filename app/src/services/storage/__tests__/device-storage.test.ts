import { getMe } from "@gratweg/core/contract/account";
import { getPlace } from "@gratweg/core/contract/places";
import { notFound } from "@gratweg/core/contract/refusal";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { setItemAsync } from "expo-secure-store";
import { apiQuery } from "@/api/api-query";
import { answering } from "@/test/test-services";
import { createDeviceStorage } from "../device-storage";
import { keepAnswers, KEPT_ANSWERS } from "../kept-answers";
import { createSecrets } from "../secrets";
import { ACCOUNT_PREFIX } from "../storage";

const mockFiles = new Map();
const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "after first unlock",
  getItemAsync: async (name) => mockKeychain.get(name) ?? null,
  setItemAsync: jest.fn(async (name, text) => void mockKeychain.set(name, text)),
  deleteItemAsync: async (name) => void mockKeychain.delete(name),
}));

jest.mock("expo-file-system", () => ({
  Paths: { cache: { list: () => [] } },
  Directory: jest.fn(() => ({ exists: true, create: () => {}, delete: () => mockFiles.clear() })),
  File: jest.fn((_folder, name) => ({
    exists: mockFiles.has(name),
    text: async () => mockFiles.get(name),
    write: (text, options) => mockFiles.set(name, options?.append ? mockFiles.get(name) + text : text),
    delete: () => mockFiles.delete(name),
  })),
}));

const openStorage = () => createDeviceStorage(createSecrets());
const LONG = "Pfälzerhütte ⛰ ".repeat(1000);

async function readRaw() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return [...pairs, ...mockFiles].map(([key, text]) => key + text + Buffer.from(text, "base64")).join();
}

beforeEach(() => openStorage().clear());

test("texts are encrypted under a key that a locked phone can read, and long ones go to files", async () => {
  const storage = openStorage();
  await Promise.all([
    storage.write("short", "Malbun"),
    storage.write("long", "old" + LONG),
    storage.write("long", LONG),
  ]);

  expect(await Promise.all(["short", "long", "none"].map(openStorage().read))).toEqual(["Malbun", LONG, null]);
  expect(await readRaw()).not.toMatch(/Malbun|lzerh/);
  expect(mockFiles.size).toBe(1);
  expect(setItemAsync).toHaveBeenLastCalledWith("storage-key", expect.any(String), {
    keychainAccessible: "after first unlock",
  });

  await storage.clear();
  expect([await readRaw(), mockKeychain.size]).toEqual(["", 0]);
});

test("a write that fails halfway leaves the old text", async () => {
  const storage = openStorage();
  await storage.write("route", LONG);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("The disk is full"));
  await expect(storage.write("route", "new" + LONG)).rejects.toThrow("full");
  expect(await storage.read("route")).toBe(LONG);
});

test("a keychain that cannot be read is never given a new key", async () => {
  await openStorage().write("route", "Malbun");
  const locked = createDeviceStorage({ ...createSecrets(), read: () => Promise.reject(new Error("Locked")) });
  await expect(locked.write("other", "Steg")).rejects.toThrow("Locked");
  expect(await openStorage().read("route")).toBe("Malbun");
});

test("a log loses only the entry that a flat battery cut off", async () => {
  const storage = openStorage();
  await Promise.all(["first", "second"].map((entry) => storage.append("track", entry)));
  for (const [name, text] of mockFiles) mockFiles.set(name, text.slice(0, -7));
  await openStorage().append("track", "third");
  expect(await storage.readLog("track")).toEqual(["first", "third"]);

  await storage.remove("track");
  expect(await readRaw()).toBe("");
});

describe("kept answers", () => {
  async function startApp(answers) {
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const storage = openStorage();
    await keepAnswers(client, storage);
    return async (endpoint, input) => {
      const query = apiQuery(answering(answers), endpoint, input, { keep: true });
      await client.prefetchQuery(query);
      await new Promise(setImmediate);
      return client.getQueryState(query.queryKey);
    };
  }

  test("come back offline with their age, and name no place in the clear", async () => {
    const online = await startApp([
      [getPlace, () => "open"],
      [getMe, () => "Anna"],
    ]);
    const { dataUpdatedAt } = await online(getPlace, { id: "n4711" });
    await online(getMe, {});

    const offline = await startApp([]);
    expect(await offline(getPlace, { id: "n4711" })).toMatchObject({ data: "open", dataUpdatedAt, status: "error" });
    expect(await readRaw()).not.toContain("n4711");
    expect(await openStorage().keys(ACCOUNT_PREFIX)).toHaveLength(1);
  });

  test("go when the server no longer has them", async () => {
    await (
      await startApp([[getPlace, () => "open"]])
    )(getPlace, { id: "n1" });
    await (
      await startApp([[getPlace, () => Promise.reject(notFound("place"))]])
    )(getPlace, { id: "n1" });
    expect((await (await startApp([]))(getPlace, { id: "n1" })).data).toBeUndefined();
  });

  test("are limited for each endpoint alone", async () => {
    const online = await startApp([
      [getPlace, () => "open"],
      [getMe, () => "Anna"],
    ]);
    await online(getMe, {});
    for (let n = 0; n < 1.6 * KEPT_ANSWERS; n++) await online(getPlace, { id: `n${n}` });

    expect((await openStorage().keys("answers/")).length).toBeLessThan(1.5 * KEPT_ANSWERS);
    expect((await (await startApp([]))(getMe, {})).data).toBe("Anna");
  });
});
