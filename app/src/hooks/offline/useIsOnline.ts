import { useAtomValue } from "jotai";
import { isOnlineAtom } from "@/atoms/offline/connection-atom";

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
