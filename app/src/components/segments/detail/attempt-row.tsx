import type { Attempt, Segment } from "@gratweg/core/contract/efforts";
import type { RankedAttempt } from "@gratweg/core/contract/segments";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/icon-button";
import { Icon } from "@/components/display/icon";
import { ListRow } from "@/components/display/list-row";
import { TOUCH_TARGET } from "@/constants/layout";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { EffortPlate } from "../effort-plate";
import { EffortTime } from "../effort-time";

interface Props {
  segment: Segment;
  attempt: RankedAttempt;
  /** The effort that a replay sets against this one. */
  own: Pick<Attempt, "id" | "activityId">;
}

export function AttemptRow({ segment, attempt, own }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const words = useSegmentWords();
  const date = useFormat().date(attempt.startedAt);
  const race = { id: own.activityId, effortId: own.id, rivalId: attempt.activityId, rivalEffortId: attempt.id };

  return (
    <ListRow
      icon={<EffortPlate standing={attempt} icon="timer-outline" />}
      title={date}
      subtitle={words.strain(segment, attempt)}
      value={<EffortTime seconds={attempt.seconds} standing={attempt} />}
      onPress={() => navigation.navigate("Activity", { id: attempt.activityId })}
      action={
        attempt.id === own.id ? (
          <View role="img" aria-label={t("thisEffort")} style={styles.mark}>
            <Icon name="circle-outline" size={18} color={colors.route} />
          </View>
        ) : (
          <IconButton
            icon="play-circle-outline"
            color={colors.primary}
            label={t("replay.against", { date })}
            onPress={() => navigation.navigate("Replay", race)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ mark: { width: TOUCH_TARGET, alignItems: "center" } });
