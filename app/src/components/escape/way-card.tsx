import type { WayOut } from "@gratweg/core/escape/ways-out";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isAtHand, takeEscape } from "@/atoms/escape/take-escape";
import { Button } from "@/components/buttons/button";
import type { IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import type { TourProps } from "@/components/guidance/tour-props";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { IconPlate } from "@/components/places/icon-plate";
import { SPACE } from "@/constants/layout";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { useSnackbar } from "@/hooks/useSnackbar";
import { WayConditions } from "./way-conditions";
import { WayFigures } from "./way-figures";

interface Props extends TourProps {
  way: WayOut;
  icon: IconName;
  title: string;
  rejoins?: boolean;
  isRecommended?: boolean;
  /** What awaits at its end. */
  children?: ReactNode;
}

export function WayCard({ tour, way, icon, title, rejoins = false, isRecommended, children }: Props): ReactElement {
  const { t } = useTranslation("escape");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const store = useStore();
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const isHere = isAtHand(way);
  const arrival = { time: clockOrDay(way.arrival), distance: format.distance(way.plan.distanceM) };

  function go(): void {
    // Guidance switches at once. Storing that is not waited for.
    takeEscape(store, tour, way, rejoins).catch(showError);
    navigation.navigate("Navigation", undefined, { pop: true });
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap={SPACE.md}>
        <IconPlate icon={icon} size={44} />
        <View style={styles.texts}>
          <Text variant="titleMedium">{title}</Text>
          <Text muted>{isHere ? t("here") : t("arrive", arrival)}</Text>
        </View>
      </Row>
      {!isHere && <WayFigures way={way} />}
      {!isHere && <WayConditions way={way} />}
      {children}
      {(rejoins || !isHere) && (
        <Button
          kind={isRecommended ? "primary" : "secondary"}
          icon="navigation-variant"
          label={t(isHere ? "carryOn" : "go")}
          onPress={go}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACE.md },
  texts: { flex: 1 },
  button: { minHeight: 52 },
});
