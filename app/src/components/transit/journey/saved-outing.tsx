import type { Direction } from "@gratweg/core/contract/journeys";
import type { ReactElement } from "react";
import type { RouteProps } from "@/components/saved-routes/route-props";
import { useOwnTiming } from "@/hooks/saved-routes/useOwnTiming";
import { useRouteChanges } from "@/hooks/saved-routes/useRouteChanges";
import { RouteOuting, type JourneyChoice } from "./route-outing";

interface Props extends RouteProps {
  opensWith?: Direction;
  Chooser?: typeof RouteOuting;
}

export function SavedOuting({ route, opensWith, Chooser = RouteOuting }: Props): ReactElement {
  const { save } = useRouteChanges();
  const choose = ({ journeys, startAt }: JourneyChoice): void =>
    void save({ ...route, journeys, options: { ...route.options, startAt } }, route.name, route);
  return <Chooser plan={useOwnTiming(route)} opensWith={opensWith} onChoose={choose} />;
}
