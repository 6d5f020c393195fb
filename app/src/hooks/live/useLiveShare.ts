import { useAtomValue } from "jotai";
import { useSyncExternalStore } from "react";
import { tourSessionAtom } from "@/atoms/guidance/tour-atom";
import { shareLive, type LiveShareView } from "@/services/live/live-share";
import { useServices } from "../useServices";

interface LiveShareControls extends LiveShareView {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export function useLiveShare(): LiveShareControls {
  const services = useServices();
  const share = shareLive(useAtomValue(tourSessionAtom), services);
  const view = useSyncExternalStore(share.subscribe, () => share.view);
  return { ...view, start: () => share.start(services.api), stop: () => share.stop() };
}
