import type { PassedSummit } from "@gratweg/core/contract/activities";
import { dayInZone } from "@gratweg/core/time/day";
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
  const { add } = useVisitChanges();
  if (activity.summits.length === 0) return null;

  function renderRow({ id: placeId, name, ele, reachedAt }: PassedSummit): ReactElement {
    const date = dayInZone(new Date(reachedAt), activity.timeZone);
    const isLogged = isOwn(activity) && visits.some((visit) => visit.placeId === placeId && visit.date === date);
    const log = (): void => void add({ placeId, name, ele }, { date, note: "" });
    return (
      <ListRow
        key={placeId}
        icon="image-filter-hdr"
        title={name}
        subtitle={[ele !== null && format.height(ele), format.inZone(activity.timeZone).clock(reachedAt)]
          .filter(Boolean)
          .join(" · ")}
        value={isLogged && <Badge tone="good" icon="check" label={t("summits.logged")} />}
        action={
          isOwn(activity) &&
          !isLogged &&
          !query.isLoading && <Button kind="text" icon="plus" label={t("summits.log")} onPress={log} />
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
