import type { Standing } from "@gratweg/core/contract/efforts";
import { holdsRecord } from "@gratweg/core/segments/listing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IconName } from "@/components/display/icon";
import { IconPlate } from "@/components/places/icon-plate";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  standing?: Standing;
  /** For an effort that never was a record. */
  icon: IconName;
}

export function EffortPlate({ standing, icon }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const { colors, tones } = useTheme();
  if (standing && holdsRecord(standing)) {
    return <IconPlate icon="trophy" tone={{ fill: colors.accent, text: colors.onAccent }} />;
  }
  if (!standing?.recordBySeconds) return <IconPlate icon={icon} />;
  return (
    <View role="img" aria-label={t("recordThen")}>
      <IconPlate icon="trophy-outline" tone={tones.caution} />
    </View>
  );
}
