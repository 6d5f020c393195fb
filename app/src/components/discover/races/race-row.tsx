import type { Race } from "@gratweg/core/contract/discover";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/display/badge";
import { CapsLabel } from "@/components/display/caps-label";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { SPORT_ICONS } from "./sport-icons";

interface Props {
  race: Race;
}

export function RaceRow({ race }: Props): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, date, locality, distanceM, ascentM } = race;
  const facts = [locality, distanceM && format.distance(distanceM), ascentM && `↑\u00a0${format.height(ascentM)}`];
  const leaf = (
    <View style={styles.leaf}>
      <CapsLabel>{format.weekday(date)}</CapsLabel>
      <Text variant="headlineSmall">{Number(date.slice(-2))}</Text>
    </View>
  );

  return (
    <ListRow
      icon={leaf}
      title={name}
      subtitle={facts.filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("Race", { id })}
    >
      <RaceBadges race={race} />
    </ListRow>
  );
}

export function RaceBadges({ race: { sport, isSample } }: Props): ReactElement {
  const { t } = useTranslation("discover");
  return (
    <Row wrap gap={SPACE.xs} style={styles.badges}>
      <Badge icon={SPORT_ICONS[sport]} label={t(`sports.${sport}`)} />
      {isSample && <Badge icon="flask-outline" tone="caution" label={t("races.sample")} />}
    </Row>
  );
}

const styles = StyleSheet.create({ leaf: { minWidth: 36, alignItems: "center" }, badges: { marginTop: SPACE.xs } });
