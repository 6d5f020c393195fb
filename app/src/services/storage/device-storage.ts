import { fromByteArray, toByteArray } from "base64-js";
import { getRandomValues } from "expo-crypto";
import { type Cipher, createCipher } from "./cipher";
import { disk } from "./disk";
import type { Secrets } from "./secrets";
import type { Storage } from "./storage";

const KEY_BYTES = 32;

async function loadCipher(secrets: Secrets): Promise<Cipher> {
  const stored = await secrets.read("storage-key");
  if (stored) return createCipher(toByteArray(stored));
  const key = getRandomValues(new Uint8Array(KEY_BYTES));
  await secrets.write("storage-key", fromByteArray(key));
  return createCipher(key);
}

/** The device's storage, with every value encrypted under a key that lies among its secrets. */
export function createDeviceStorage(secrets: Secrets): Storage {
  let cipher: Cipher | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: (cipher: Cipher) => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(async () => work((cipher ??= await loadCipher(secrets))));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  return {
    read: (key) => inTurn(async (cipher) => open(cipher, await disk.read(key))),
    write: (key, text) => inTurn(async (cipher) => disk.write(key, await seal(cipher, text))),
    append: (key, entry) => inTurn(async (cipher) => disk.append(key, await seal(cipher, entry))),
    readLog: (key) =>
      inTurn(async (cipher) => {
        const entries: (string | null)[] = [];
        for (const sealed of await disk.readLog(key)) entries.push(await open(cipher, sealed));
        return entries.filter((entry) => entry !== null);
      }),
    remove: (key) => inTurn(() => disk.remove(key)),
    keys: (prefix) => inTurn(() => disk.keys(prefix)),
    clear: () =>
      inTurn(async () => {
        // Flash memory keeps deleted bytes for a while, but without the key they say nothing.
        await secrets.remove("storage-key");
        cipher = undefined;
        await disk.clear();
      }),
  };
}

async function seal(cipher: Cipher, text: string): Promise<string> {
  return fromByteArray(await cipher.seal(new TextEncoder().encode(text)));
}

/** Null for what can never be read again: an entry that was cut off, or one whose key is gone. */
async function open(cipher: Cipher, sealed: string | null): Promise<string | null> {
  if (sealed === null) return null;
  try {
    return new TextDecoder().decode(await cipher.open(toByteArray(sealed)));
  } catch {
    return null;
  }
}
