import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { regionAt } from "@gratweg/core/conditions/region-at";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { viewportAtom } from "@/atoms/home-map-atom";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { OfflineLabel } from "@/components/status/offline-label";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useAvalancheRegions } from "@/hooks/conditions/useWinterMap";
import { useNow } from "@/hooks/useNow";
import { LevelPlate } from "../avalanche/level-plate";

/** The danger at the map's centre, one tap from its bulletin. */
export function DangerKey(): ReactElement {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  const words = useConditionWords();
  const query = useAvalancheRegions();
  const centre = useAtomValue(viewportAtom)?.center;
  const region = centre && regionAt(query.data?.items ?? [], centre);
  const danger = dangerAt(region?.bulletins ?? [], useNow());
  const isAnswered = region !== undefined || (query.data !== undefined && !query.isPlaceholderData);

  const content = (
    <Row>
      <LevelPlate level={danger.level} size={32} />
      <View style={styles.texts}>
        <Text variant="labelMedium">{isAnswered ? words.danger(danger) : t("key.dangerUnknown")}</Text>
        <Text variant="bodySmall" muted>
          {[region?.name ?? t("key.atCentre"), danger.bulletin?.isSample && t("sample")].filter(Boolean).join(" · ")}
        </Text>
        <OfflineLabel query={query} />
      </View>
      {danger.bulletin && <Icon name="chevron-right" />}
    </Row>
  );
  if (!region || !danger.bulletin) return content;
  return (
    <Tappable onPress={() => navigation.navigate("Bulletin", { id: region.id })} style={styles.target}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 }, target: { marginVertical: -4 } });
