import { listWatches, listWatchRoutes } from "@gratweg/core/contract/watch";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { watchRouteEdit } from "@/atoms/watch-route-edit";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import type { RouteProps } from "@/components/saved-routes/route-props";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePendingEdits } from "@/hooks/offline/useOutbox";
import { useQueueOrTell } from "@/hooks/offline/useQueueOrTell";

export function SendToWatchRow({ route: { id } }: RouteProps): ReactElement {
  const { t } = useTranslation("watch", { keyPrefix: "send" });
  const navigation = useNavigation();
  const queue = useQueueOrTell(watchRouteEdit);
  const lacksWatch = useApiQuery(listWatches, {}, { keep: true }).data?.items.length === 0;
  const sent = useApiQuery(listWatchRoutes, {}, { keep: true }).data?.items;
  const pending = usePendingEdits(watchRouteEdit)
    .filter((edit) => edit.id === id)
    .at(-1);
  const link = lacksWatch ? () => navigation.navigate("WatchLink") : undefined;

  function send(): void {
    void queue({ id, isSent: true });
    link?.();
  }

  if (!(pending?.isSent ?? sent?.some((route) => route.id === id))) {
    return <ListRow icon="watch-export" title={t("title")} subtitle={t("hint")} chevron={false} onPress={send} />;
  }
  return (
    <ListRow
      icon="watch"
      title={t(pending || lacksWatch ? "waiting" : "sent")}
      subtitle={t(lacksWatch ? "linkFirst" : pending ? "waitingHint" : "sentHint")}
      onPress={link}
      action={<IconButton icon="close" label={t("remove")} onPress={() => void queue({ id, isSent: false })} />}
    />
  );
}
