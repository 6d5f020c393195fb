import type { SummitVisit } from "@gratweg/core/contract/visits";
import { totalsOf } from "@gratweg/core/places/summit-log";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { GrowingRows } from "@/components/layout/growing-rows";
import { Row } from "@/components/layout/row";
import { IconPlate } from "@/components/places/icon-plate";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  year: string;
  visits: SummitVisit[];
  onEdit: (visit: SummitVisit) => void;
}

export function LogYear({ year, visits, onEdit }: Props): ReactElement {
  const { t } = useTranslation("tours");
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <View role="region" aria-label={year} style={styles.year}>
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="titleMedium">
          {year}
        </Text>
        <Text variant="bodySmall" muted>
          {`${t("log.summitCount", { count: totalsOf(visits).summits })} · ${t("log.visitCount", { count: visits.length })}`}
        </Text>
      </Row>
      <GrowingRows items={visits}>
        {(visit) => (
          <ListRow
            key={visit.id}
            icon={<IconPlate icon="image-filter-hdr" />}
            title={visit.name}
            subtitle={[format.date(visit.date), visit.ele && format.height(visit.ele)].filter(Boolean).join(" · ")}
            chevron={false}
            action={
              <IconButton
                icon="pencil-outline"
                label={t("log.edit", { name: visit.name })}
                onPress={() => onEdit(visit)}
              />
            }
            onPress={() => navigation.navigate("Place", { id: visit.placeId })}
          >
            {visit.note ? <Text numberOfLines={4}>{visit.note}</Text> : null}
          </ListRow>
        )}
      </GrowingRows>
    </View>
  );
}

const styles = StyleSheet.create({ year: { gap: SPACE.sm } });
