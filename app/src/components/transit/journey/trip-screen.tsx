import { followDeparture, type Leg } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { pointsOf } from "@gratweg/core/transit/journey/chosen";
import type { StaticScreenProps } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { walkerAtom } from "@/atoms/transit/walker-atom";
import { Badge } from "@/components/display/badge";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { Screen } from "@/components/layout/screen";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOrigin } from "@/hooks/places/useOrigin";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useNow } from "@/hooks/useNow";
import { usePreferences } from "@/hooks/usePreferences";
import { TimetableCredits } from "../timetable-credits";
import { TimetableNotices } from "../timetable-notices";
import { Itinerary } from "./itinerary";
import { JourneyMap } from "./journey-map";

type Props = StaticScreenProps<{ stopId: string; time: string; line: string; headsign: string }>;

export function TripScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { home } = usePreferences();
  const words = useTransitWords();
  const now = useNow();
  // As it was on opening: on board, the position moves with the bus.
  const [origin] = useState(useOrigin());
  const [leg, setLeg] = useState<Leg>();
  const from = origin?.kind === "centre" ? undefined : origin?.waypoint;
  const request = { ...params, ...useAtomValue(walkerAtom), from, to: home ?? undefined };
  const query = useApiQuery(followDeparture, request, { keep: true });

  return (
    <Screen title={t("trip.title")} scroll={false}>
      <QueryState query={query}>
        {(journey) => (
          <JourneyMap journey={journey} focus={(leg ? [leg] : journey.legs).flatMap(pointsOf)}>
            <Row wrap>
              <Badge tone="info" label={words.day(params.time, now) ?? t("today")} />
              {journey.legs[0]?.type === "walk" && minutesUntil(journey.depart, now) < 0 && (
                <Badge tone="danger" icon="walk" label={t("trip.tooLate")} />
              )}
            </Row>
            <TimetableNotices timetables={journey.timetables} at={journey.depart} />
            <OfflineLabel query={query} />
            <Card rows>
              <Itinerary
                journey={journey}
                fromName={from?.name ?? t("journey.here")}
                toName={home?.name ?? ""}
                showsCalls
                onShowLeg={(tapped) => setLeg(tapped === leg ? undefined : tapped)}
              />
            </Card>
            <TimetableCredits timetables={journey.timetables} />
          </JourneyMap>
        )}
      </QueryState>
    </Screen>
  );
}
