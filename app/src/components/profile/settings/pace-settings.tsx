import { userSettingsSchema } from "@gratweg/core/contract/account";
import { climbRateSchema, flatSpeedSchema } from "@gratweg/core/contract/planning";
import { walkingMinutes } from "@gratweg/core/pace/walking-time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import { useFormat } from "@/hooks/useFormat";
import { useChangePreferences, usePreferences } from "@/hooks/usePreferences";
import { UNITS } from "@/utils/format/units";
import { NumberSetting } from "./number-setting";

const EXAMPLE = { distanceM: 8000, ascentM: 800, descentM: 0 };

export function PaceSettings(): ReactElement {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const preferences = usePreferences();
  const change = useChangePreferences();
  const { speed, climbRate } = UNITS[preferences.units];
  const example = t("pace.example", {
    distance: format.distance(EXAMPLE.distanceM),
    ascent: format.height(EXAMPLE.ascentM),
  });

  return (
    <Section title={t("pace.title")}>
      <Card>
        <NumberSetting
          label={t("pace.flatSpeed")}
          unit={speed}
          decimals={1}
          schema={flatSpeedSchema}
          value={preferences.flatSpeedKmh}
          onChange={(flatSpeedKmh) => change({ flatSpeedKmh })}
        />
        <NumberSetting
          label={t("pace.climbRate")}
          unit={climbRate}
          decimals={0}
          schema={climbRateSchema}
          value={preferences.climbRateMh}
          onChange={(climbRateMh) => change({ climbRateMh, climbSource: "manual" })}
        />
        <SegmentedChoice
          label={t("pace.source")}
          choices={userSettingsSchema.shape.climbSource.options.map((value) => ({ value, label: t(`pace.${value}`) }))}
          value={preferences.climbSource}
          onChange={(climbSource) => change({ climbSource })}
        />
        <Text variant="bodySmall" muted>
          {t(`pace.${preferences.climbSource}Hint`)}
        </Text>
        <Notice
          tone="neutral"
          icon="timer-outline"
          title={format.duration(walkingMinutes(EXAMPLE, preferences))}
          message={example}
        />
      </Card>
    </Section>
  );
}
