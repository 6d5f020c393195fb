import type { ActivityFilter, Sport, YearTotals } from "@gratweg/core/contract/activities";
import { MAX_QUERY_LENGTH } from "@gratweg/core/contract/places";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipChoice } from "@/components/form/chip-choice";
import { SearchBox } from "@/components/form/search-box";
import { SPACE } from "@/constants/layout";
import { ACTIVITY_ICONS } from "../sport-icons";
import { YearCard } from "./year-card";

interface Props {
  sports: Sport[];
  years: YearTotals[];
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

export function FeedFilters({ sports, years, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation("activities");
  const choices = sports.map((sport) => ({ value: sport, label: t(`sport.${sport}`), icon: ACTIVITY_ICONS[sport] }));
  return (
    <>
      <SearchBox
        label={t("feed.search")}
        value={filter.q ?? ""}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={(q) => onChange({ ...filter, q })}
      />
      {sports.length > 1 && (
        <View style={styles.edgeToEdge}>
          <ChipChoice
            label={t("sport.label")}
            inset={SPACE.lg}
            choices={[{ value: undefined, label: t("feed.all") }, ...choices]}
            value={filter.sport}
            onChange={(sport) => onChange({ q: filter.q, sport })}
          />
        </View>
      )}
      {!filter.q && years[0] && (
        // From the latest year, the list runs on into the earlier ones.
        <YearCard
          years={years}
          year={filter.year}
          onChange={(year) => onChange({ ...filter, year: year === years[0]?.year ? undefined : year })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.lg } });
