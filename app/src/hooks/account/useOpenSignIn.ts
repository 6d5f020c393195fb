import { useSetAtom } from "jotai";
import { signInRequestAtom } from "@/atoms/account/session-atom";

export function useOpenSignIn(reason?: string): () => void {
  const request = useSetAtom(signInRequestAtom);
  return () => request({ reason });
}
