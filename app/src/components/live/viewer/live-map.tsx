import { HIDDEN_END_M } from "@gratweg/core/activities/hidden-ends";
import { getLiveRoute, type Live, type LiveRoute } from "@gratweg/core/contract/live";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { TrackLine } from "@/components/activities/detail/track-line";
import { MapButton } from "@/components/buttons/map-button";
import { screenContent } from "@/components/layout/screen";
import { MapDot } from "@/components/map/map-dot";
import { POSITION_BLUE } from "@/components/map/own-position";
import { AlpineMap } from "@/components/map/alpine-map";
import { EmptyNotice } from "@/components/status/empty-notice";
import { SPACE } from "@/constants/layout";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";
import { boundsAround } from "@/utils/map/camera";
import { KeepInView } from "./keep-in-view";

const NO_ROUTE: LiveRoute = [];
const RETRY_MS = 5000;

interface Props {
  token: string;
  live: Live;
}

export function LiveMap({ token, live: { state, position, routeRevision: revision } }: Props): ReactElement {
  const { t } = useTranslation("live");

  const format = useFormat();
  const [follows, setFollows] = useState(true);
  const [height, setHeight] = useState(0);
  const options = { staleTime: Infinity, gcTime: 0, retry: true, retryDelay: RETRY_MS };
  const { data } = useApiQuery(getLiveRoute, { token, revision }, { ...options, placeholderData: keepPreviousData });
  const route = data?.route ?? NO_ROUTE;
  const points = position ? [...route, position] : route;

  if (points.length === 0) {
    const cause = state === "locating" ? state : "hidden";
    return (
      <ScrollView tabIndex={0} style={styles.area} contentContainerStyle={screenContent}>
        <EmptyNotice
          icon="map-marker-off-outline"
          title={t("notYet")}
          message={t(cause, { distance: format.distance(HIDDEN_END_M) })}
        />
      </ScrollView>
    );
  }
  const bounds = boundsAround(points);
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <AlpineMap openingView={{ bounds }} interactive onUserMove={() => setFollows(false)}>
        <TrackLine track={route} />
        <MapDot id="live-position" point={position} color={POSITION_BLUE} />
        {follows && <KeepInView key={height} bounds={bounds} />}
      </AlpineMap>
      <View style={styles.control}>
        <MapButton icon="crosshairs-gps" label={t("centre")} active={follows} onPress={() => setFollows(!follows)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 200 },
  control: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
});
