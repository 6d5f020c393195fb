import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, type Props } from "@/components/display/text";

/** Centred, where a round screen is widest. */
export function Line({ style, ...text }: Props): ReactElement | null {
  return text.children ? <Text variant="bodySmall" {...text} style={[styles.line, style]} /> : null;
}

const styles = StyleSheet.create({ line: { textAlign: "center" } });
