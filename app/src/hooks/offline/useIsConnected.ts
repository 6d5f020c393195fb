import { useAtomValue } from "jotai";
import { isOnlineAtom } from "@/atoms/offline/connection-atom";

export function useIsConnected(): boolean {
  return useAtomValue(isOnlineAtom);
}
