import { HIDDEN_END_M } from "@gratweg/core/activities/hidden-ends";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { Notice } from "@/components/status/notice";
import { SPACE } from "@/constants/layout";
import { useActivityWords } from "@/hooks/activities/useActivityWords";
import { useFormat } from "@/hooks/useFormat";
import { ActivityBadges } from "../activity-badges";
import { MainFigures } from "../main-figures";
import { isOwn, type ActivityProps } from "./activity-props";
import { ActivityWeather } from "./activity-weather";

export function ActivityOverview({ activity }: Pick<ActivityProps, "activity">): ReactElement {
  const { t } = useTranslation(["activities", "planner"]);
  const format = useFormat();
  const { title, subtitle } = useActivityWords(activity);
  const { sport, distanceM, movingSeconds, highestM, avgHr, maxHr, weather } = activity;
  const speedKmh = (3.6 * distanceM) / (movingSeconds || 1);
  const more = [
    sport === "run"
      ? { label: t("figures.pace"), value: format.pace(speedKmh) }
      : { label: t("figures.speed"), value: format.speed(speedKmh) },
    { label: t("planner:figures.descent"), value: format.height(activity.descentM) },
    { label: t("figures.elapsed"), value: format.duration(activity.elapsedSeconds / 60) },
    highestM !== null && { label: t("figures.highest"), value: format.height(highestM) },
    avgHr !== null && { label: t("figures.avgHr"), value: t("bpm", { rate: avgHr }) },
    maxHr !== null && { label: t("figures.maxHr"), value: t("bpm", { rate: maxHr }) },
  ].filter((figure) => figure !== false);

  return (
    <View style={styles.overview}>
      <View>
        <Text role="heading" aria-level={2} variant="headlineSmall">
          {title}
        </Text>
        <Text muted>{subtitle}</Text>
      </View>
      {(weather || activity.isSample || activity.visibility === "public") && (
        <Row wrap gap={SPACE.xs}>
          {weather && <ActivityWeather weather={weather} />}
          <ActivityBadges activity={activity} />
        </Row>
      )}
      {activity.track.length > 1 && <MainFigures figures={activity} more={more} />}
      {!weather && isOwn(activity) && (
        <Text variant="bodySmall" muted>
          {t("detail.noWeather")}
        </Text>
      )}
      {!isOwn(activity) && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={t("detail.endsHidden", { distance: format.distance(HIDDEN_END_M) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACE.md, padding: SPACE.lg } });
