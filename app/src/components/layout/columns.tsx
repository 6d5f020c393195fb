import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";

interface Props {
  /** Of a column, at the usual text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns, which stack where the screen is too narrow for the size of their text. */
export function Columns({ minWidth = 120, children }: Props): ReactElement {
  const column = [styles.column, { flexBasis: minWidth * useFontScale() }];
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm, rowGap: SPACE.md },
  column: { flexGrow: 1, maxWidth: "100%" },
});
