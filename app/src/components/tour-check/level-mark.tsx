import type { Level } from "@gratweg/core/tour-check/finding";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconPlate } from "@/components/places/icon-plate";
import { useTheme } from "@/hooks/useTheme";
import { LEVEL_LOOK } from "./level-look";

interface Props {
  level: Level;
  size?: number;
}

export function LevelMark({ level, size = 28 }: Props): ReactElement {
  const { t } = useTranslation("check");
  const { tone, icon } = LEVEL_LOOK[level];
  return (
    <View accessible role="img" aria-label={t(`levels.${level}`)}>
      <IconPlate icon={icon} size={size} tone={useTheme().tones[tone]} />
    </View>
  );
}
