import type { Journey, JourneyOptions } from "@gratweg/core/contract/journeys";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Badge } from "@/components/display/badge";
import { CapsLabel } from "@/components/display/caps-label";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import { ClockTime } from "../clock-time";

interface Props {
  /** For the whole day. */
  options: JourneyOptions;
  /** When the user can set out for home. */
  readyAt: Date;
  onPress: (journey: Journey) => void;
}

export function WayHomeCard({ options: { last, firstNextDay, coverage }, readyAt, onPress }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { colors } = useTheme();
  const words = useTransitWords();
  const format = useFormat();
  const now = useNow();

  function half(label: string, journey: Journey | null): ReactElement {
    if (!journey) {
      return (
        <View style={styles.half}>
          <CapsLabel>{label}</CapsLabel>
          <Text muted>{t(coverage === "covered" ? "wayHome.none" : "wayHome.unknown")}</Text>
        </View>
      );
    }
    const [{ depart, calls, isApproximate }] = ridesOf(journey);
    const day = words.day(depart, now);
    const notes = [
      calls[0]!.name,
      depart !== journey.depart && t("wayHome.setOut", { time: format.clock(journey.depart) }),
      ridesOf(journey).some(({ booking }) => booking === "bookAhead") && t("booking.bookAhead"),
    ];
    return (
      <Tappable onPress={() => onPress(journey)} style={styles.half}>
        <CapsLabel>{label}</CapsLabel>
        <Row wrap gap={6}>
          <ClockTime variant="headlineSmall" time={depart} isApproximate={isApproximate} />
          {day && <Badge tone="info" label={day} />}
          {minutesUntil(journey.depart, readyAt) < 0 && <Badge tone="danger" label={t("wayHome.missed")} />}
        </Row>
        <Text variant="bodySmall" muted>
          {notes.filter(Boolean).join("\n")}
        </Text>
      </Tappable>
    );
  }

  return (
    <Card style={styles.card}>
      {half(t("wayHome.last"), last)}
      <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
      {half(t("wayHome.first"), firstNextDay)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  half: { flex: 1, justifyContent: "flex-start", gap: 2, padding: SPACE.md },
  rule: { width: 1 },
});
