import type { Point } from "@gratweg/core/geo/point";
import { useMemo, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { MapMarker } from "@/components/map/map-marker";
import { AlpineMap } from "@/components/map/alpine-map";
import { RouteLine } from "@/components/routes/route-line";
import { WaypointPin } from "@/components/routes/waypoint-pin";
import { boundsAround } from "@/utils/map/camera";

interface Props {
  line: readonly Point[];
  interactive?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function CourseMap({ line, children, ...map }: Props): ReactElement {
  const bounds = useMemo(() => boundsAround(line), [line]);
  return (
    <AlpineMap {...map} openingView={{ bounds }}>
      <RouteLine line={line} />
      <MapMarker point={line.at(-1)!}>
        <WaypointPin index={1} count={2} />
      </MapMarker>
      <MapMarker point={line[0]!}>
        <WaypointPin index={0} count={2} />
      </MapMarker>
      {children}
    </AlpineMap>
  );
}
