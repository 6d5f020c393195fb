import { listWatchRoutes } from "@gratweg/core/contract/watch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { watchRouteEdit } from "@/atoms/watch-route-edit";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import type { RouteProps } from "@/components/saved-routes/route-props";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePendingEdits } from "@/hooks/offline/useOutbox";
import { useSendToWatch } from "@/hooks/saved-routes/useSendToWatch";

export function SendOffer({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "send" });
  return <ListRow icon="watch-export" title={t("title")} subtitle={t("hint")} chevron={false} onPress={onPress} />;
}

export function SendToWatchRow({ route: { id } }: RouteProps): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "send" });
  const { send, takeBack, link } = useSendToWatch();
  const lacksWatch = link !== undefined;
  const sent = useApiQuery(listWatchRoutes, {}, { keep: true }).data?.items;
  const pending = usePendingEdits(watchRouteEdit)
    .filter((edit) => edit.id === id)
    .at(-1);

  if (!(pending?.isSent ?? sent?.some((route) => route.id === id))) {
    return <SendOffer onPress={() => send(id)} />;
  }
  return (
    <ListRow
      icon="watch"
      title={t(pending || lacksWatch ? "waiting" : "sent")}
      subtitle={t(lacksWatch ? "linkFirst" : pending ? "waitingHint" : "sentHint")}
      onPress={link}
      action={<IconButton icon="close" label={t("remove")} onPress={() => takeBack(id)} />}
    />
  );
}
