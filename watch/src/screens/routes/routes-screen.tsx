import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { savedRoutesAtom } from "@/atoms/saved-routes/saved-routes-atom";
import { PROFILE_ICONS } from "@/components/routes/route-icons";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useFormat } from "@/hooks/useFormat";
import { describeError } from "@/utils/describe-error";
import { receiveRoutesQuery } from "../../atoms/receive-routes";
import { useScreens } from "../../hooks/useScreens";
import { Line } from "../../kit/line";
import { Page } from "../../kit/page";
import { Pill } from "../../kit/pill";

const ASK_EVERY_MS = 3000;

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const format = useFormat();
  const { open } = useScreens();
  const isOnline = useIsConnected();
  const routes = useAtomValue(savedRoutesAtom);
  const { error } = useQuery({
    ...receiveRoutesQuery(useStore()),
    staleTime: 0,
    refetchInterval: isOnline && ASK_EVERY_MS,
  });
  return (
    <Page title={t("menu.routes")}>
      {routes.length === 0 && <Line>{t("routes.none")}</Line>}
      {routes.map(({ id, name, profile, distanceM, ascentM }) => (
        <Pill
          key={id}
          icon={PROFILE_ICONS[profile]}
          label={name}
          note={`${format.distance(distanceM)} ↑${format.height(ascentM)}`}
          onPress={() => open({ name: "route", id })}
        />
      ))}
      <Line muted>{isOnline ? error && describeError(error) : t("routes.offline")}</Line>
    </Page>
  );
}
