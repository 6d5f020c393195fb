import type { InputOf } from "@gratweg/core/contract/endpoint";
import { getReplay } from "@gratweg/core/contract/segments";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Screen } from "@/components/layout/screen";
import { QueryState } from "@/components/status/query-state";
import { useSession } from "@/hooks/account/useSession";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { ReplayView } from "./replay-view";

export function ReplayScreen({ route }: StaticScreenProps<InputOf<typeof getReplay>>): ReactElement {
  const { t } = useTranslation("segments");
  const query = useApiQuery(getReplay, useSession() && route.params);
  return (
    <Screen title={t("replay.title")} scroll={!query.data}>
      <SignInGate icon="play-circle-outline" reason={t("signIn")}>
        <QueryState query={query}>{(replay) => <ReplayView replay={replay} />}</QueryState>
      </SignInGate>
    </Screen>
  );
}
