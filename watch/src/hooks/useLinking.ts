import { getMe, type User } from "@gratweg/core/contract/account";
import type { ApiClient } from "@gratweg/core/contract/client";
import { Refusal } from "@gratweg/core/contract/refusal";
import { LINK_CODE_VALID_MIN, MAX_WATCH_NAME_LENGTH, requestLinkCode } from "@gratweg/core/contract/watch";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useStore } from "jotai";
import { Platform } from "react-native";
import { farewellsAtom } from "@/atoms/account/farewells";
import { beginSession } from "@/atoms/account/sign-in";
import { DEFAULT_PREFERENCES, preferencesAtom } from "@/atoms/preferences-atom";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";

const ASK_EVERY_MS = 2000;
const queryKey = ["linking"];

interface Linking {
  code: string;
  token: string;
  /** By the watch's own clock, which may differ from the server's. */
  renewAt: number;
  /** Who has entered the code. */
  user: User | null;
}

interface Linker {
  query: UseQueryResult<Linking>;
  accept: (token: string, user: User) => void;
  decline: (token: string) => void;
}

async function newLinking(api: ApiClient, now: number): Promise<Linking> {
  const name = Platform.OS === "android" ? Platform.constants.Model.slice(0, MAX_WATCH_NAME_LENGTH) : "Wear OS";
  const { code, token } = await api.call(requestLinkCode, { name });
  return { code, token, renewAt: now + LINK_CODE_VALID_MIN * millisecondsInMinute, user: null };
}

/** A code that has run out is asked about once more: it may have been entered while the screen was off. */
async function advance(api: ApiClient, linking: Linking | undefined, now: number): Promise<Linking> {
  if (!linking) return newLinking(api, now);
  try {
    return { ...linking, user: await api.call(getMe, {}, { token: linking.token }) };
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 401)) throw error;
    return now < linking.renewAt && !linking.user ? linking : newLinking(api, now);
  }
}

export function useLinking(): Linker {
  const store = useStore();
  const queryClient = useQueryClient();
  const { api, clock } = useServices();
  const { showError } = useSnackbar();
  const query = useQuery({
    queryKey,
    queryFn: () => advance(api, queryClient.getQueryData<Linking>(queryKey), clock.now().getTime()),
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
  });

  return {
    query,
    accept(token, user) {
      // A watch takes its settings from the account, and has none to offer it.
      store.set(preferencesAtom, DEFAULT_PREFERENCES);
      beginSession(store, { token, user }).catch(showError);
    },
    decline(token) {
      store.set(farewellsAtom, (others) => [...others, { call: "signOut", token }]).catch(showError);
      void queryClient.resetQueries({ queryKey });
    },
  };
}
