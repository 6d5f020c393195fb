import { WET_FROM_MM } from "@gratweg/core/conditions/condition";
import type { WeatherDay } from "@gratweg/core/contract/weather";
import { alpineDayOf } from "@gratweg/core/time/day";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Text } from "@/components/display/text";
import { RADIUS, SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import { WeatherIcon } from "./weather-icon";

/** Seven columns leave no room for larger text. Each column's label says it all. */
const FITTED = { numberOfLines: 1, maxFontSizeMultiplier: FONT_SCALE.tight };

interface Props {
  days: readonly WeatherDay[];
  /** Makes the days a choice. Without it, each is a button. */
  selected?: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ days, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors, tones } = useTheme();
  const format = useFormat();
  const now = useNow();

  return (
    <View role={selected ? "radiogroup" : "group"} aria-label={t("forecast.days")} style={styles.strip}>
      {days.map(({ date, minC, maxC, rainMm, sunset, isCutShort, ...day }) => {
        const condition = isCutShort && day.condition !== "thunder" ? "unknown" : day.condition;
        const rain = rainMm !== null && rainMm >= WET_FROM_MM ? format.rain(rainMm) : "";
        const range = t("forecast.range", { from: format.temperature(minC), to: format.temperature(maxC) });
        return (
          <Tappable
            key={date}
            {...(selected && { role: "radio", "aria-checked": date === selected })}
            aria-label={[format.day(date), t(`condition.${condition}`), range, rain].filter(Boolean).join(", ")}
            onPress={() => onSelect(date)}
            style={[styles.day, date === selected && { backgroundColor: colors.primaryContainer }]}
          >
            <Text variant="labelMedium" {...FITTED}>
              {date === alpineDayOf(now) ? t("forecast.today") : format.weekday(date)}
            </Text>
            <WeatherIcon condition={condition} isDaylight={now < new Date(sunset)} size={34} />
            <Text variant="titleSmall" {...FITTED}>
              {format.degrees(maxC)}
            </Text>
            <Text variant="bodySmall" muted {...FITTED}>
              {format.degrees(minC)}
            </Text>
            <Text variant="labelSmall" color={tones.info.text} {...FITTED} style={styles.rain}>
              {rain}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", padding: SPACE.xs },
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS - 2,
  },
  rain: { fontSize: 10, letterSpacing: -0.2 },
});
