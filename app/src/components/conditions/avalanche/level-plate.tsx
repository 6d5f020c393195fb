import type { DangerLevel } from "@gratweg/core/contract/avalanche";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { DANGER_COLORS } from "@/constants/condition-colors";
import { FONT } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  level: DangerLevel | null;
  size?: number;
}

export function LevelPlate({ level, size = 36 }: Props): ReactElement {
  const { tones } = useTheme();
  const { fill, text } = level ? DANGER_COLORS[level] : tones.neutral;
  return (
    <View
      aria-hidden
      style={[styles.plate, { width: size, height: size, borderRadius: size / 5, backgroundColor: fill }]}
    >
      <Text
        color={text}
        allowFontScaling={false}
        style={{ fontFamily: FONT.bold, fontSize: size * 0.6, lineHeight: size * 0.8 }}
      >
        {level ?? "?"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: "center", justifyContent: "center", borderWidth: 1, borderColor: "rgba(128, 128, 128, 0.35)" },
});
