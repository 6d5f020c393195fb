import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "../display/icon";
import { Tappable } from "./tappable";

export interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <Icon name={icon} color={color ?? colors.onSurface} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
