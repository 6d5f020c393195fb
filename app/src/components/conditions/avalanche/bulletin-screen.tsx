import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { getAvalancheRegion } from "@gratweg/core/contract/avalanche";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONDITIONS_REFRESH } from "@/api/conditions";
import { Screen } from "@/components/layout/screen";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useNow } from "@/hooks/useNow";
import { BulletinView } from "./bulletin-view";

/** The bulletin in force, or the issue that a route will meet. */
export function BulletinScreen({ route }: StaticScreenProps<{ id: string; issuedAt?: string }>): ReactElement {
  const { t } = useTranslation("conditions");
  const now = useNow();
  const { id, issuedAt } = route.params;
  const query = useApiQuery(getAvalancheRegion, { id }, { ...CONDITIONS_REFRESH, keep: true });
  return (
    <Screen title={t("bulletin.title")}>
      <OfflineLabel query={query} />
      <QueryState query={query} skeleton={<SkeletonRows count={4} />}>
        {({ name, bulletins }) => (
          <BulletinView
            name={name}
            bulletin={bulletins.find((each) => each.issuedAt === issuedAt) ?? dangerAt(bulletins, now).bulletin!}
          />
        )}
      </QueryState>
    </Screen>
  );
}
