import { createStore } from "jotai";
import { useEffect, useState } from "react";
import { startStore } from "@/atoms/start-store";
import type { Store } from "@/atoms/store";
import type { Services } from "@/services/services";

interface Startup {
  store: Store;
  status: "starting" | "ready" | "failed";
  retry: () => void;
}

/** When the device's storage cannot be read, the app does not start empty: it would write over what is there. */
export function useStartup(services: Services): Startup {
  const [store, setStore] = useState(createStore);
  const [status, setStatus] = useState<Startup["status"]>("starting");

  useEffect(() => {
    const starting = startStore(store, services);
    starting.then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
    return () =>
      void starting.then(
        (stop) => stop(),
        () => {},
      );
  }, [store, services]);

  function retry(): void {
    setStatus("starting");
    setStore(createStore());
  }

  return { store, status, retry };
}
