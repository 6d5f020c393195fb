import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";
import { RADIUS, SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props extends ViewProps {
  /** For list rows: no padding, and a hairline between the children. */
  rows?: boolean;
}

export function Card({ rows = false, style, children, ...view }: Props): ReactElement {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View {...view} style={[styles.card, look, !rows && styles.padded, style]}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: "hidden" },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
