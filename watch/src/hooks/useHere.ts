import { useQuery } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { tourSessionAtom } from "@/atoms/guidance/tour-atom";
import { useServices } from "@/hooks/useServices";
import type { Position } from "@/services/location";

const LOCATE_EVERY_MS = 2 * millisecondsInMinute;

export interface Here {
  position: Position | null;
  isLocating: boolean;
  locate: () => void;
}

/** One fix now and then while a screen shows it: following the position would empty a watch's battery. */
export function useHere(): Here {
  const { location } = useServices();
  const session = useAtomValue(tourSessionAtom);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["here"],
    queryFn() {
      const state = session.view.tour?.state;
      return (state?.phase === "running" && state.guidance.hasSignal && state.position) || location.locate();
    },
    staleTime: LOCATE_EVERY_MS,
    refetchInterval: LOCATE_EVERY_MS,
  });
  return { position: data ?? null, isLocating: isFetching, locate: () => void refetch() };
}
