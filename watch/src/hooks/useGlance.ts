import type { Board } from "@gratweg/core/contract/transit";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { glanceAt, nearestKept, type Glance } from "@gratweg/core/transit/board/glance";
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "jotai";
import { fetchNearestBoard } from "@/api/transit";
import { servicesAtom } from "@/atoms/services-atom";
import type { Store } from "@/atoms/store";
import { readSnapshots } from "@/atoms/transit/keep-timetables";
import { useNow } from "@/hooks/useNow";
import { ACCOUNT_PREFIX } from "@/services/storage/storage";
import { readValue, writeValue } from "@/services/storage/stored-values";

const LAST_BOARD_KEY = `${ACCOUNT_PREFIX}nearest-board`;

interface Found {
  board: Board;
  /** Set when it comes from the watch's storage. */
  keptAt?: number;
}

export interface NearestStop extends Glance {
  awayM: number;
  keptAt?: number;
}

/** Null where no stop is near. */
export function useGlance(position: Point | null): UseQueryResult<NearestStop | null> {
  const store = useStore();
  const now = useNow();
  return useQuery({
    queryKey: ["nearest board", position],
    queryFn: position ? () => findBoard(store, position) : skipToken,
    placeholderData: keepPreviousData,
    select: (found) =>
      found &&
      position && { ...glanceAt(found.board, now), awayM: planeDistanceM(position, found.board), keptAt: found.keptAt },
  });
}

/** Without the server, the nearest of the last one shown and those at the ends of the sent routes. */
async function findBoard(store: Store, position: Point): Promise<Found | null> {
  const { api, clock, storage } = store.get(servicesAtom);
  try {
    const board = await fetchNearestBoard(api, position);
    if (board) await writeValue(storage, LAST_BOARD_KEY, { board, keptAt: clock.now().getTime() });
    return board && { board };
  } catch (error) {
    const [last, snapshots] = await Promise.all([readValue<Found>(storage, LAST_BOARD_KEY), readSnapshots(store)]);
    const ofRoutes = snapshots.flatMap(({ boards, updatedAt }) =>
      boards.map((board) => ({ board, keptAt: updatedAt })),
    );
    const kept = nearestKept<Found>(last ? [last, ...ofRoutes] : ofRoutes, position, clock.now());
    if (!kept) throw error;
    return kept;
  }
}
