import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { WithSavedRoute } from "@/components/saved-routes/with-saved-route";
import { DraftOuting } from "@/components/transit/journey/draft-outing";
import { SavedOuting } from "@/components/transit/journey/saved-outing";
import { DayRanking } from "./day-ranking";

type Props = StaticScreenProps<{ routeId?: string } | undefined>;

/** For a saved route, or else the planner's draft. */
export function BestDayScreen({ route: { params: { routeId } = {} } }: Props): ReactElement {
  if (!routeId) return <DraftOuting Chooser={DayRanking} />;
  return <WithSavedRoute id={routeId}>{(route) => <SavedOuting route={route} Chooser={DayRanking} />}</WithSavedRoute>;
}
