import { useStore } from "jotai";
import { useCallback } from "react";
import { accountAtom, signInRequestAtom } from "@/atoms/account/session-atom";

/** Runs an action at once. A visitor first signs in, is told the reason, and comes back to where they were. */
export function useRequireAccount(): (reason: string, action: () => void) => void {
  const store = useStore();
  return useCallback(
    (reason, action) => (store.get(accountAtom) ? action() : store.set(signInRequestAtom, { reason, resume: action })),
    [store],
  );
}
