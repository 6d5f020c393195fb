import { ALPINE_TIME_ZONE } from "@gratweg/core/time/clock";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { Button } from "../buttons/button";
import { Row } from "../layout/row";
import type { DateTimeProps } from "./date-time-props";

export function DateTimeInput({ label, mode, value, onChange, min, max }: DateTimeProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const format = useFormat();
  const picker = {
    value,
    minimumDate: min,
    maximumDate: max,
    timeZoneName: ALPINE_TIME_ZONE,
    onValueChange: (_event: unknown, picked: Date): void => onChange(picked),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        mode={mode}
        display="compact"
        accessibilityLabel={label}
        // British English keeps the 24-hour clock of the timetables.
        locale={i18n.language === "en" ? "en-GB" : i18n.language}
        accentColor={colors.primary}
        themeVariant={dark ? "dark" : "light"}
        style={styles.compact}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  const open = (part: "date" | "time"): void => DateTimePickerAndroid.open({ ...picker, mode: part, is24Hour: true });
  return (
    <Row role="group" aria-label={label} wrap>
      {mode !== "time" && (
        <Button kind="secondary" icon="calendar" label={format.date(value)} onPress={() => open("date")} />
      )}
      {mode !== "date" && (
        <Button kind="secondary" icon="clock-outline" label={format.clock(value)} onPress={() => open("time")} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: "flex-start", minHeight: TOUCH_TARGET } });
