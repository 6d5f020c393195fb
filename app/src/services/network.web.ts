import type { Network } from "./network";

export const deviceNetwork: Network = {
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ["online", "offline"]) window.addEventListener(event, listener, { signal: listening.signal });
    return () => listening.abort();
  },
};
