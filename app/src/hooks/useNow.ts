import { useMemo, useSyncExternalStore } from "react";
import { useServices } from "./useServices";

const CHECK_EVERY_MS = 1000;

const checks = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer for all, so that a screen moves on to the next minute in one render. */
function checkRegularly(check: () => void): () => void {
  if (checks.size === 0) timer = setInterval(() => checks.forEach((each) => each()), CHECK_EVERY_MS);
  checks.add(check);
  return () => {
    checks.delete(check);
    if (checks.size === 0) clearInterval(timer);
  };
}

/** The clock's time, cut to whole steps: the same object until the next step begins. */
export function useNow(stepMs = 60_000): Date {
  const { clock } = useServices();
  const time = useSyncExternalStore(checkRegularly, () => Math.floor(clock.now().getTime() / stepMs) * stepMs);
  return useMemo(() => new Date(time), [time]);
}
