import type { Sport } from "@gratweg/core/contract/activities";
import type { Attempt } from "@gratweg/core/contract/efforts";
import { listSegmentEfforts, type SegmentDetail } from "@gratweg/core/contract/segments";
import { mergeAttempts } from "@gratweg/core/segments/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiPages } from "@/hooks/api/useApiPages";
import { AttemptRow } from "./attempt-row";
import { ProgressCard } from "./progress-card";

const PAGE = 50;

interface Props {
  segment: SegmentDetail;
  sport: Sport;
  opened?: Pick<Attempt, "id" | "activityId">;
}

export function SegmentHistory({ segment, sport, opened }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const query = useApiPages(listSegmentEfforts, { id: segment.id, sport, limit: PAGE }, { keep: true });
  const known = mergeAttempts(segment.highlights, query.data ?? []);
  const own = opened ?? known.at(-1)!;

  return (
    <>
      <ProgressCard segment={segment} attempts={known} openedId={opened?.id} />
      <Section title={t("efforts", { count: segment.best.effortCount })}>
        <QueryState query={query} compact skeleton={<SkeletonRows count={3} />}>
          {(attempts) => (
            <Card rows>
              {attempts.map((attempt) => (
                <AttemptRow key={attempt.id} segment={segment} attempt={attempt} own={own} />
              ))}
              {query.hasNextPage && (
                <Button
                  kind="text"
                  label={t("earlier")}
                  busy={query.isFetchingNextPage}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </Card>
          )}
        </QueryState>
      </Section>
    </>
  );
}
