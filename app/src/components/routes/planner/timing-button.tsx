import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/button";
import { Tappable } from "@/components/buttons/tappable";
import { Dialog } from "@/components/dialog/dialog";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { RADIUS, SPACE } from "@/constants/layout";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useTheme } from "@/hooks/useTheme";
import { ArrivalTime } from "./arrival-time";
import type { PlanProps } from "./plan-props";
import { TimingFields } from "./timing-fields";

/** When the draft starts and ends. Most plan the evening before, so another start is one tap away. */
export function TimingButton({ plan, timeline }: PlanProps): ReactElement {
  const { t } = useTranslation(["planner", "check"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const clockOrDay = useClockOrDay();
  const [isOpen, setOpen] = useState(false);
  const { options, stages } = plan;

  function findBestDay(): void {
    setOpen(false);
    navigation.navigate("BestDay");
  }

  return (
    <>
      <Tappable
        accessibilityHint={t("timing.title")}
        onPress={() => setOpen(true)}
        style={[styles.button, { backgroundColor: colors.primaryContainer }]}
      >
        <View style={styles.times}>
          <Text variant="bodySmall" color={colors.onPrimaryContainer}>
            {options.startAt ? t("summary.leave", { time: clockOrDay(timeline.startAt) }) : t("summary.leaveNow")}
          </Text>
          <ArrivalTime timeline={timeline} color={colors.onPrimaryContainer} />
        </View>
        <Icon name="menu-down" size={20} color={colors.onPrimaryContainer} />
      </Tappable>
      {isOpen && (
        <Dialog title={t("timing.title")} dismissLabel={t("timing.done")} onDismiss={() => setOpen(false)}>
          <TimingFields options={options} hasStages={stages.length > 0} />
          <Button kind="secondary" icon="calendar-star" label={t("check:bestDay.find")} onPress={findBestDay} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", maxWidth: "100%", paddingLeft: SPACE.sm, borderRadius: RADIUS },
  times: { flexShrink: 1 },
});
