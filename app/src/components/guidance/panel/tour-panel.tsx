import { useAtomValue } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tourSessionAtom } from "@/atoms/guidance/tour-atom";
import { Button } from "@/components/buttons/button";
import { renderEach } from "@/components/layout/render-each";
import { Row } from "@/components/layout/row";
import { ElevationProfile } from "@/components/routes/elevation/elevation-profile";
import { CONTENT_MAX_WIDTH, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { TourProps } from "../tour-props";
import { TOUR_FAULTS, TOUR_NOTICES } from "../wiring/tour-parts";
import { FinishDialog } from "./finish-dialog";
import { RecordedFigures } from "./recorded-figures";
import { RemainingFigures } from "./remaining-figures";

const PROFILE_SHARE = 0.055;

export function TourPanel({ tour }: TourProps): ReactElement {
  const { t } = useTranslation("guidance");
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const session = useAtomValue(tourSessionAtom);
  const [isFinishing, setFinishing] = useState(false);
  const { course, state } = tour;
  const isRunning = state.phase === "running";
  const isGuided = course !== null && state.guidance.status !== "arrived";
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: bottom + SPACE.md,
  };

  return (
    <View style={[styles.panel, look]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {renderEach(TOUR_FAULTS, { tour })}
        {isGuided ? <RemainingFigures course={course} state={state} /> : <RecordedFigures state={state} />}
        {renderEach(TOUR_NOTICES, { tour })}
        {isGuided && (
          <ElevationProfile
            line={course.plan.geometry}
            rides={course.timeline.rides}
            height={Math.round(height * PROFILE_SHARE)}
            cursorM={state.guidance.alongM}
          />
        )}
      </ScrollView>
      <Row style={styles.content}>
        <Button
          kind={isRunning ? "secondary" : "primary"}
          icon={isRunning ? "pause" : "play"}
          label={t(isRunning ? "controls.pause" : "controls.resume")}
          onPress={() => void (isRunning ? session.pause() : session.resume())}
          style={styles.button}
        />
        <Button
          kind={isRunning && state.guidance.status === "arrived" ? "primary" : "secondary"}
          icon="flag-checkered"
          label={t("controls.finish")}
          onPress={() => setFinishing(true)}
          style={styles.button}
        />
      </Row>
      {isFinishing && <FinishDialog tour={tour} onDismiss={() => setFinishing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, maxHeight: "55%", borderTopWidth: 1 },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
  button: { flex: 1 },
});
