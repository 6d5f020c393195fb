import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

/** AES-256-GCM. A sealed value is nonce, ciphertext and tag. */
export interface Cipher {
  seal(plain: Uint8Array): Promise<Uint8Array>;
  /** Rejects what was damaged, or sealed under another key. */
  open(sealed: Uint8Array): Promise<Uint8Array>;
}

export async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    seal: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
    open: async (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
  };
}
