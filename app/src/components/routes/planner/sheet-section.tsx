import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { SheetRow, type SheetRowProps } from "./sheet-row";

interface Props extends SheetRowProps {
  startsOpen?: boolean;
  /** Rendered only while it is open. */
  children: ReactNode;
}

export function SheetSection({ startsOpen = false, children, ...row }: Props): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <>
      <SheetRow {...row} expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && <View style={styles.body}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg } });
