import { requestCode, verifyCode } from "@gratweg/core/contract/account";
import type { InputOf } from "@gratweg/core/contract/endpoint";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useStore } from "jotai";
import { sendFarewells } from "@/atoms/account/farewells";
import { beginSession } from "@/atoms/account/sign-in";
import { languageAtom } from "@/atoms/preferences-atom";
import { useServices } from "../useServices";

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const store = useStore();
  const { api } = useServices();
  return useMutation({
    async mutationFn(email) {
      // A deletion that is still waiting would otherwise strike the account that is about to be opened.
      await sendFarewells(store);
      await api.call(requestCode, { email, language: store.get(languageAtom) });
    },
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, InputOf<typeof verifyCode>> {
  const store = useStore();
  const { api } = useServices();
  return useMutation({ mutationFn: async (input) => beginSession(store, await api.call(verifyCode, input)) });
}
