import { listPastPredictions } from "@gratweg/core/contract/learned-pace";
import { MIN_GAIN_M } from "@gratweg/core/pace/learning/learned-pace";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { PROFILE_ICONS } from "@/components/routes/route-icons";
import { EmptyNotice } from "@/components/status/empty-notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useSession } from "@/hooks/account/useSession";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";
import { PredictionsCard } from "./predictions-card";

export function PredictionsScreen(): ReactElement {
  const { t } = useTranslation("pace");
  const navigation = useNavigation();
  const format = useFormat();
  const query = useApiQuery(listPastPredictions, useSession() && {}, { keep: true });
  const signed = (minutes: number): string => (minutes > 0 ? "+" : "") + format.duration(minutes);

  return (
    <Screen title={t("predictions.title")}>
      <SignInGate icon="bullseye-arrow" reason={t("predictions.signIn")}>
        <OfflineLabel query={query} />
        <QueryState query={query} skeleton={<SkeletonRows count={5} />}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyNotice
                icon="bullseye-arrow"
                title={t("predictions.none")}
                message={t("howToTeach", { gain: format.height(MIN_GAIN_M) })}
              />
            ) : (
              <>
                <PredictionsCard predictions={items} />
                <Card rows>
                  {items.map(({ activityId, startedAt, profile, movingMin, predictedMin }) => (
                    <ListRow
                      key={activityId}
                      icon={PROFILE_ICONS[profile]}
                      title={format.date(startedAt)}
                      subtitle={t("predictions.row", {
                        said: format.duration(predictedMin),
                        took: format.duration(movingMin),
                      })}
                      value={signed(Math.round(movingMin) - Math.round(predictedMin))}
                      onPress={() => navigation.navigate("Activity", { id: activityId })}
                    />
                  ))}
                </Card>
              </>
            )
          }
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
