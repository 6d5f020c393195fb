import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { SlowCall } from "./slow-call";

interface Props {
  skeleton?: ReactNode;
  onRetry?: () => void;
}

export function Loading({ skeleton, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.loading, !skeleton && styles.alone]}>
      {/* Under a skeleton it would be out of sight on a small phone. */}
      <SlowCall onRetry={onRetry} />
      {skeleton}
      <ActivityIndicator aria-label={t("loading")} color={colors.primary} size={skeleton ? "small" : "large"} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: SPACE.lg },
  alone: { flexGrow: 1, justifyContent: "center", padding: SPACE.lg },
});
