import type { SunSpell } from "@gratweg/core/contract/panorama";
import { sunshineMinutes } from "@gratweg/core/terrain/sun-times";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { useFormat } from "@/hooks/useFormat";
import { sunClock } from "@/utils/panorama/sun-clock";

interface Props {
  spells: readonly SunSpell[];
}

export function SunFigures({ spells }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const format = useFormat();
  if (!spells[0]) return <Text>{t("sun.none")}</Text>;
  const shade = spells
    .slice(1)
    .map(({ from }, before) => `${format.clock(spells[before]!.to.at)}–${format.clock(from.at)}`);

  return (
    <>
      <Row wrap spread>
        <Figure label={t("sun.first")} value={sunClock(format, spells[0].from)} />
        <Figure label={t("sun.total")} value={format.duration(sunshineMinutes(spells))} />
        <Figure label={t("sun.last")} value={sunClock(format, spells[spells.length - 1]!.to)} />
      </Row>
      {shade.length > 0 && <Text variant="bodySmall">{t("sun.shade", { times: shade.join(", ") })}</Text>}
    </>
  );
}
