import type { RoutePlan } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { useNavigation } from "@react-navigation/native";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { GradeBadge } from "@/components/display/grade-badge";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { IconPlate } from "@/components/places/icon-plate";
import { ElevationProfile } from "@/components/routes/elevation/elevation-profile";
import { routeStrip } from "@/components/routes/elevation/route-strip";
import { RouteFigures } from "@/components/routes/route-figures";
import { SPACE } from "@/constants/layout";
import { useTimeline } from "@/hooks/routes/useTimeline";
import type { Night } from "@/hooks/stages/useNights";
import { useFormat } from "@/hooks/useFormat";
import { NightStatus } from "./night-status";

interface Props {
  dayIndex: number;
  day: RoutePlan;
  /** Left out on the last day. */
  night?: Night;
  onChangeHut?: () => void;
}

export function StageCard({ dayIndex, day, night, onChangeHut }: Props): ReactElement {
  const { t } = useTranslation(["tours", "planner", "places"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { startAt, endAt, distancesM, rides } = useTimeline(day);
  const strip = useMemo(() => routeStrip(day, distancesM), [day, distancesM]);
  const title = t("stages.day", { number: dayIndex + 1 });
  const arrival = t("planner:summary.arrival", { time: format.clock(roundToNearestMinutes(endAt)) });
  const { ele, beds } = night?.place ?? {};

  return (
    <Card rows role="region" aria-label={title}>
      <View style={styles.day}>
        <Row wrap>
          <Text role="heading" aria-level={2} variant="titleMedium">
            {title}
          </Text>
          <Text variant="bodySmall" muted style={styles.date}>
            {format.dayAndClock(startAt)}
          </Text>
          {isOnFoot(day.profile) && <GradeBadge grade={day.maxGrade} atLeast={day.ungradedM > 0} />}
        </Row>
        <RouteFigures figures={day} size="small" />
        <ElevationProfile line={day.geometry} height={56} strip={strip} rides={rides} />
      </View>
      {night ? (
        <ListRow
          icon={<IconPlate icon="bed" />}
          title={night.name}
          subtitle={[arrival, ele && format.height(ele), beds && t("stages.beds", { count: beds })]
            .filter(Boolean)
            .join(" · ")}
          chevron={!onChangeHut}
          action={
            onChangeHut && <IconButton icon="swap-horizontal" label={t("stages.changeHut")} onPress={onChangeHut} />
          }
          onPress={() => navigation.navigate("Place", { id: night.placeId })}
        >
          <NightStatus place={night.place} day={startAt} arrival={night.arrival} />
        </ListRow>
      ) : (
        <ListRow icon={<IconPlate icon="flag-checkered" />} title={t("stages.end")} subtitle={arrival} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ day: { gap: SPACE.md, padding: SPACE.lg }, date: { flexGrow: 1 } });
