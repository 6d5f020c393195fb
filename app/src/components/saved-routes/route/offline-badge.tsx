import { useSetAtom } from "jotai";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { keepMapAtom } from "@/atoms/offline/offline-maps-atom";
import { Badge } from "@/components/display/badge";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useOfflineMap } from "@/hooks/offline/useOfflineMap";
import type { RouteProps } from "../route-props";

/** Has the map along the route stored, and says whether it is. */
export function OfflineBadge({ route: { id, geometry } }: RouteProps): ReactElement {
  const { t } = useTranslation("routes");
  const keepMap = useSetAtom(keepMapAtom);
  const isOnline = useIsConnected();
  useEffect(() => keepMap(id, geometry), [keepMap, id, geometry]);

  if (useOfflineMap(id) === "stored") return <Badge tone="good" icon="cellphone-check" label={t("offline.stored")} />;
  return <Badge tone={isOnline ? "neutral" : "caution"} icon="cellphone-arrow-down" label={t("offline.waiting")} />;
}
