import { listWatches } from "@gratweg/core/contract/watch";
import { useNavigation } from "@react-navigation/native";
import { watchRouteEdit } from "@/atoms/watch-route-edit";
import { useSession } from "../account/useSession";
import { useApiQuery } from "../api/useApiQuery";
import { useQueueOrTell } from "../offline/useQueueOrTell";

interface SendToWatch {
  /** Goes on to linking a watch if there is none. */
  send: (routeId: string) => void;
  takeBack: (routeId: string) => void;
  /** Given while no watch is linked. */
  link?: () => void;
}

export function useSendToWatch(): SendToWatch {
  const navigation = useNavigation();
  const queue = useQueueOrTell(watchRouteEdit);
  const watches = useApiQuery(listWatches, useSession() ? {} : null, { keep: true });
  const link = watches.data?.items.length === 0 ? () => navigation.navigate("WatchLink") : undefined;
  return {
    send(id) {
      void queue({ id, isSent: true });
      link?.();
    },
    takeBack: (id) => void queue({ id, isSent: false }),
    link,
  };
}
