import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/display/icon";
import { RADIUS } from "@/constants/layout";
import type { ColorPair } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  icon: IconName;
  size?: number;
  tone?: ColorPair;
}

export function IconPlate({ icon, size = 36, tone }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.plate, { width: size, height: size, backgroundColor: tone?.fill ?? colors.primaryContainer }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={tone?.text ?? colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({ plate: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS } });
