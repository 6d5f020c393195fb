import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/layout";
import { useIsTextLarge } from "@/hooks/useFontScale";
import { useTheme } from "@/hooks/useTheme";
import { Tappable } from "../buttons/tappable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Row } from "../layout/row";
import type { ChoiceProps } from "./choice";

const INSET = 3;

export function SegmentedChoice<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        const ink = selected ? colors.onPrimary : colors.onSurface;
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={selected}
            aria-label={choice.label}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, !isTextLarge && styles.even]}
          >
            <Row gap={6} style={[styles.face, { backgroundColor: selected ? colors.primary : "transparent" }]}>
              {choice.icon && <Icon name={choice.icon} size={18} color={ink} />}
              <Text variant="labelLarge" color={ink} style={styles.label}>
                {choice.label}
              </Text>
            </Row>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS },
  segment: { flexGrow: 1, maxWidth: "100%", padding: INSET },
  even: { flexBasis: 0 },
  face: { flexGrow: 1, justifyContent: "center", padding: SPACE.xs, borderRadius: RADIUS - INSET / 2 },
  label: { flexShrink: 1, textAlign: "center" },
});
