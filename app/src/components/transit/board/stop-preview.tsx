import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SPACE } from "@/constants/layout";
import { useBoard } from "@/hooks/transit/useBoard";
import { TimetableNotices } from "../timetable-notices";
import { NextDepartures } from "./next-departures";

interface Props {
  id: string;
}

/** A stop's next departures, inside its card on the map. */
export function StopPreview({ id }: Props): ReactElement {
  const query = useBoard(id);
  return (
    <QueryState query={query} compact>
      {(board) => (
        <>
          <View style={styles.edgeToEdge}>
            <NextDepartures board={board} />
          </View>
          <TimetableNotices {...board} at={board.from} />
          <OfflineLabel query={query} />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.lg } });
