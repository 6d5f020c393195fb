import type { RouteSummary } from "@gratweg/core/contract/saved-routes";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { minutesOnFoot } from "@gratweg/core/pace/route-time";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Badge } from "@/components/display/badge";
import { GradeBadge } from "@/components/display/grade-badge";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { PROFILE_ICONS } from "@/components/routes/route-icons";
import { SPACE } from "@/constants/layout";
import { usePace } from "@/hooks/routes/usePace";
import { useFormat } from "@/hooks/useFormat";
import { RouteBadges } from "../route-badges";
import { RouteSketch } from "./route-sketch";

const THUMBNAIL_SIZE = 88;

interface Props {
  route: RouteSummary;
}

export const RouteCard = memo(function RouteCard({ route }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const navigation = useNavigation();
  const format = useFormat();
  const pace = usePace();
  const { id, name, profile, geometry, distanceM, ascentM, maxGrade, ungradedM } = route;
  const minutes = isOnFoot(profile) ? minutesOnFoot(route, profile, pace) : route.durationMin;

  return (
    <Card rows>
      <Tappable onPress={() => navigation.navigate("SavedRoute", { id })} style={styles.card}>
        <RouteSketch line={geometry} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Text variant="titleMedium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="bodySmall" muted>
            {`${format.duration(minutes)} · ${format.distance(distanceM)} · ↑\u00a0${format.height(ascentM)}`}
          </Text>
          <Row wrap gap={SPACE.xs} style={styles.badges}>
            {isOnFoot(profile) && <GradeBadge grade={maxGrade} atLeast={ungradedM > 0} />}
            <Badge icon={PROFILE_ICONS[profile]} label={t(`profile.${profile}`)} />
            <RouteBadges route={route} />
          </Row>
        </View>
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.sm },
  texts: { flex: 1, gap: 2 },
  badges: { marginTop: SPACE.xs },
});
