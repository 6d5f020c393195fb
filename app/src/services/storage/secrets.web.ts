import type { Secrets } from "./secrets";

const PREFIX = "gratweg.";

/** A browser has no keychain: only the page's origin guards these. */
export function createSecrets(): Secrets {
  // When another tab signs in, signs out or erases, this one must not go on as the old user.
  window.addEventListener("storage", ({ key }) => {
    if (key === `${PREFIX}session` || key === `${PREFIX}storage-key`) window.location.reload();
  });

  return {
    read: async (name) => localStorage.getItem(PREFIX + name),
    write: async (name, text) => localStorage.setItem(PREFIX + name, text),
    remove: async (name) => localStorage.removeItem(PREFIX + name),
  };
}
