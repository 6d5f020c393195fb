import { listRivals } from "@gratweg/core/contract/segments";
import { isListed } from "@gratweg/core/segments/listing";
import { rivalryOf } from "@gratweg/core/segments/rivals";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isOwn, type ActivityProps } from "@/components/activities/detail/activity-props";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { RivalRow } from "./rival-row";

export function RivalsSection({ activity }: ActivityProps): ReactElement | null {
  const { t } = useTranslation("segments");
  const navigation = useNavigation();
  const { id } = activity;
  const hasRivals = isOwn(activity) && activity.efforts.some((effort) => isListed(effort) && effort.effortCount > 1);
  const rivals = useApiQuery(listRivals, hasRivals ? { id } : null).data?.items;
  if (!hasRivals || rivals?.length === 0) return null;
  const { rank, count, picks } = rivalryOf(activity, rivals ?? []);

  return (
    <Section title={t("replay.title")}>
      {count > 1 &&
        (rank === 1 ? (
          <Notice tone="good" icon="trophy" title={t("rivals.best", { total: count })} />
        ) : (
          <Notice tone="neutral" icon="podium" title={t("rivals.rank", { rank, total: count })} />
        ))}
      <Card rows>
        {picks.map(({ reason, rival }) => (
          <RivalRow key={reason} own={activity} rival={rival} reason={t(`rivals.reason.${reason}`)} />
        ))}
        {picks.length !== rivals?.length && (
          <ListRow
            icon="calendar-search"
            title={t("rivals.choose")}
            onPress={() => navigation.navigate("Rivals", { id })}
          />
        )}
      </Card>
    </Section>
  );
}
