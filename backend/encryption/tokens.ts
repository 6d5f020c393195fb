import { createHash, randomBytes } from "node:crypto";

const TOKEN_BYTES = 24;

/** Unguessable, and fit for an address. */
export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString("base64url");
}

/** A token is random, so its hash needs no key. */
export function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}
