import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import type { RouteProps } from "@/components/saved-routes/route-props";
import { useRouteGuide } from "@/hooks/guidance/useRouteGuide";

/** Has the route's junctions stored, and says whether they are. */
export function GuideBadge({ route }: RouteProps): ReactElement | null {
  const { t } = useTranslation("guidance");
  const { data, isPending } = useRouteGuide(route);
  if (isPending) return null;
  const state = data ? (data.knowsAllJunctions ? "stored" : "partial") : "notStored";
  return <Badge tone={state === "stored" ? "good" : "caution"} icon="sign-direction" label={t(`junctions.${state}`)} />;
}
