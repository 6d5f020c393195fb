import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type Props, Text } from "./text";

export function CapsLabel({ style, ...text }: Props): ReactElement {
  return <Text variant="labelSmall" muted {...text} style={[styles.caps, style]} />;
}

const styles = StyleSheet.create({ caps: { textTransform: "uppercase", letterSpacing: 0.7 } });
