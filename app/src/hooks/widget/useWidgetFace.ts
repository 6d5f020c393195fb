import { listNearbyStops } from "@gratweg/core/contract/transit";
import type { Point } from "@gratweg/core/geo/point";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { fetchNearestBoard } from "@/api/transit";
import { languageAtom } from "@/atoms/preferences-atom";
import { cacheKeys } from "@/constants/cache-keys";
import { widgetFace, type WidgetFace } from "@/utils/widget/widget-face";
import { BOARD_REFRESH_MS } from "../transit/useBoard";
import { useNow } from "../useNow";
import { usePreferences } from "../usePreferences";
import { useServices } from "../useServices";

export function useWidgetFace({ lat, lon }: Point): UseQueryResult<WidgetFace> {
  const { api, clock } = useServices();
  const language = useAtomValue(languageAtom);
  const { units } = usePreferences();
  const now = useNow();
  const point = { lat, lon };
  return useQuery({
    queryKey: [...cacheKeys.call(listNearbyStops, point), "board"],
    queryFn: async () => ({ board: await fetchNearestBoard(api, point), fetchedAt: clock.now().getTime() }),
    refetchInterval: BOARD_REFRESH_MS,
    select: (fetched) => widgetFace({ point, language, units, fetched }, now),
  });
}
