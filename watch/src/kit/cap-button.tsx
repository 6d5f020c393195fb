import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Tappable } from "@/components/buttons/tappable";

interface Props {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** Fills the cap at the foot of the dial. */
export function CapButton({ label, onPress, children }: Props): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.cap}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ cap: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center" } });
