import { getEscapeKit } from "@gratweg/core/contract/escape";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KIT_MAX_AGE_MS } from "@/atoms/escape/keep-kits";
import { renewKit, storedKitsAtom } from "@/atoms/escape/stored-kits";
import { Badge } from "@/components/display/badge";
import type { RouteProps } from "@/components/saved-routes/route-props";
import { cacheKeys } from "@/constants/cache-keys";

/** Has the route's escape kit stored or renewed, and says whether it is there. */
export function EscapeBadge({ route }: RouteProps): ReactElement | null {
  const { t } = useTranslation("escape");
  const store = useStore();
  const key = route.contentVersion;
  const isStored = key in useAtomValue(storedKitsAtom);
  const { isPending } = useQuery({
    queryKey: [...cacheKeys.endpoint(getEscapeKit), "renewal", key],
    queryFn: () =>
      renewKit(store, { key, loadPlan: () => Promise.resolve(route) }, KIT_MAX_AGE_MS.inUse).then(() => null),
  });
  if (isPending && !isStored) return null;
  return (
    <Badge tone={isStored ? "good" : "caution"} icon="exit-run" label={t(isStored ? "kit.stored" : "kit.notStored")} />
  );
}
