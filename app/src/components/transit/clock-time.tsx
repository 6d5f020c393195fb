import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text, type Props as TextProps } from "@/components/display/text";
import { useFormat } from "@/hooks/useFormat";

interface Props extends Pick<TextProps, "variant" | "muted"> {
  time: string;
  isApproximate?: boolean;
}

export function ClockTime({ time, isApproximate = false, variant = "titleMedium", muted }: Props): ReactElement {
  const format = useFormat();
  return (
    <Text variant={variant} muted={muted} style={styles.time}>
      {`${isApproximate ? "~" : ""}${format.clock(time)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ["tabular-nums"] } });
