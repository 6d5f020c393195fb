import { directionSchema } from "@gratweg/core/contract/journeys";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { WithSavedRoute } from "@/components/saved-routes/with-saved-route";
import { DraftOuting } from "./draft-outing";
import { PlaceOuting } from "./place-outing";
import { SavedOuting } from "./saved-outing";

type Props = StaticScreenProps<{ routeId?: string; placeId?: string; direction?: string } | undefined>;

/** There and back for a place, a saved route, or else the planner's draft. */
export function JourneyScreen({ route: { params: { routeId, placeId, direction } = {} } }: Props): ReactElement {
  const opensWith = directionSchema.safeParse(direction).data;
  if (placeId) return <PlaceOuting key={placeId} placeId={placeId} />;
  if (!routeId) return <DraftOuting opensWith={opensWith} />;
  return (
    <WithSavedRoute key={routeId} id={routeId}>
      {(route) => <SavedOuting route={route} opensWith={opensWith} />}
    </WithSavedRoute>
  );
}
