import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export type SecretName = "storage-key" | "session" | "farewells" | "erase";

/** A few short texts in the keychain or keystore. */
export interface Secrets {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, text: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

// Recording and widgets go on while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createSecrets(): Secrets {
  return {
    read: (name) => getItemAsync(name, OPTIONS),
    write: (name, text) => setItemAsync(name, text, OPTIONS),
    remove: (name) => deleteItemAsync(name, OPTIONS),
  };
}
