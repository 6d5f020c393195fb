import { atom } from "jotai";
import { z } from "zod";
import { readValue, writeValue } from "@/services/storage/stored-values";
import { persistedAtom } from "../persisted-atom";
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

/** Whose data the device holds. */
export const accountAtom = persistedAtom(
  "signed-in",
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

export const saveCredentialAtom = atom(null, async (get, set, credential: Credential | null) => {
  const { api, secrets } = get(servicesAtom);
  api.setToken(credential?.token ?? null);
  set(credentialAtom, credential);
  await (credential ? writeValue(secrets, "session", credential) : secrets.remove("session"));
});

export interface SignInRequest {
  /** Why the account is needed, in the user's language. */
  reason?: string;
  /** What the user was about to do. */
  resume?: () => void;
}

/** Setting it opens the sign-in screen over whatever is showing. */
export const signInRequestAtom = atom<SignInRequest | null>(null);
