import type { Journey, Leg, RideLeg } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { SPACE } from "@/constants/layout";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { ClockTime } from "../clock-time";
import { Rail } from "./rail";
import { RideSteps } from "./ride-steps";
import { WalkStep } from "./walk-step";

interface Props {
  journey: Journey;
  fromName: string;
  toName: string;
  showsCalls?: boolean;
  onShowLeg: (leg: Leg) => void;
}

export function Itinerary({ journey, fromName, toName, showsCalls, onShowLeg }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const words = useTransitWords();
  const { legs } = journey;
  const rides = ridesOf(journey);

  function changeBefore(ride: RideLeg): ReactElement | undefined {
    const before = rides[rides.indexOf(ride) - 1];
    const time = before && words.minutes(minutesUntil(ride.depart, before.arrive));
    return (
      before && (
        <Rail above="walk" below="walk">
          <Text variant="labelMedium" muted>
            {t(ride.staysOnBoard ? "leg.stay" : "leg.change", { time })}
          </Text>
        </Rail>
      )
    );
  }

  return (
    <View role="group" aria-label={t("journey.itinerary")} style={styles.itinerary}>
      {legs[0]?.type === "walk" && (
        <Rail hasDot below="walk" time={<ClockTime time={journey.depart} variant="bodyMedium" />}>
          <Text>{fromName}</Text>
        </Rail>
      )}
      {legs.map((leg, index) =>
        leg.type === "walk" ? (
          <WalkStep key={index} walk={leg} onPress={() => onShowLeg(leg)} />
        ) : (
          <Fragment key={index}>
            {changeBefore(leg)}
            <RideSteps ride={leg} isFirst={index === 0} isFinal={index === legs.length - 1} showsCalls={showsCalls} />
          </Fragment>
        ),
      )}
      {legs.at(-1)?.type === "walk" && (
        <Rail hasDot above="walk" time={<ClockTime time={journey.arrive} variant="bodyMedium" />}>
          <Text>{toName}</Text>
        </Rail>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ itinerary: { paddingVertical: SPACE.sm, paddingRight: SPACE.md } });
