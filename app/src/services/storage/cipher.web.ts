import { gcm } from "@noble/ciphers/aes.js";
import { managedNonce } from "@noble/ciphers/utils.js";
import type { Cipher } from "./cipher";

/** Browsers withhold their own AES from a page without TLS, as on a home network. */
export async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const aes = managedNonce(gcm)(keyBytes);
  return { seal: async (plain) => aes.encrypt(plain), open: async (sealed) => aes.decrypt(sealed) };
}
