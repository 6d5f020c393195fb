import type { Urgency } from "@gratweg/core/tour-check/deadline";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { turnBackAtom } from "@/atoms/tour-check/turn-back-atom";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS, SPACE } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { useCheckWording } from "@/hooks/tour-check/useCheckWording";
import { useTheme } from "@/hooks/useTheme";
import { dotted } from "@/utils/tour-check/finding-line";
import { adviceWords, deadlineWords, marginWords, uncountedWords } from "@/utils/tour-check/turn-back-words";

const TONES: Record<Urgency, Tone> = { ample: "neutral", tight: "caution", gone: "danger" };

/** No `Notice`: as an alert, it would be read out again at each change of a minute. */
export function MarginNotice(): ReactElement | null {
  const wording = useCheckWording();
  const { tones } = useTheme();
  const live = useAtomValue(turnBackAtom);
  if (!live) return null;
  const { t } = wording;
  const { deadline, marginMin, urgency, next } = live.turn;
  const { fill, text } = tones[TONES[urgency]];
  const advice = adviceWords(wording, live);
  const smallPrint = dotted(
    next && t("margin.next", { deadline: deadlineWords(wording, next.deadline) }),
    uncountedWords(wording, live.uncounted),
    deadline.doubt && t(`doubt.${deadline.doubt}`),
  );

  return (
    <Row role="group" aria-label={t("turnBack")} gap={10} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={urgency === "ample" ? "timer-sand" : "clock-alert-outline"} size={22} color={text} />
      <View style={styles.texts}>
        <Text variant="titleSmall" color={text}>
          {`${marginWords(wording, marginMin)}: ${deadlineWords(wording, deadline)}`}
        </Text>
        {advice ? <Text color={text}>{advice}</Text> : null}
        {smallPrint ? (
          <Text variant="bodySmall" color={text}>
            {smallPrint}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, paddingVertical: 6, borderRadius: RADIUS },
  texts: { flex: 1 },
});
