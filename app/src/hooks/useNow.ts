import { useEffect, useState } from "react";
import { useServices } from "./useServices";

const CHECK_EVERY_MS = 1000;

/** The clock's time, cut to whole steps: the same object until the next step begins. */
export function useNow(stepMs = 60_000): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => cut(clock.now(), stepMs));

  useEffect(() => {
    const timer = setInterval(() => {
      const next = cut(clock.now(), stepMs);
      if (next.getTime() !== now.getTime()) setNow(next);
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [clock, stepMs, now]);

  return now;
}

function cut(time: Date, stepMs: number): Date {
  return new Date(Math.floor(time.getTime() / stepMs) * stepMs);
}
