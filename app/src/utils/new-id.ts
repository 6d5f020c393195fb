import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** A random UUID. `randomUUID` would fail on a page without TLS, as on a home network. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
