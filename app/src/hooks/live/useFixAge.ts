import type { Live } from "@gratweg/core/contract/live";
import { millisecondsInMinute } from "date-fns/constants";
import { useState } from "react";
import { useNow } from "../useNow";

const STEP_MS = 5000;

/** In minutes, by the server's clock, since a viewer's may be wrong. It goes on growing while no answer comes. */
export function useFixAge({ at, fixAt }: Live): number | null {
  const now = useNow(STEP_MS).getTime();
  const [answered, setAnswered] = useState({ at, now });
  if (answered.at !== at) setAnswered({ at, now });
  if (fixAt === null) return null;
  return Math.max(0, Date.parse(at) - Date.parse(fixAt) + now - answered.now) / millisecondsInMinute;
}
