import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapButton } from "@/components/buttons/map-button";
import { MapMarker } from "@/components/map/map-marker";
import { AlpineMap } from "@/components/map/alpine-map";
import { WaypointPin } from "@/components/routes/waypoint-pin";
import { SPACE } from "@/constants/layout";
import { boundsAround } from "@/utils/map/camera";
import { isOwn, type ActivityProps } from "./activity-props";
import { CursorDot } from "./cursor-dot";
import { TrackLine } from "./track-line";

interface Props extends ActivityProps {
  isLarge: boolean;
  onResize: () => void;
}

export function ActivityMap({ activity, course, isLarge, onResize }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const { bottom } = useSafeAreaInsets();
  const { track } = course;
  const bounds = useMemo(() => boundsAround(track), [track]);
  return (
    <>
      <AlpineMap openingView={{ bounds }} interactive={isLarge} covered={{ bottom: isLarge ? bottom : 0 }}>
        <TrackLine track={track} greysEnds={isOwn(activity) && activity.visibility === "public"} />
        <CursorDot course={course} />
        {isOwn(activity) &&
          [1, 0].map((end) => (
            <MapMarker key={end} point={track.at(-end)!}>
              <WaypointPin index={end} count={2} />
            </MapMarker>
          ))}
      </AlpineMap>
      <View style={styles.control}>
        <MapButton
          icon={isLarge ? "arrow-collapse" : "arrow-expand"}
          label={t(isLarge ? "map.shrink" : "map.enlarge")}
          onPress={onResize}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ control: { position: "absolute", top: SPACE.sm, right: SPACE.sm } });
