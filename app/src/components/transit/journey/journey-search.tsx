import type { Direction, Journey, JourneyOptions, Leg } from "@gratweg/core/contract/journeys";
import { pointsOf } from "@gratweg/core/transit/journey/chosen";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { Row } from "@/components/layout/row";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { SPACE } from "@/constants/layout";
import { inOrder, useJourneys, type When } from "@/hooks/transit/useJourneys";
import type { TransitQuery } from "@/hooks/transit/useOrSnapshot";
import { useStateFor } from "@/hooks/transit/useStateFor";
import { TimetableCredits } from "../timetable-credits";
import { Itinerary } from "./itinerary";
import { JourneyCard } from "./journey-card";
import { JourneyMap } from "./journey-map";
import type { NamedPoint, Outing } from "./outing";
import { SearchNotices } from "./search-notices";
import { WayHomeCard } from "./way-home-card";

const SIDES = [
  ["earlier", "arrow-up"],
  ["later", "arrow-down"],
] as const;

interface Props extends Pick<Outing, "plan" | "renderFooter"> {
  direction: Direction;
  from: NamedPoint;
  to: NamedPoint;
  when: When;
  /** Changes when the user asks for something else. */
  searchKey: string;
  /** Given for the way back. */
  wayHome?: TransitQuery<JourneyOptions>;
  /** The rows that set the search. */
  children: ReactNode;
}

export function JourneySearch({
  direction,
  from,
  to,
  when,
  searchKey,
  wayHome,
  plan,
  renderFooter,
  children,
}: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { query, journeys: found, extend, extending } = useJourneys({ from, to, direction }, when, searchKey);
  const [picked, setPicked] = useStateFor<{ journey: Journey; isOpen: boolean; leg?: Leg }>(searchKey);
  const [pinned, setPinned] = useStateFor<Journey>(searchKey);

  const chosen = plan?.journeys?.find((journey) => journey.direction === direction);
  const listed = inOrder([...found, ...(chosen ? [chosen] : [])]);
  // One picked from the card above stands right beneath it, where the user is looking.
  const journeys = pinned ? [pinned, ...listed.filter(({ id }) => id !== pinned.id)] : listed;
  const shown =
    picked?.journey ?? chosen ?? found.at(when.bound === "departAt" ? 0 : -1) ?? wayHome?.data?.last ?? undefined;
  const legs = picked?.leg ? [picked.leg] : shown?.legs;
  const options = query.data ?? wayHome?.data;
  const timetables = [options, ...journeys].flatMap((part) => part?.timetables ?? []);
  const isOpen = ({ id }: Journey): boolean => picked?.isOpen === true && picked.journey.id === id;

  function pin(journey: Journey): void {
    setPinned(journey);
    setPicked({ journey, isOpen: true });
  }

  return (
    <JourneyMap contentKey={direction} journey={shown} plan={plan} focus={legs?.flatMap(pointsOf) ?? [from, to]}>
      {children}
      {wayHome?.data && !wayHome.data.problem && (
        <WayHomeCard options={wayHome.data} readyAt={when.time} onPress={pin} />
      )}
      {options && (
        <SearchNotices
          {...options}
          timetables={timetables}
          at={when.time}
          isEmpty={query.isSuccess && found.length === 0}
        />
      )}
      <OfflineLabel query={query.data || !wayHome ? query : wayHome} />
      <View role="list" style={styles.list}>
        {journeys.map((journey) => (
          <JourneyCard
            key={journey.id}
            journey={journey}
            isShown={journey.id === shown?.id}
            isOpen={isOpen(journey)}
            isChosen={journey.id === chosen?.id}
            isLast={journey.id === wayHome?.data?.last?.id}
            onPress={() => setPicked({ journey, isOpen: !isOpen(journey) })}
          >
            <View>
              <Itinerary
                journey={journey}
                fromName={from.name}
                toName={to.name}
                onShowLeg={(leg) => setPicked({ journey, isOpen: true, leg })}
              />
              <View style={styles.footer}>{renderFooter(journey)}</View>
            </View>
          </JourneyCard>
        ))}
      </View>
      <QueryState query={query} compact skeleton={<SkeletonRows />}>
        {({ problem }) =>
          !problem && (
            <Row>
              {SIDES.map(([side, icon]) => (
                <Button
                  key={side}
                  kind="secondary"
                  icon={icon}
                  label={t(`journey.${side}`)}
                  busy={extending === side}
                  onPress={() => extend(side)}
                  style={styles.more}
                />
              ))}
            </Row>
          )
        }
      </QueryState>
      <TimetableCredits timetables={timetables} />
    </JourneyMap>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  more: { flex: 1 },
});
