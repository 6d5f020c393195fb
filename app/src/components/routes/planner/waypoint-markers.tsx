import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { lastAnswerAtom, selectedWaypointAtom } from "@/atoms/draft-atom";
import { MapMarker } from "@/components/map/map-marker";
import { TOUCH_TARGET } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useWaypointTitle } from "@/hooks/routes/useWaypointTitle";
import type { Waypoint } from "@/utils/routes/draft";
import { isLoop, snappedPoint } from "@/utils/routes/waypoints";
import { iconOfWaypoint } from "../route-icons";
import { WaypointPin } from "../waypoint-pin";

interface Props {
  waypoints: Waypoint[];
  /** The waypoint to which no way leads. */
  faultyIdx: number | null;
}

export function WaypointMarkers({ waypoints, faultyIdx }: Props): ReactElement[] {
  const answer = useAtomValue(lastAnswerAtom);
  const [selected, select] = useAtom(selectedWaypointAtom);
  const titleOf = useWaypointTitle(waypoints.length);
  const { move } = useDraftEdits();

  return (isLoop(waypoints) ? waypoints.slice(0, -1) : waypoints).map((waypoint, index) => (
    <MapMarker
      key={index}
      point={snappedPoint(waypoint, answer)}
      onPress={() => select(index === selected ? null : index)}
      onDrop={(point) => move(index, point)}
    >
      <View
        accessible
        role="img"
        aria-label={titleOf(index)}
        style={[styles.target, index === faultyIdx && styles.faulty, index === selected && styles.selected]}
      >
        <WaypointPin index={index} count={waypoints.length} icon={iconOfWaypoint(waypoint)} />
      </View>
    </MapMarker>
  ));
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH_TARGET / 2,
    cursor: "pointer",
  },
  faulty: { backgroundColor: `${BRAND.red}55` },
  selected: { backgroundColor: `${BRAND.yellow}B0` },
});
