import type { PassedSummit } from "@gratweg/core/contract/activities";
import { unloggedSummits } from "@gratweg/core/places/summit-log";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Badge } from "@/components/display/badge";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { useFormat } from "@/hooks/useFormat";
import { useVisitChanges } from "@/hooks/visits/useVisitChanges";
import { useVisits } from "@/hooks/visits/useVisits";
import { isOwn, type ActivityProps } from "./activity-props";

export function SummitsSection({ activity }: ActivityProps): ReactElement | null {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const format = useFormat();
  const { visits, query } = useVisits();
  const { addPassed } = useVisitChanges();
  if (activity.summits.length === 0) return null;

  const unlogged = unloggedSummits([activity], visits);

  function renderRow({ id: placeId, name, ele, reachedAt }: PassedSummit): ReactElement {
    const missing = unlogged.find((visit) => visit.placeId === placeId);
    return (
      <ListRow
        key={placeId}
        icon="image-filter-hdr"
        title={name}
        subtitle={[ele !== null && format.height(ele), format.inZone(activity.timeZone).clock(reachedAt)]
          .filter(Boolean)
          .join(" · ")}
        value={isOwn(activity) && !missing && <Badge tone="good" icon="check" label={t("summits.logged")} />}
        action={
          isOwn(activity) &&
          missing &&
          !query.isLoading && (
            <Button kind="text" icon="plus" label={t("summits.log")} onPress={() => void addPassed([missing])} />
          )
        }
        onPress={() => navigation.navigate("Place", { id: placeId })}
      />
    );
  }

  return (
    <Section title={t("summits.title")}>
      <Card rows>{activity.summits.map(renderRow)}</Card>
    </Section>
  );
}
