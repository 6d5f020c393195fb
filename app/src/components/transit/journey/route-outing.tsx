import type { Direction, Journey } from "@gratweg/core/contract/journeys";
import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import { meetsRoute, toggleJourney } from "@gratweg/core/transit/journey/chosen";
import { RETURN_MARGIN_MIN, returnTimeOf, walkEndSeenAt } from "@gratweg/core/transit/way-home";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { useTimeline } from "@/hooks/routes/useTimeline";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useSnackbar } from "@/hooks/useSnackbar";
import { OutingView } from "./outing-view";

export interface JourneyChoice {
  journeys: Journey[];
  startAt: string;
}

interface Props {
  plan: RouteContent;
  opensWith?: Direction;
  onChoose: (choice: JourneyChoice) => void;
}

export function RouteOuting({ plan, opensWith, onChoose }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const format = useFormat();
  const snackbar = useSnackbar();
  const timeline = useTimeline(plan);
  const endAt = walkEndSeenAt(timeline.endAt, useNow());
  const isDated = plan.options.startAt !== undefined;
  const journeys = plan.journeys?.filter((journey) => isDated && meetsRoute(journey, plan, timeline)) ?? [];

  /** The way there sets the route's start, and either way fixes a start that was "now". */
  function toggle(journey: Journey): void {
    const next = toggleJourney(journeys, journey);
    const setsStart = journey.direction === "out" && next.includes(journey);
    onChoose({ journeys: next, startAt: setsStart ? journey.arrive : timeline.startAt.toISOString() });
    if (setsStart) snackbar.show(t("choice.startsAt", { time: format.dayAndClock(journey.arrive) }));
  }

  function renderFooter(journey: Journey): ReactElement {
    const isChosen = journeys.some(({ id }) => id === journey.id);
    const isTooEarly = journey.direction === "back" && new Date(journey.depart) < returnTimeOf(timeline.endAt);
    const label = t(isChosen ? "choice.drop" : isTooEarly ? "choice.tooEarly" : "choice.take");
    return (
      <Button
        kind={isChosen ? "secondary" : "primary"}
        label={label}
        disabled={isTooEarly}
        onPress={() => toggle(journey)}
      />
    );
  }

  return (
    <OutingView
      plan={{ ...plan, journeys }}
      opensWith={opensWith}
      renderFooter={renderFooter}
      out={{
        point: { ...plan.geometry[0]!, name: t("journey.routeStart") },
        when: { bound: isDated ? "arriveBy" : "departAt", time: timeline.startAt },
        reason: isDated ? t("when.routeStarts") : undefined,
      }}
      back={{
        point: { ...plan.geometry.at(-1)!, name: t("journey.routeEnd") },
        when: { bound: "departAt", time: returnTimeOf(endAt) },
        reason: endAt > timeline.endAt ? undefined : t("when.afterRoute", { minutes: RETURN_MARGIN_MIN }),
      }}
    />
  );
}
