import type { Effort, PublicEffort } from "@gratweg/core/contract/efforts";
import { holdsRecord, isListed } from "@gratweg/core/segments/listing";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isOwn, type ActivityProps } from "@/components/activities/detail/activity-props";
import { Button } from "@/components/buttons/button";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import { EffortRow } from "./effort-row";

const FIRST_ROWS = 6;
const MORE_ROWS = 40;

export function SegmentsSection({ activity }: ActivityProps): ReactElement | null {
  const { t } = useTranslation("segments");
  const navigation = useNavigation();
  const [rows, setRows] = useState(FIRST_ROWS);
  const [isUnfolded, setUnfolded] = useState(false);
  const efforts: (Effort | PublicEffort)[] = activity.efforts;
  if (efforts.length === 0) return null;

  const listed = isUnfolded ? efforts : efforts.filter(isListed);
  const own = isOwn(activity) ? activity.efforts.filter(isListed) : [];
  const recordCount = own.filter(holdsRecord).length;
  const [moreCount, foldedCount] = [listed.length - rows, efforts.length - listed.length];

  function showMore(): void {
    if (moreCount <= 0) setUnfolded(true);
    setRows(rows + MORE_ROWS);
  }

  return (
    <Section title={t("title")}>
      {recordCount > 0 && <Notice tone="good" icon="trophy" title={t("list.records", { count: recordCount })} />}
      <Card rows>
        {listed.slice(0, rows).map((effort) => (
          <EffortRow key={effort.id} effort={effort} sport={activity.sport} />
        ))}
        {(moreCount > 0 || foldedCount > 0) && (
          <Button
            kind="text"
            icon="chevron-down"
            label={
              moreCount > 0
                ? t("list.more", { count: Math.min(moreCount, MORE_ROWS) })
                : t("list.folded", { count: foldedCount })
            }
            onPress={showMore}
          />
        )}
      </Card>
      {own.some(({ effortCount }) => effortCount > 1) && (
        <Card rows>
          <ListRow
            icon="play-circle-outline"
            title={t("replay.title")}
            subtitle={t("replay.invitation")}
            onPress={() => navigation.navigate("Rivals", { id: activity.id })}
          />
        </Card>
      )}
    </Section>
  );
}
