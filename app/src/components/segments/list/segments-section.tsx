import type { Effort, PublicEffort } from "@gratweg/core/contract/efforts";
import { holdsRecord, isListed } from "@gratweg/core/segments/listing";
import { group } from "d3-array";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isOwn, type ActivityProps } from "@/components/activities/detail/activity-props";
import { Button } from "@/components/buttons/button";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import { distanceAt } from "@/hooks/activities/useCourse";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { EffortRow } from "./effort-row";

const FIRST_ROWS = 6;
const MORE_ROWS = 40;

export function SegmentsSection({ activity, course }: ActivityProps): ReactElement | null {
  const { t } = useTranslation("segments");

  const words = useSegmentWords();
  const [rows, setRows] = useState(FIRST_ROWS);
  const [isUnfolded, setUnfolded] = useState(false);
  const efforts: (Effort | PublicEffort)[] = activity.efforts;
  if (efforts.length === 0) {
    return isOwn(activity) && activity.distanceM > 0 ? (
      <Section title={t("title")}>
        <Notice tone="neutral" icon="timer-outline" message={t("list.none")} />
      </Section>
    ) : null;
  }

  const listed = isUnfolded ? efforts : efforts.filter(isListed);
  const own = isOwn(activity) ? activity.efforts.filter(isListed) : [];
  const recordCount = own.filter(holdsRecord).length;
  // A button for one more row would take that row's room.
  const shown = listed.length <= rows + 1 ? listed : listed.slice(0, rows);
  const namesakes = group(listed, ({ segment }) => words.name(segment));
  const [moreCount, foldedCount] = [listed.length - shown.length, efforts.length - listed.length];

  function showMore(): void {
    if (moreCount <= 0) setUnfolded(true);
    setRows(rows + MORE_ROWS);
  }

  return (
    <Section title={t("title")}>
      {recordCount > 0 && <Notice tone="good" icon="trophy" title={t("list.records", { count: recordCount })} />}
      <Card rows>
        {shown.map((effort) => (
          <EffortRow
            key={effort.id}
            effort={effort}
            sport={activity.sport}
            afterM={
              namesakes.get(words.name(effort.segment))!.length > 1 ? distanceAt(course, effort.startedAt) : undefined
            }
          />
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
    </Section>
  );
}
