import type { Call, Leg, RideLeg } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { BookingBadge } from "../booking-badge";
import { ClockTime } from "../clock-time";
import { LineBadge } from "../line-badge";
import { Rail } from "./rail";

interface Props {
  ride: RideLeg;
  isFirst: boolean;
  isFinal: boolean;
  showsCalls?: boolean;
}

export function RideSteps({ ride, isFirst, isFinal, showsCalls = false }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const navigation = useNavigation();
  const words = useTransitWords();
  const [isOpen, setOpen] = useState(showsCalls);
  const { calls, booking, operator, phone } = ride;
  const passed = calls.slice(1, -1);
  const facts = [
    words.minutes(minutesUntil(ride.arrive, ride.depart)),
    t("leg.stops", { count: calls.length - 1 }),
    ride.tripName,
  ];

  const stop = (call: Call, above?: Leg["type"], below?: Leg["type"]): ReactElement => (
    <Tappable onPress={() => navigation.navigate("Stop", { id: call.stopId })}>
      <Rail hasDot above={above} below={below} time={<ClockTime time={call.time} isApproximate={ride.isApproximate} />}>
        <Row spread>
          <Text variant="titleSmall" style={styles.shrinking}>
            {call.name}
          </Text>
          <Text variant="labelMedium">{words.platform(call.platform, ride)}</Text>
        </Row>
      </Rail>
    </Tappable>
  );

  const service = (
    <Rail above="ride" below="ride">
      <Row wrap gap={6}>
        <LineBadge service={ride} />
        <Text style={styles.shrinking}>{t("leg.towards", { headsign: ride.headsign })}</Text>
      </Row>
      <Row gap={2}>
        <Text variant="bodySmall" muted>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {passed.length > 0 && <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />}
      </Row>
      {booking && (
        <Row wrap gap={6}>
          <BookingBadge booking={booking} />
          <Text variant="bodySmall" selectable style={styles.shrinking}>
            {[operator, phone].filter(Boolean).join(", ")}
          </Text>
        </Row>
      )}
    </Rail>
  );

  return (
    <>
      {stop(calls[0]!, isFirst ? undefined : "walk", "ride")}
      {passed.length === 0 ? (
        service
      ) : (
        <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
          {service}
        </Tappable>
      )}
      {isOpen &&
        passed.map(({ name, time }, index) => (
          <Rail key={index} above="ride" below="ride" time={<ClockTime time={time} variant="bodySmall" muted />}>
            <Text variant="bodySmall">{name}</Text>
          </Rail>
        ))}
      {stop(calls.at(-1)!, "ride", isFinal ? undefined : "walk")}
    </>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
