import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

const NONCE_AND_TAG_BYTES = 12 + 16;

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
    async open(sealed) {
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
      // expo-crypto hands over its whole buffer, in which older versions of Android leave room for the tag.
      return plain.subarray(0, sealed.length - NONCE_AND_TAG_BYTES);
    },
  };
}
