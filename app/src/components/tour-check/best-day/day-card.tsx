import { arrivalAfter } from "@gratweg/core/places/reach-in-time";
import type { RatedStart } from "@gratweg/core/tour-check/best-day";
import { doubtAbout } from "@gratweg/core/tour-check/deadline";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Badge } from "@/components/display/badge";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useCheckWording } from "@/hooks/tour-check/useCheckWording";
import type { FindingWords } from "@/hooks/tour-check/useFindingLines";
import { useTheme } from "@/hooks/useTheme";
import { dotted } from "@/utils/tour-check/finding-line";
import { deadlineWords, marginWords } from "@/utils/tour-check/turn-back-words";
import { LevelMark } from "../level-mark";

interface Props {
  start: RatedStart;
  wordsOf: FindingWords;
  isBest: boolean;
  onPress: () => void;
}

export function DayCard({ start, wordsOf, isBest, onPress }: Props): ReactElement {
  const wording = useCheckWording();
  const { t, format } = wording;
  const { colors } = useTheme();
  const { startAt, journey, timeline, findings, days, margin } = start;
  const end = format[days.length > 1 ? "dayAndClock" : "clock"](arrivalAfter(timeline.endAt, 0));
  // The margin below speaks for daylight, lifts and the way home while nothing is wrong with them.
  const lines = findings
    .filter(({ level, topic }) => level !== "ok" || topic === "weather" || topic === "huts")
    .map((finding) => ({ ...wordsOf(finding, days), level: finding.level }));
  const doubts = new Set(
    [...lines, margin?.deadline, { doubt: doubtAbout(journey?.timetables) }].flatMap((each) => each?.doubt ?? []),
  );

  return (
    <Tappable onPress={onPress}>
      <Card style={[styles.card, isBest && { borderColor: colors.primary }]}>
        <View>
          <Row>
            <Text variant="titleLarge" style={styles.fill}>
              {format.day(startAt)}
            </Text>
            {isBest && <Badge tone="good" icon="star" label={t("bestDay.best")} />}
            <Icon name="chevron-right" color={colors.outline} />
          </Row>
          <Text muted>
            {dotted(
              journey ? t("bestDay.leaveHome", { time: format.clock(journey.depart) }) : t("bestDay.ownWay"),
              t("bestDay.onRoute", { start: format.clock(startAt), end }),
            )}
          </Text>
        </View>
        {lines.map(({ level, title }, index) => (
          <Row key={index}>
            <LevelMark level={level} size={24} />
            <Text style={styles.fill}>{title}</Text>
          </Row>
        ))}
        <Row spread wrap gap={SPACE.xs}>
          <Text variant="titleSmall">
            {margin && `${marginWords(wording, margin.marginMin)}: ${deadlineWords(wording, margin.deadline)}`}
          </Text>
          <Text variant="labelSmall" muted>
            {dotted(...[...doubts].map((doubt) => t(`doubt.${doubt}`)))}
          </Text>
        </Row>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm }, fill: { flex: 1 } });
