import { type ApiClient, Unreachable } from "@gratweg/core/contract/client";
import { getHealth } from "@gratweg/core/contract/health";
import { Refusal } from "@gratweg/core/contract/refusal";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { Services } from "@/services/services";
import { retryingWork, stopAll } from "../background-work";
import type { Store } from "../store";
import { isOnlineAtom } from "./connection-atom";

/** A call that takes this long raises the question whether the server is there at all. */
const DOUBT_AFTER_MS = 3000;
const PROBE_TIMEOUT_MS = 7000;

async function answers(api: ApiClient): Promise<boolean> {
  const probe = new AbortController();
  const timer = setTimeout(() => probe.abort(), PROBE_TIMEOUT_MS);
  return api
    .call(getHealth, {}, { signal: probe.signal })
    .then(
      () => true,
      (error) => error instanceof Refusal,
    )
    .finally(() => clearTimeout(timer));
}

/** Keeps `isOnlineAtom` true to life. Only a probe declares the app offline: one failed call may have its own cause. */
export function watchConnection(store: Store, { api, network }: Services): { api: ApiClient; stop: () => void } {
  const probing = retryingWork(async () => {
    store.set(isOnlineAtom, await answers(api));
    if (!store.get(isOnlineAtom)) throw new Unreachable();
  });
  const doubt = (): void => {
    if (store.get(isOnlineAtom)) probing.wake();
  };

  const call: ApiClient["call"] = async (endpoint, input, options) => {
    const timer = setTimeout(doubt, DOUBT_AFTER_MS);
    try {
      const answer = await api.call(endpoint, input, options);
      store.set(isOnlineAtom, true);
      return answer;
    } catch (error) {
      if (error instanceof Unreachable) doubt();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };

  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") probing.wake();
  });

  const stop = stopAll([
    probing.stop,
    network.onChange(probing.wake),
    store.sub(isOnlineAtom, () => onlineManager.setOnline(store.get(isOnlineAtom))),
    () => foreground.remove(),
  ]);
  return { api: { baseUrl: api.baseUrl, setToken: (token) => api.setToken(token), call }, stop };
}
