import type { Leg } from "@gratweg/core/contract/journeys";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";

const TIME_WIDTH = 58;
const DOT = 12;

interface Props {
  time?: ReactNode;
  /** What runs above the row's middle, and what below. */
  above?: Leg["type"];
  below?: Leg["type"];
  hasDot?: boolean;
  children: ReactNode;
}

/** One row of an itinerary: a time, a piece of the line down its side, and what happens there. */
export function Rail({ time, above, below, hasDot = false, children }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const fontScale = useFontScale();
  const looks = {
    ride: { width: 4, backgroundColor: tones.info.text },
    walk: { width: 2, backgroundColor: colors.outline },
  };
  return (
    <View style={styles.row}>
      <View style={[styles.time, { width: TIME_WIDTH * fontScale }]}>{time}</View>
      <View style={styles.rail}>
        <View style={[styles.half, above && looks[above]]} />
        {hasDot && <View style={[styles.dot, { borderColor: tones.info.text }]} />}
        <View style={[styles.half, below && looks[below]]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexGrow: 1, gap: 10 },
  time: { alignItems: "flex-end", justifyContent: "center" },
  rail: { width: DOT, alignItems: "center" },
  half: { flex: 1 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 3 },
  content: { flex: 1, justifyContent: "center", gap: 2, paddingVertical: SPACE.xs },
});
