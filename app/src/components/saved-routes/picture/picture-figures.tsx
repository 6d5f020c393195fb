import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "@/components/layout/row";
import { DARK_THEME } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { PictureText } from "./picture-text";

interface Props {
  plan: RoutePlan;
}

export function PictureFigures({ plan }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const figures = [
    ["distance", format.distance(plan.distanceM)],
    ["ascent", format.height(plan.ascentM)],
    ["descent", format.height(plan.descentM)],
    ["withoutBreaks", format.duration(plan.durationMin)],
  ] as const;

  return (
    <Row spread gap={0}>
      {figures.map(([name, value]) => (
        <View key={name}>
          <PictureText size={16}>{value}</PictureText>
          <PictureText size={8} font="semibold" color={DARK_THEME.colors.primary}>
            {t(`figures.${name}`).toUpperCase()}
          </PictureText>
        </View>
      ))}
    </Row>
  );
}
