import type { SunnyPlace } from "@gratweg/core/contract/discover";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";

interface Props {
  spots: readonly SunnyPlace[];
}

export function UncertainSunNote({ spots }: Props): ReactElement | null {
  const { t } = useTranslation("discover");
  if (!spots.some(({ sunrise, sunset }) => sunrise?.isCertain === false || sunset?.isCertain === false)) return null;
  return (
    <Text variant="bodySmall" muted>
      {t("sun.uncertain")}
    </Text>
  );
}
