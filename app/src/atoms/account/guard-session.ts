import type { ApiClient } from "@gratweg/core/contract/client";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { Store } from "../store";
import { dropCredentialAtom, signInRequestAtom, tokenAtom } from "./session-atom";

/** A client on which a 401 drops the token and shows sign-in, and touches nothing else. */
export function guardSession(store: Store, api: ApiClient): ApiClient {
  const call: ApiClient["call"] = async (endpoint, input, options) => {
    const token = options?.token ?? store.get(tokenAtom);
    try {
      return await api.call(endpoint, input, options);
    } catch (error) {
      if (!(error instanceof Refusal) || error.status !== 401 || token === null) throw error;
      // A late answer to an old token says nothing about a new one.
      if (token === store.get(tokenAtom)) {
        await store.set(dropCredentialAtom);
        store.set(signInRequestAtom, {});
      }
      if (endpoint.access === "user" || options?.token) throw error;
      return api.call(endpoint, input, options);
    }
  };
  return { ...api, call };
}
