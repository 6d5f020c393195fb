import type { Stretch } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CapsLabel } from "@/components/display/caps-label";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { sharesOf } from "@/utils/routes/shares";

interface Props<Kind extends string> {
  label: string;
  stretches: readonly Stretch[];
  kindOf: (stretch: Stretch) => Kind;
  nameOf: (kind: Kind) => string;
  /** In the bar's order. */
  colors: Record<Kind, string>;
}

/** How much of a route is of each kind, as a bar with its legend. */
export function ShareBar<Kind extends string>({ label, stretches, kindOf, nameOf, colors }: Props<Kind>): ReactElement {
  const format = useFormat();
  const shares = sharesOf(stretches, Object.keys(colors) as Kind[], kindOf);
  return (
    <View role="group" aria-label={label} style={styles.block}>
      <CapsLabel>{label}</CapsLabel>
      <Row gap={2} style={styles.bar}>
        {shares.map(({ key, lengthM }) => (
          <View key={key} style={[styles.share, { flexGrow: lengthM, backgroundColor: colors[key] }]} />
        ))}
      </Row>
      <Row wrap gap={SPACE.xs}>
        {shares.map(({ key, lengthM }) => (
          <Row key={key} gap={5} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors[key] }]} />
            <Text variant="labelMedium">{nameOf(key)}</Text>
            <Text variant="bodySmall" muted>
              {format.distance(lengthM)}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  bar: { borderRadius: 4, overflow: "hidden" },
  share: { height: 10, flexBasis: 3 },
  entry: { marginRight: SPACE.sm },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
