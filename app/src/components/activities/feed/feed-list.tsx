import type { ActivityFilter, ActivitySummary } from "@gratweg/core/contract/activities";
import { useState, useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { renderEach } from "@/components/layout/render-each";
import { screenContent } from "@/components/layout/screen";
import { CallStatus } from "@/components/status/call-status";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { Skeleton } from "@/components/status/skeleton";
import { SPACE } from "@/constants/layout";
import { useFeed } from "@/hooks/activities/useFeed";
import { useDebounced } from "@/hooks/useDebounced";
import { ActivityCard } from "./activity-card";
import { FeedFilters } from "./feed-filters";
import { FEED_NOTICES } from "./feed-parts";
import { NoActivities } from "./no-activities";

const TYPING_MS = 250;
const CARD_SKELETON = <Skeleton height={300} />;

const renderCard = ({ item }: { item: ActivitySummary }): ReactElement => <ActivityCard activity={item} />;

export function FeedList(): ReactElement {
  const { t } = useTranslation("activities");
  const [filter, setFilter] = useState<ActivityFilter>({});
  const q = useDebounced(filter.q?.trim() || undefined, TYPING_MS);
  // A search covers all years.
  const { activities, pages, totals } = useFeed({ q, sport: filter.sport, year: q ? undefined : filter.year });
  const [isPulled, pull] = useTransition();
  const isFiltered = Boolean(q ?? filter.sport ?? filter.year);
  const loadMore = (): void => void pages.fetchNextPage({ cancelRefetch: false });

  return (
    <FlatList
      data={activities}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      initialNumToRender={3}
      windowSize={7}
      onEndReachedThreshold={3}
      onEndReached={pages.hasNextPage && !pages.isFetching && !pages.isError ? loadMore : undefined}
      keyboardShouldPersistTaps="handled"
      refreshing={isPulled}
      onRefresh={() => pull(async () => void (await Promise.all([pages.refetch(), totals.refetch()])))}
      contentContainerStyle={[screenContent, styles.cards]}
      ListHeaderComponent={
        <View style={styles.head}>
          {renderEach(FEED_NOTICES, {})}
          {totals.data?.sports[0] && <FeedFilters {...totals.data} filter={filter} onChange={setFilter} />}
          <OfflineLabel query={pages} />
        </View>
      }
      ListEmptyComponent={
        <QueryState
          query={pages}
          skeleton={CARD_SKELETON}
          offlineHint={isFiltered ? t(q ? "feed.searchOffline" : "feed.filterOffline") : undefined}
        >
          {() => <NoActivities onClearFilter={isFiltered ? () => setFilter({}) : undefined} />}
        </QueryState>
      }
      ListFooterComponent={
        pages.isFetchingNextPage ? (
          CARD_SKELETON
        ) : pages.hasNextPage ? (
          <CallStatus call={pages} onRetry={loadMore} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.md }, head: { gap: SPACE.sm } });
