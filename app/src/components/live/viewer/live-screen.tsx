import { getLive, LIVE_HOURS } from "@gratweg/core/contract/live";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { LiveMap } from "./live-map";
import { LivePanel } from "./live-panel";

const POLL_MS = 5000;

const hasEnded = (error: unknown): boolean => error instanceof Refusal && [400, 404].includes(error.status);

/** Where a live link leads, with no account. Nothing of it is stored on the viewer's device. */
export function LiveScreen({ route: { params } }: StaticScreenProps<{ token: string }>): ReactElement {
  const { t } = useTranslation("live");
  const { token } = params;
  const query = useApiQuery(
    getLive,
    { token },
    { staleTime: 0, gcTime: 0, refetchInterval: ({ state }) => !hasEnded(state.error) && POLL_MS },
  );
  const [endedToken, setEndedToken] = useState<string>();
  // A later failure of another kind must not bring the last position back.
  if (hasEnded(query.error) && endedToken !== token) setEndedToken(token);

  return (
    <Screen title={t("title")} scroll={endedToken === token || !query.data}>
      {endedToken === token ? (
        <EmptyNotice icon="access-point-off" title={t("ended")} message={t("endedHint", { hours: LIVE_HOURS })} />
      ) : (
        <QueryState query={query}>
          {(live) => (
            <>
              <LiveMap token={token} live={live} />
              <LivePanel live={live} isUnreachable={query.isError} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
