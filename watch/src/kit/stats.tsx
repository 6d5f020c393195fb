import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/layout/row";
import { Line } from "./line";

interface Props {
  /** By label. Those without a value are left out. */
  values: Record<string, string | null | undefined | false>;
}

export function Stats({ values }: Props): ReactElement {
  return (
    <Row wrap gap={2}>
      {Object.entries(values).map(([label, value]) =>
        value ? (
          <View key={label} role="group" aria-label={label} style={styles.stat}>
            <Line variant="titleLarge" style={styles.value}>
              {value}
            </Line>
            <Line variant="labelSmall" muted>
              {label}
            </Line>
          </View>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: "40%" }, value: { lineHeight: 21 } });
