import { getEscapeKit } from "@gratweg/core/contract/escape";
import { openKit, waysOut, type EscapeArea, type Predicament } from "@gratweg/core/escape/ways-out";
import { STATED_GAP_M } from "@gratweg/core/routing/plan/snap";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useMemo } from "react";
import { homeOf, readKit, storedKitsAtom, tourSubject } from "@/atoms/escape/stored-kits";
import { cacheKeys } from "@/constants/cache-keys";
import { useIsConnected } from "../offline/useIsConnected";
import { useServices } from "../useServices";

const WHILE_SHOWN = { gcTime: 0, staleTime: Infinity, structuralSharing: false };

/** The stored kit answers at once. Only where it has no way underfoot is the server asked for one around the position. */
export function useEscapeArea(predicament: Predicament): { area: EscapeArea | null; isLoading: boolean } {
  const store = useStore();
  const { api } = useServices();
  const isOnline = useIsConnected();
  const subject = tourSubject(store);
  const isStored = useAtomValue(storedKitsAtom)[subject?.key ?? ""] !== undefined;
  const stored = useQuery({
    ...WHILE_SHOWN,
    queryKey: [...cacheKeys.endpoint(getEscapeKit), "stored", subject?.key, isStored],
    async queryFn() {
      const kit = subject && (await readKit(store, subject));
      return kit && openKit(kit);
    },
  });

  const isUnderfoot = useMemo(
    () => ((stored.data && waysOut(stored.data, predicament)?.start.gapM) ?? Infinity) <= STATED_GAP_M,
    [stored.data, predicament],
  );
  const { profile, options, from } = predicament;
  const around = {
    profile,
    gradeLimit: options.gradeLimit,
    geometry: [{ lat: from.lat, lon: from.lon }],
    home: homeOf(store),
  };
  const fetched = useQuery({
    ...WHILE_SHOWN,
    queryKey: [...cacheKeys.endpoint(getEscapeKit), "here"],
    queryFn: async ({ signal }) => openKit(await api.call(getEscapeKit, around, { signal })),
    enabled: isOnline && !stored.isPending && !isUnderfoot,
  });

  const area = fetched.data ?? stored.data ?? null;
  return { area, isLoading: !area && (stored.isPending || (isOnline && fetched.isPending)) };
}
