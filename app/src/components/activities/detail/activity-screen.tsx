import { Refusal } from "@gratweg/core/contract/refusal";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { useOpenSignIn } from "@/hooks/account/useOpenSignIn";
import { useSession } from "@/hooks/account/useSession";
import { useActivity } from "@/hooks/activities/useActivity";
import { isOwn } from "./activity-props";
import { ActivityView } from "./activity-view";
import { EditButton } from "./edit-button";

/** Also where a public activity's link leads, with no account. */
export function ActivityScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation(["activities", "account"]);
  const session = useSession();
  const signIn = { label: t("account:signIn"), onPress: useOpenSignIn() };
  const query = useActivity(params.id);
  const isGone = query.data === null || (query.error instanceof Refusal && [400, 404].includes(query.error.status));
  const own = !isGone && query.data && isOwn(query.data) ? query.data : null;
  return (
    <Screen title={t("detail.title")} scroll={isGone || !query.data} actions={own && <EditButton activity={own} />}>
      {isGone ? (
        <EmptyNotice
          icon="lock-outline"
          title={t("detail.gone")}
          message={t(session ? "detail.goneHint" : "detail.goneSignIn")}
          action={session ? undefined : signIn}
        />
      ) : (
        <QueryState query={query} offlineHint={t("detail.notKept")}>
          {(activity) => activity && <ActivityView key={activity.id} activity={activity} />}
        </QueryState>
      )}
    </Screen>
  );
}
