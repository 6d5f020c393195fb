import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Row } from "../layout/row";
import { Chip } from "./chip";
import type { ChoiceProps } from "./choice";

interface Props<Value> extends ChoiceProps<Value> {
  /** Breaks into lines, where it would scroll sideways. */
  wrap?: boolean;
  /** Room before the first chip and after the last, for a row that runs to the screen's edges. */
  inset?: number;
}

export function ChipChoice<Value>({
  label,
  choices,
  value,
  onChange,
  wrap = false,
  inset = 0,
}: Props<Value>): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={[styles.chips, { paddingHorizontal: inset }]}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 }, scroller: { flexGrow: 0, flexShrink: 0 } });
