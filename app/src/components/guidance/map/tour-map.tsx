import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapButton } from "@/components/buttons/map-button";
import { EscapeButton } from "@/components/escape/escape-button";
import { renderEach } from "@/components/layout/render-each";
import { AlpineMap } from "@/components/map/alpine-map";
import { SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTravelHeading } from "@/hooks/guidance/useTravelHeading";
import { useOpeningView } from "@/hooks/map/useOpeningView";
import { useGoBack } from "@/hooks/useGoBack";
import type { Banner } from "@/services/guidance/announcer";
import { evenPadding } from "@/utils/map/camera";
import type { MapCamera } from "@/utils/map/map-types";
import type { TourProps } from "../tour-props";
import { TOUR_CONTROLS, TOUR_OVERLAYS } from "../wiring/tour-parts";
import { PositionArrow } from "./position-arrow";
import { PromptBanner } from "./prompt-banner";

const FOLLOW_ZOOM = 16;
const FOLLOW_MS = 600;
/** Heading up, the position sits low, since what lies ahead matters more. */
const AHEAD_SHARE = 0.3;
/** On a small phone the panel gives way, since it scrolls and a covered control is out of reach. */
const CONTROLS_HEIGHT = TOUCH_TARGET + TOUR_CONTROLS.length * (SPACE.xs + TOUCH_TARGET) + 2 * SPACE.sm;

const BUTTONS = {
  headingUp: { icon: "compass-outline", label: "controls.northUp", next: "northUp" },
  northUp: { icon: "navigation-outline", label: "controls.headingUp", next: "headingUp" },
} as const;

interface Props extends TourProps {
  banners: Banner[];
}

export function TourMap({ tour, banners }: Props): ReactElement {
  const { t } = useTranslation("guidance");
  const goBack = useGoBack();
  const camera = useRef<MapCamera>(null);
  const [orientation, setOrientation] = useState<keyof typeof BUTTONS>("headingUp");
  const [isFollowing, setFollowing] = useState(true);
  const [freeBearing, setFreeBearing] = useState(0);
  const [height, setHeight] = useState(0);
  const zoom = useRef(FOLLOW_ZOOM);

  const { position } = tour.state;
  const headingDeg = useTravelHeading(tour);
  const center = position ?? tour.course?.plan.geometry[0];
  const lastView = useOpeningView(undefined);
  const openingView = center ? { center, zoom: FOLLOW_ZOOM } : lastView;
  const [bearing, top] = orientation === "headingUp" ? [headingDeg ?? 0, height * AHEAD_SHARE] : [0, 0];

  useEffect(() => {
    if (!isFollowing || !position) return;
    const motion = { durationMs: FOLLOW_MS, steady: true, padding: { ...evenPadding(0), top } };
    camera.current?.easeTo({ center: position, zoom: zoom.current, bearing }, motion);
  }, [isFollowing, position, bearing, top]);

  const button = BUTTONS[orientation];
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {openingView && (
        <AlpineMap
          ref={camera}
          openingView={openingView}
          onUserMove={() => setFollowing(false)}
          onViewportChange={(viewport) => {
            setFreeBearing(viewport.bearing);
            if (!isFollowing) zoom.current = Math.max(viewport.zoom, FOLLOW_ZOOM - 3);
          }}
        >
          {renderEach(TOUR_OVERLAYS, { tour })}
          {position && (
            <PositionArrow
              point={position}
              turnedDeg={headingDeg === null ? null : headingDeg - (isFollowing ? bearing : freeBearing)}
              isLive={tour.state.guidance.hasSignal && tour.state.phase === "running"}
            />
          )}
        </AlpineMap>
      )}
      <View style={styles.chrome}>
        <MapButton icon="chevron-down" label={t("controls.leave")} onPress={goBack} />
        <PromptBanner banners={banners} />
        <View style={styles.controls}>
          {isFollowing ? (
            <MapButton icon={button.icon} label={t(button.label)} onPress={() => setOrientation(button.next)} />
          ) : (
            <MapButton active icon="crosshairs-gps" label={t("controls.recentre")} onPress={() => setFollowing(true)} />
          )}
          {renderEach(TOUR_CONTROLS, { tour })}
        </View>
      </View>
      <EscapeButton />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: CONTROLS_HEIGHT },
  chrome: {
    position: "absolute",
    inset: SPACE.sm,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE.xs,
    pointerEvents: "box-none",
  },
  controls: { gap: SPACE.xs },
});
