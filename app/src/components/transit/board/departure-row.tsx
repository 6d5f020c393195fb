import type { Departure } from "@gratweg/core/contract/transit";
import { minutesUntil } from "@gratweg/core/transit/board/read-board";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Badge } from "@/components/display/badge";
import { FontScaleLimit, Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useTheme } from "@/hooks/useTheme";
import { BookingBadge } from "../booking-badge";
import { ClockTime } from "../clock-time";
import { LineBadge } from "../line-badge";

const SOON_MIN = 15;

interface Props {
  departure: Departure;
  now: Date;
}

export function DepartureRow({ departure, now }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { colors, tones } = useTheme();
  const navigation = useNavigation();
  const words = useTransitWords();
  const { stopId, time, line, headsign, isLast, booking, tripName } = departure;
  const minutes = minutesUntil(time, now);
  const details = [words.platform(departure.platform, departure), tripName].filter(Boolean).join(" · ");
  const toGo = minutes === 0 ? t("board.now") : t("board.in", { time: words.minutes(minutes) });
  return (
    <Tappable
      onPress={() => navigation.navigate("Trip", { stopId, time, line, headsign })}
      style={[styles.row, { borderColor: colors.outlineVariant, backgroundColor: colors.surface }]}
    >
      <FontScaleLimit value={FONT_SCALE.tight}>
        <LineBadge service={departure} />
      </FontScaleLimit>
      <View style={styles.where}>
        <Text variant="titleSmall">{headsign}</Text>
        {details || isLast || booking ? (
          <Row wrap gap={6}>
            {isLast && <Badge tone="info" icon="weather-night" label={t("board.isLast")} />}
            <BookingBadge booking={booking} />
            <Text variant="bodySmall" muted>
              {details}
            </Text>
          </Row>
        ) : null}
      </View>
      <View style={styles.when}>
        <ClockTime time={time} isApproximate={departure.isApproximate} />
        <Text
          variant="labelMedium"
          muted
          maxFontSizeMultiplier={FONT_SCALE.tight}
          color={minutes <= SOON_MIN ? tones.good.text : undefined}
        >
          {words.day(time, now) ?? toGo}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  where: { flex: 1, gap: 2 },
  when: { alignItems: "flex-end" },
});
