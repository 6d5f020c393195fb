import type { CarFreeSummit } from "@gratweg/core/contract/car-free";
import type { Journey } from "@gratweg/core/contract/journeys";
import { COMFORTABLE_MARGIN_MIN } from "@gratweg/core/places/reach-in-time";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/display/badge";
import { Text } from "@/components/display/text";
import { SummitRow } from "@/components/reachability/summit-row";
import { BookingBadge } from "@/components/transit/booking-badge";
import { SPACE } from "@/constants/layout";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { RidesLine } from "./rides-line";

interface Props {
  summit: CarFreeSummit;
  journeys: [out: Journey, back: Journey];
  onPress: () => void;
}

export function OutingRow({ summit, journeys, onPress }: Props): ReactElement {
  const { t } = useTranslation("carFree");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const [out, back] = journeys;
  const { marginMin, durationMin, startAt, endAt } = summit;
  const badges = (
    <>
      <Badge
        icon="timer-sand"
        tone={marginMin < COMFORTABLE_MARGIN_MIN ? "caution" : "neutral"}
        label={t("margin", { time: format.duration(Math.floor(marginMin)) })}
      />
      {journeys.flatMap(ridesOf).some(({ booking }) => booking === "bookAhead") && <BookingBadge booking="bookAhead" />}
    </>
  );
  return (
    <SummitRow summit={summit} badges={badges} onPress={onPress}>
      <View style={styles.day}>
        <Text variant="labelLarge">
          {t("doorToDoor", { from: clockOrDay(new Date(out.depart)), to: format.clock(back.arrive) })}
        </Text>
        <RidesLine journey={out} />
        <Text variant="bodySmall">
          {t("walk", {
            duration: format.duration(durationMin),
            from: format.clock(startAt),
            to: format.clock(roundToNearestMinutes(endAt)),
          })}
        </Text>
        <RidesLine journey={back} />
      </View>
    </SummitRow>
  );
}

const styles = StyleSheet.create({ day: { gap: SPACE.xs, marginTop: 2 } });
