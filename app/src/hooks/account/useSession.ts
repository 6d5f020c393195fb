import { useAtomValue } from "jotai";
import { type Session, sessionAtom } from "@/atoms/account/session-atom";

/** Null for a visitor. */
export function useSession(): Session | null {
  return useAtomValue(sessionAtom);
}
