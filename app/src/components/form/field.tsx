import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Text } from "../display/text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A visible label over any control, with its error or hint beneath. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="titleSmall">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="bodySmall" color={colors.error}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="bodySmall" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
