import type { RouteHead } from "@gratweg/core/contract/saved-routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { useIsUnsynced } from "@/hooks/saved-routes/useSavedRoutes";
import { useDebounced } from "@/hooks/useDebounced";

/** With a connection an edit has synced sooner, and its badge would only flicker. */
const UNSYNCED_AFTER_MS = 1000;

interface Props {
  route: RouteHead;
}

export function RouteBadges({ route: { id, state, visibility, conflictOf } }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const isUnsynced = useIsUnsynced(id);
  const isWaiting = useDebounced(isUnsynced, UNSYNCED_AFTER_MS) && isUnsynced;
  return (
    <>
      {state === "navigating" && <Badge tone="info" icon="navigation-variant" label={t("state.navigating")} />}
      {state === "completed" && <Badge tone="good" icon="check" label={t("state.completed")} />}
      {visibility === "public" && <Badge tone="info" icon="link-variant" label={t("visibility.public")} />}
      {conflictOf && <Badge tone="caution" icon="call-split" label={t("conflict.badge")} />}
      {isWaiting && <Badge icon="cloud-upload-outline" label={t("unsynced")} />}
    </>
  );
}
