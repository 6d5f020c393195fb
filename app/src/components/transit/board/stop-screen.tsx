import type { StaticScreenProps } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { noteStopAtom } from "@/atoms/transit/recent-stops-atom";
import { IconButton } from "@/components/buttons/icon-button";
import { Screen } from "@/components/layout/screen";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { useShowSpot } from "@/hooks/places/useShowSpot";
import { useBoard } from "@/hooks/transit/useBoard";
import { spotOfPlace } from "@/utils/places/spot";
import { BoardList } from "./board-list";

export function StopScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation(["transit", "places"]);
  const { id } = route.params;
  const query = useBoard(id);
  const showSpot = useShowSpot();
  const noteStop = useSetAtom(noteStopAtom);
  const spot = query.data && spotOfPlace(query.data);
  const name = spot?.name;

  useEffect(() => {
    if (name) noteStop({ id, name });
  }, [id, name, noteStop]);

  return (
    <Screen
      title={name ?? t("board.title")}
      scroll={false}
      actions={
        spot && <IconButton icon="map-outline" label={t("places:detail.showOnMap")} onPress={() => showSpot(spot)} />
      }
    >
      <QueryState query={query}>
        {(board) => <BoardList board={board} status={<OfflineLabel query={query} />} />}
      </QueryState>
    </Screen>
  );
}
