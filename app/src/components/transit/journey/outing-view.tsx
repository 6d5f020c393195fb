import { directionSchema, type Direction } from "@gratweg/core/contract/journeys";
import { secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import { hashKey } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Card } from "@/components/layout/card";
import { Screen, screenContent } from "@/components/layout/screen";
import { OriginRow } from "@/components/places/origin-row";
import { NoHome } from "@/components/transit/no-home";
import { SPACE } from "@/constants/layout";
import type { When } from "@/hooks/transit/useJourneys";
import { useWayHome } from "@/hooks/transit/useWayHome";
import { usePreferences } from "@/hooks/usePreferences";
import { HomeRow } from "../home-row";
import { JourneySearch } from "./journey-search";
import type { Outing } from "./outing";
import { WhenRow } from "./when-row";

interface Props extends Outing {
  opensWith?: Direction;
}

export function OutingView({ out, back, origin, opensWith = "out", ...shared }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { home } = usePreferences();
  const [direction, setDirection] = useState(opensWith);
  const [ownTimes, setOwnTimes] = useState<Partial<Record<Direction, When>>>({});
  const isOut = direction === "out";
  const meeting = isOut ? out : back;
  const when = ownTimes[direction] ?? meeting.when;
  const wayHome = useWayHome(back.point, travelDayOf(secondsOf((ownTimes.back ?? back.when).time)));
  const base = isOut && origin ? { ...origin.waypoint, name: origin.waypoint.name ?? t("journey.here") } : home;
  const choices = directionSchema.options.map((value) => ({ value, label: t(`journey.${value}`) }));

  return (
    <Screen title={t("journey.title")} scroll={false}>
      <View style={[screenContent, styles.tabs]}>
        <SegmentedChoice label={t("journey.direction")} choices={choices} value={direction} onChange={setDirection} />
      </View>
      {base ? (
        <JourneySearch
          {...shared}
          direction={direction}
          from={isOut ? base : meeting.point}
          to={isOut ? meeting.point : base}
          when={when}
          wayHome={isOut ? undefined : wayHome}
          searchKey={hashKey([direction, base, ownTimes[direction], shared.plan?.options.startAt])}
        >
          <Card rows>
            {isOut && origin ? (
              <OriginRow origin={origin} subtitle="" />
            ) : (
              <HomeRow title={t(isOut ? "home.from" : "home.to", { name: base.name })} />
            )}
            <WhenRow
              when={when}
              subtitle={ownTimes[direction] ? undefined : meeting.reason}
              onChange={(changed) => setOwnTimes({ ...ownTimes, [direction]: changed })}
            />
          </Card>
        </JourneySearch>
      ) : (
        <NoHome />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { flexGrow: 0, paddingTop: 0, paddingBottom: SPACE.sm } });
