import type { Board } from "@gratweg/core/contract/transit";
import { readBoard } from "@gratweg/core/transit/board/read-board";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import { useNow } from "@/hooks/useNow";
import { TimetableCredits } from "../timetable-credits";
import { TimetableNotices } from "../timetable-notices";
import { DepartureRow } from "./departure-row";
import { NoDepartures } from "./no-departures";

const VIEWS = ["upcoming", "last", "firstNextDay"] as const;

interface Props {
  board: Board;
  status: ReactNode;
}

export function BoardList({ board, status }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const now = useNow();
  const [view, setView] = useState<(typeof VIEWS)[number]>("upcoming");
  const reading = useMemo(() => readBoard(board, now), [board, now]);
  const choices = VIEWS.map((value) => ({ value, label: t(`board.view.${value}`) }));
  return (
    <FlatList
      data={reading[view]}
      initialNumToRender={14}
      renderItem={({ item }) => <DepartureRow departure={item} now={now} />}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<NoDepartures board={board} reading={reading} isTonight={view === "last"} />}
      ListHeaderComponent={
        <View style={styles.head}>
          <SegmentedChoice label={t("board.title")} choices={choices} value={view} onChange={setView} />
          <TimetableNotices timetables={board.timetables} coverage={reading.coverage} at={now} />
          <TimetableCredits timetables={board.timetables} />
          {status}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: "center", width: "100%", maxWidth: CONTENT_MAX_WIDTH, paddingBottom: 2 * SPACE.xl },
  head: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
