import { createCipheriv, createDecipheriv, randomBytes, randomFillSync } from "node:crypto";

// What the app uses of expo-crypto's native module, on Node's own.

export const getRandomValues = randomFillSync;

export const AESEncryptionKey = { import: async (bytes) => bytes };

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === "string") throw new Error("Android takes only bytes here, whatever the types say.");
    return bytes;
  },
};

export async function aesEncryptAsync(plain, key) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", key, nonce);
  const combined = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { combined: async () => new Uint8Array(combined) };
}

export async function aesDecryptAsync(sealed, key) {
  const cipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12)).setAuthTag(sealed.subarray(-16));
  // With the zeros that older versions of Android leave at the end.
  return new Uint8Array(Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()], sealed.length - 12));
}
