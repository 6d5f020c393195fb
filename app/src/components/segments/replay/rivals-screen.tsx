import { listRivals } from "@gratweg/core/contract/segments";
import { isSameTour } from "@gratweg/core/segments/rivals";
import type { StaticScreenProps } from "@react-navigation/native";
import { groups } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { Section } from "@/components/layout/section";
import { EmptyNotice } from "@/components/status/empty-notice";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useSession } from "@/hooks/account/useSession";
import { useActivity } from "@/hooks/activities/useActivity";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { RivalRow } from "./rival-row";

export function RivalsScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation("segments");
  const { id } = route.params;
  const activity = useActivity(id);
  const query = useApiQuery(listRivals, useSession() && { id });

  return (
    <Screen title={t("rivals.title")}>
      <SignInGate icon="play-circle-outline" reason={t("signIn")}>
        <QueryState query={activity}>
          {(own) => (
            <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
              {({ items }) =>
                !own || items.length === 0 ? (
                  <EmptyNotice icon="play-circle-outline" title={t("rivals.none")} message={t("rivals.noneHint")} />
                ) : (
                  groups(items, (rival) => isSameTour(own, rival))
                    .sort(([isSame]) => (isSame ? -1 : 1))
                    .map(([isSame, rivals]) => (
                      <Section key={String(isSame)} title={t(isSame ? "rivals.same" : "rivals.part")}>
                        <Card rows>
                          {rivals.map((rival) => (
                            <RivalRow key={rival.activityId} own={own} rival={rival} />
                          ))}
                        </Card>
                      </Section>
                    ))
                )
              }
            </QueryState>
          )}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
