import { createStore } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { isSpentAtom } from "@/atoms/account/erase";
import type { BackgroundTask } from "@/atoms/background-tasks";
import { startStore } from "@/atoms/start-store";
import type { Store } from "@/atoms/store";
import type { Services } from "@/services/services";

interface Startup {
  store: Store;
  status: "starting" | "ready" | "failed";
  restart: () => void;
}

/** When the device's storage cannot be read, the app does not start empty: it would write over what is there. */
export function useStartup(services: Services, tasks?: BackgroundTask[]): Startup {
  const [store, setStore] = useState(createStore);
  const [status, setStatus] = useState<Startup["status"]>("starting");

  const restart = useCallback(() => {
    setStatus("starting");
    setStore(createStore());
  }, []);

  useEffect(() => store.sub(isSpentAtom, restart), [store, restart]);

  useEffect(() => {
    const starting = startStore(store, services, tasks);
    starting.then(
      () => setStatus("ready"),
      (error: unknown) => {
        console.error(error);
        setStatus("failed");
      },
    );
    return () =>
      void starting.then(
        (stop) => stop(),
        () => {},
      );
  }, [store, services, tasks]);

  return { store, status, restart };
}
