import { listRivals } from "@gratweg/core/contract/segments";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { groups } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { Section } from "@/components/layout/section";
import { EmptyState } from "@/components/status/empty-state";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useSession } from "@/hooks/account/useSession";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";

const SAME_WAY_FROM_SHARE = 0.85;

export function RivalsScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation("segments");
  const navigation = useNavigation();
  const format = useFormat();
  const { id } = route.params;
  const query = useApiQuery(listRivals, useSession() && { id });

  return (
    <Screen title={t("rivals.title")}>
      <SignInGate icon="play-circle-outline" reason={t("signIn")}>
        <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon="play-circle-outline" title={t("rivals.none")} message={t("rivals.noneHint")} />
            ) : (
              groups(items, ({ share }) => share >= SAME_WAY_FROM_SHARE)
                .sort(([isSame]) => (isSame ? -1 : 1))
                .map(([isSame, rivals]) => (
                  <Section key={String(isSame)} title={t(isSame ? "rivals.same" : "rivals.part")}>
                    <Card rows>
                      {rivals.map(({ activityId, name, startedAt, elapsedSeconds, share }) => (
                        <ListRow
                          key={activityId}
                          icon="play-circle-outline"
                          title={format.date(startedAt)}
                          subtitle={
                            isSame ? name : `${name} · ${t("rivals.share", { percent: format.number(share * 100) })}`
                          }
                          value={isSame && format.duration(elapsedSeconds / 60)}
                          onPress={() => navigation.navigate("Replay", { id, rivalId: activityId })}
                        />
                      ))}
                    </Card>
                  </Section>
                ))
            )
          }
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
