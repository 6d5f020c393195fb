import { getBoard, type Board } from "@gratweg/core/contract/transit";
import { isCurrent } from "@gratweg/core/transit/board/read-board";
import { millisecondsInMinute } from "date-fns/constants";
import { useApiQuery } from "../api/useApiQuery";
import { useNow } from "../useNow";
import { useOrSnapshot, type TransitQuery } from "./useOrSnapshot";

/** A board counts down by itself. This only keeps it from running out. */
export const BOARD_REFRESH_MS = 5 * millisecondsInMinute;

export function useBoard(id: string): TransitQuery<Board> {
  const now = useNow();
  return useOrSnapshot(
    useApiQuery(getBoard, { id }, { keep: true, refetchInterval: BOARD_REFRESH_MS }),
    ({ boards }) => boards.filter((board) => board.id === id),
    (board) => isCurrent(board, now),
  );
}
