import type { Atom } from "jotai";
import type { Store } from "./store";

const RETRY_MS = { first: 1000, longest: 30_000 };

export interface BackgroundWork {
  wake: () => void;
  stop: () => void;
}

/** Work that runs when woken, never twice at once, and again after growing pauses for as long as it fails. */
export function retryingWork(work: () => Promise<void>): BackgroundWork {
  let state: "idle" | "running" | "wokenAgain" | "stopped" = "idle";
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finish(failed: boolean): void {
    if (state === "stopped") return;
    const again = state === "wokenAgain";
    state = "idle";
    failures = failed ? failures + 1 : 0;
    if (again) wake();
    else if (failed) timer = setTimeout(wake, Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest));
  }

  function wake(): void {
    if (state === "running") state = "wokenAgain";
    if (state !== "idle") return;
    state = "running";
    clearTimeout(timer);
    work().then(
      () => finish(false),
      () => finish(true),
    );
  }

  function stop(): void {
    state = "stopped";
    clearTimeout(timer);
  }

  return { wake, stop };
}

/** Runs retrying work now and whenever one of the atoms changes. Returns the function that stops it. */
export function workOnChange(store: Store, atoms: Atom<unknown>[], work: () => Promise<void>): () => void {
  const { wake, stop } = retryingWork(work);
  wake();
  return stopAll([stop, ...atoms.map((atom) => store.sub(atom, wake))]);
}

export function stopAll(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}
