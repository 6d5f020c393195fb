import type { ReachableSummit } from "@gratweg/core/contract/reachability";
import type { Point } from "@gratweg/core/geo/point";
import { MAP_PALETTES } from "@gratweg/core/map/style/palette";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/layout/card";
import { MapMarker } from "@/components/map/map-marker";
import { MapOverlay } from "@/components/map/map-overlay";
import { AlpineMap } from "@/components/map/alpine-map";
import { clusterLayers, MARKER_CLUSTER, markerLayers, placeFeatures } from "@/components/places/layers/marker-layers";
import { WaypointPin } from "@/components/routes/waypoint-pin";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { boundsAround, FIT_PADDING } from "@/utils/map/camera";
import type { MapTap } from "@/utils/map/map-types";
import { spotOfTap } from "@/utils/places/spot";

const ID = "reachable";
const CLUSTER = { ...MARKER_CLUSTER, radius: 24 };
/** Names hang below their markers. */
const PADDING = { ...FIT_PADDING, bottom: 64 };

type Shown = Pick<ReachableSummit, "place" | "durationMin">;

interface Props<Summit> {
  from: Point;
  summits: Summit[];
  onPress: (summit: Summit) => void;
}

export function SummitMap<Summit extends Shown>({ from, summits, onPress }: Props<Summit>): ReactElement {
  const { dark, colors } = useTheme();
  const format = useFormat();
  const data = useMemo(
    () =>
      placeFeatures(
        summits.map(({ place, durationMin }) => ({ ...place, name: `${place.name}\n${format.duration(durationMin)}` })),
      ),
    [summits, format],
  );
  const layers = useMemo(() => {
    const { halo } = MAP_PALETTES[dark ? "dark" : "light"];
    return [
      ...markerLayers(ID, { color: colors.primary, halo, icon: "summit" }),
      ...clusterLayers(ID, colors.primary, halo),
    ];
  }, [dark, colors]);
  const bounds = boundsAround([from, ...summits.map(({ place }) => place)]);
  const open = (tap: MapTap): void => onPress(summits.find(({ place }) => place.id === spotOfTap(tap).placeId)!);

  return (
    <Card rows>
      <View style={styles.map}>
        <AlpineMap key={bounds.join()} openingView={{ bounds, padding: PADDING }}>
          <MapOverlay id={ID} level="point" data={data} layers={layers} cluster={CLUSTER} onPress={open} />
          <MapMarker point={from}>
            <WaypointPin index={0} count={2} />
          </MapMarker>
        </AlpineMap>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
