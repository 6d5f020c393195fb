import type { Journey } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Badge } from "@/components/display/badge";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import { BookingBadge } from "../booking-badge";
import { LineBadge } from "../line-badge";
import { TimeBar } from "./time-bar";

interface Props {
  journey: Journey;
  /** It is the one on the map. */
  isShown: boolean;
  isOpen: boolean;
  isChosen: boolean;
  isLast: boolean;
  onPress: () => void;
  /** Its details, while it is open. */
  children: ReactNode;
}

export function JourneyCard({ journey, isShown, isOpen, isChosen, isLast, onPress, children }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { tones } = useTheme();
  const words = useTransitWords();
  const rides = ridesOf(journey);
  const now = useNow();
  const day = words.day(rides[0].depart, now);
  const facts = [
    t("journey.ride", { time: words.minutes(journey.rideMin) }),
    journey.changes === 0 ? t("journey.direct") : t("journey.changes", { count: journey.changes }),
    journey.legs.length > 1 &&
      t("journey.total", { time: words.minutes(minutesUntil(journey.arrive, journey.depart)) }),
  ];
  return (
    <Card rows role="listitem" style={isShown && { borderColor: tones.info.text }}>
      <Tappable aria-expanded={isOpen} onPress={() => onPress()} style={styles.summary}>
        <Row>
          <Row wrap gap={SPACE.xs} style={styles.half}>
            {rides.map((ride, index) => (
              <LineBadge key={index} service={ride} />
            ))}
            {day && <Badge tone="info" label={day} />}
            {minutesUntil(rides[0].depart, now) < 0 && <Badge tone="danger" label={t("journey.hasLeft")} />}
            {isLast && <Badge tone="info" icon="weather-night" label={t("board.isLast")} />}
            {isChosen && <Badge tone="good" icon="check" label={t("choice.chosen")} />}
            {rides.some(({ booking }) => booking === "bookAhead") && <BookingBadge booking="bookAhead" />}
          </Row>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
        </Row>
        <TimeBar journey={journey} />
        <Row style={styles.stops}>
          <Text style={styles.half}>{rides[0].calls[0]!.name}</Text>
          <Text style={[styles.half, styles.end]}>{rides.at(-1)!.calls.at(-1)!.name}</Text>
        </Row>
        <Text variant="bodySmall" muted>
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </Tappable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, padding: SPACE.md },
  stops: { alignItems: "flex-start", marginTop: -SPACE.xs },
  half: { flex: 1 },
  end: { textAlign: "right" },
});
