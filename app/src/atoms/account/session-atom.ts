import { atom } from "jotai";
import { z } from "zod";
import { readValue, writeValue } from "@/services/storage/stored-values";
import { persistAheadAtom, persistedAtom } from "../persisted-atom";
import { servicesAtom } from "../services-atom";

export interface Session {
  userId: string;
  email: string;
  /** The server wants a new sign-in. Until then saved data still opens, and edits still queue. */
  isExpired: boolean;
}

interface Credential {
  userId: string;
  token: string;
}

const ACCOUNT_NAME = "signed-in";

/** Whose data the device holds. */
export const accountAtom = persistedAtom(
  ACCOUNT_NAME,
  z.object({ userId: z.string(), email: z.string() }).nullable(),
  null,
);

const credentialAtom = atom<Credential | null>(null);

/** A token counts only beside its account's data: the keychain outlives an app that is removed and installed again. */
export const tokenAtom = atom((get) => {
  const credential = get(credentialAtom);
  return credential && credential.userId === get(accountAtom)?.userId ? credential.token : null;
});

export const sessionAtom = atom((get): Session | null => {
  const account = get(accountAtom);
  return account && { ...account, isExpired: get(tokenAtom) === null };
});

export const loadCredentialAtom = atom(null, async (get, set) => {
  const { api, secrets } = get(servicesAtom);
  set(credentialAtom, (await readValue<Credential>(secrets, "session")) ?? null);
  api.setToken(get(tokenAtom));
});

/** The session shows only once it is stored, so a restart right after signing in finds it. */
export const saveSessionAtom = atom(
  null,
  async (get, set, { userId, token, email }: Credential & { email: string }) => {
    const { api, secrets } = get(servicesAtom);
    await set(persistAheadAtom, ACCOUNT_NAME, { userId, email });
    await writeValue(secrets, "session", { userId, token });
    // Both at once, or screens would take the moment between for an expired session.
    api.setToken(token);
    set(credentialAtom, { userId, token });
    set(accountAtom, { userId, email });
  },
);

export const dropCredentialAtom = atom(null, async (get, set) => {
  const { api, secrets } = get(servicesAtom);
  api.setToken(null);
  set(credentialAtom, null);
  await secrets.remove("session");
});

export interface SignInRequest {
  /** Why the account is needed, in the user's language. */
  reason?: string;
  /** What the user was about to do. */
  resume?: () => void;
}

/** Setting it opens the sign-in screen over whatever is showing. */
export const signInRequestAtom = atom<SignInRequest | null>(null);
