import { listNearbyStops } from "@gratweg/core/contract/transit";
import type { Point } from "@gratweg/core/geo/point";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { IconPlate } from "@/components/places/icon-plate";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { BOARD_REFRESH_MS } from "@/hooks/transit/useBoard";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { VEHICLE_ICONS } from "../line-badge";
import { TimetableNotices } from "../timetable-notices";
import { NextDepartures } from "./next-departures";

export function NearbyStops({ lat, lon }: Point): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const query = useApiQuery(listNearbyStops, { lat, lon }, { refetchInterval: BOARD_REFRESH_MS });
  return (
    <QueryState query={query} compact skeleton={<SkeletonRows />}>
      {({ items, coverage }) => (
        <>
          <TimetableNotices timetables={items.flatMap(({ timetables }) => timetables)} coverage={coverage} at={now} />
          <OfflineLabel query={query} />
          {items.map((stop) => (
            <Card key={stop.id} rows>
              <View role="group" aria-label={stop.name}>
                <ListRow
                  icon={<IconPlate icon={VEHICLE_ICONS[stop.vehicles[0] ?? "bus"]} />}
                  title={stop.name}
                  value={format.distance(stop.distanceM)}
                  onPress={() => navigation.navigate("Stop", { id: stop.id })}
                />
                <NextDepartures board={stop} />
              </View>
            </Card>
          ))}
        </>
      )}
    </QueryState>
  );
}
