import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { useMemo, useState, useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChipChoice } from "@/components/form/chip-choice";
import { SearchBox } from "@/components/form/search-box";
import { screenContent } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { SPACE } from "@/constants/layout";
import { useRouteRefresh } from "@/hooks/saved-routes/useSavedRoutes";
import { routeSearch } from "@/utils/saved-routes/search-routes";
import { RouteCard } from "./route-card";

const FILTERS = ["all", "planned", "completed"] as const;

interface Props {
  routes: RouteSummary[];
}

export function RouteList({ routes }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const { bottom } = useSafeAreaInsets();
  const refresh = useRouteRefresh();
  const [isPulled, pull] = useTransition();
  const [text, setText] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const search = useMemo(() => routeSearch(routes), [routes]);
  const shown = search(text).filter(
    ({ state }) => filter === "all" || (filter === "completed") === (state === "completed"),
  );

  return (
    <FlatList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RouteCard route={item} />}
      keyboardShouldPersistTaps="handled"
      refreshing={isPulled}
      onRefresh={() => pull(async () => void (await refresh.refetch()))}
      contentContainerStyle={[screenContent, styles.stack, { paddingBottom: SPACE.lg + bottom }]}
      ListEmptyComponent={<EmptyNotice icon="magnify" title={t("list.noMatch")} message={t("list.noMatchHint")} />}
      ListHeaderComponent={
        <View style={styles.stack}>
          <SearchBox label={t("list.search")} value={text} onChangeText={setText} />
          <ChipChoice
            label={t("list.filter")}
            choices={FILTERS.map((value) => ({ value, label: t(`state.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <OfflineLabel query={refresh} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
