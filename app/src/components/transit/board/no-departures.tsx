import type { Board } from "@gratweg/core/contract/transit";
import type { BoardReading } from "@gratweg/core/transit/board/read-board";
import { coverageOn } from "@gratweg/core/transit/coverage";
import { secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  board: Board;
  reading: BoardReading;
  /** The list that is empty covers only tonight. */
  isTonight?: boolean;
}

export function NoDepartures({ board, reading: { isUsedUp, coverage }, isTonight = false }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const format = useFormat();
  const atItsEnd = isTonight ? coverage : coverageOn(board.timetables, travelDayOf(secondsOf(board.until)) - 1);
  const isKnown = coverage === "covered" && atItsEnd === "covered";
  const reason = isUsedUp ? "usedUp" : !isKnown ? "unknown" : isTonight ? "noneTonight" : "noneBefore";
  return (
    <Text muted style={styles.text}>
      {t(`board.${reason}`, { day: format.day(board.until) })}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
