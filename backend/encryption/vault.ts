import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const KEY_BYTES = 32;
// A sealed value is: format version, nonce, ciphertext, tag.
const FORMAT_VERSION = 1;
const NONCE_END = 13;
const TAG_BYTES = 16;

declare const holds: unique symbol;
/** The type of a `sealed_…` column. */
export type Sealed<Value> = Buffer & { [holds]: Value };

/**
 * Encrypts under one key. A value's label says where it belongs, such as `route plan <id>`, and it opens under no
 * other: whoever can write to the database still cannot move a private value into a public row.
 */
export class Vault {
  readonly #key: Uint8Array;
  #hashKey?: Buffer;

  constructor(key: Uint8Array) {
    this.#key = key;
  }

  seal<Value>(label: string, value: Value): Sealed<Value> {
    return this.sealBytes(label, Buffer.from(JSON.stringify(value))) as Sealed<Value>;
  }

  open<Value>(label: string, sealed: Sealed<Value>): Value {
    return JSON.parse(this.openBytes(label, sealed).toString()) as Value;
  }

  sealBytes(label: string, bytes: Uint8Array): Buffer {
    const head = randomBytes(NONCE_END).fill(FORMAT_VERSION, 0, 1);
    const cipher = createCipheriv(CIPHER, this.#key, head.subarray(1)).setAAD(Buffer.from(label));
    return Buffer.concat([head, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }

  openBytes(label: string, sealed: Buffer): Buffer {
    if (sealed[0] !== FORMAT_VERSION) throw new Error(`Sealed format ${sealed[0]} is unknown to this version.`);
    const decipher = createDecipheriv(CIPHER, this.#key, sealed.subarray(1, NONCE_END), { authTagLength: TAG_BYTES })
      .setAAD(Buffer.from(label))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(sealed.subarray(NONCE_END, -TAG_BYTES)), decipher.final()]);
  }

  /** For a `…_hash` column: finds the rows of a value, and tells nothing about it without the key. */
  hash(label: string, value: string): Buffer {
    this.#hashKey ??= Buffer.from(hkdfSync("sha256", this.#key, "", "keyed hashes", KEY_BYTES));
    return createHmac("sha256", this.#hashKey).update(`${label}\0${value}`).digest();
  }

  /** A new key, which only this vault can unwrap. */
  wrapNewKey(label: string): Buffer {
    return this.sealBytes(label, randomBytes(KEY_BYTES));
  }

  /** Null when the key was wrapped by another vault. */
  unwrap(label: string, wrappedKey: Buffer): Vault | null {
    try {
      return new Vault(this.openBytes(label, wrappedKey));
    } catch {
      return null;
    }
  }
}
