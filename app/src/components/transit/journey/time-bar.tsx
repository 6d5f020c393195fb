import type { Journey, Leg } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useTheme } from "@/hooks/useTheme";
import { ClockTime } from "../clock-time";

interface Props {
  journey: Journey;
}

/** From getting on to getting off, to scale, with a ring at each change and the walks at its ends. */
export function TimeBar({ journey }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const words = useTransitWords();
  const ink = useTheme().colors.onSurface;
  const rides = ridesOf(journey);
  const [first, final] = [rides[0], rides.at(-1)!];

  function walk(leg: Leg): ReactElement | null {
    const minutes = minutesUntil(leg.arrive, leg.depart);
    return leg.type === "ride" ? null : (
      <Row gap={0} role="img" aria-label={t("leg.walk", { time: words.minutes(minutes) })}>
        <Icon name="walk" size={16} />
        <Text variant="bodySmall" muted>{`${minutes}′`}</Text>
      </Row>
    );
  }
  const dot = (isEnd: boolean): ReactElement => (
    <View style={[styles.dot, { borderColor: ink }, isEnd && { backgroundColor: ink }]} />
  );

  return (
    <Row gap={6}>
      {walk(journey.legs[0]!)}
      <ClockTime variant="titleLarge" time={first.depart} isApproximate={first.isApproximate} />
      <Row gap={0} style={styles.bar}>
        {rides.map(({ depart, arrive }, index) => (
          <Fragment key={index}>
            {dot(index === 0)}
            <View style={[styles.ride, { backgroundColor: ink, flexGrow: 1 + minutesUntil(arrive, depart) }]} />
          </Fragment>
        ))}
        {dot(true)}
      </Row>
      <ClockTime variant="titleLarge" time={final.arrive} isApproximate={final.isApproximate} />
      {walk(journey.legs.at(-1)!)}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, overflow: "hidden" },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
  ride: { height: 1.5 },
});
