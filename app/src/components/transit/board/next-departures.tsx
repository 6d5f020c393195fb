import type { Board } from "@gratweg/core/contract/transit";
import { readBoard } from "@gratweg/core/transit/board/read-board";
import type { ReactElement } from "react";
import { useNow } from "@/hooks/useNow";
import { DepartureRow } from "./departure-row";
import { NoDepartures } from "./no-departures";

const SHOWN = 3;

interface Props {
  board: Board;
}

export function NextDepartures({ board }: Props): ReactElement | ReactElement[] {
  const now = useNow();
  const reading = readBoard(board, now);
  if (reading.upcoming.length === 0) return <NoDepartures board={board} reading={reading} />;
  return reading.upcoming
    .slice(0, SHOWN)
    .map((departure, index) => <DepartureRow key={index} departure={departure} now={now} />);
}
