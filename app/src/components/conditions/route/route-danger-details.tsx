import type { RegionDanger, RouteDanger } from "@gratweg/core/conditions/avalanche";
import { getAvalancheRegion } from "@gratweg/core/contract/avalanche";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { Notice } from "@/components/status/notice";
import { cacheKeys } from "@/constants/cache-keys";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { RegionRow } from "../avalanche/region-row";

interface Props {
  danger: RouteDanger;
  updatedAt: number;
}

export function RouteDangerDetails({ danger, updatedAt }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const words = useConditionWords();
  const { level, isPartial, regions } = danger;
  const message = [isPartial && t("danger.partial"), !level && t("danger.notLow"), t("danger.summerPaths")];

  function open({ region, bulletin }: RegionDanger): void {
    // The route's conditions hold the whole bulletin, so it opens offline too.
    queryClient.setQueryData(cacheKeys.call(getAvalancheRegion, { id: region.id }), region, { updatedAt });
    navigation.navigate("Bulletin", { id: region.id, issuedAt: bulletin?.issuedAt });
  }

  return (
    <>
      <Notice
        tone={level ? "caution" : "neutral"}
        title={words.danger(danger)}
        message={message.filter(Boolean).join(" ")}
      />
      {regions.length > 0 && (
        <Card rows>
          {regions.map((met) => (
            <RegionRow key={met.region.id} name={met.region.name} danger={met} onOpen={() => open(met)} />
          ))}
        </Card>
      )}
    </>
  );
}
