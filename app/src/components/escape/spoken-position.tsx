import type { UsableReading } from "@gratweg/core/guidance/reading";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { degreesText } from "@/utils/places/spot";

interface Props {
  position: UsableReading;
}

/** In the words to say on the phone. */
export function SpokenPosition({ position: { lat, lon, ele, accuracyM, time } }: Props): ReactElement {
  const { t } = useTranslation("escape", { keyPrefix: "emergency" });
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const lines = [
    t(lat < 0 ? "south" : "north", { degrees: degreesText(Math.abs(lat)) }),
    t(lon < 0 ? "west" : "east", { degrees: degreesText(Math.abs(lon)) }),
  ];
  const facts = [
    ele !== null && t("height", { height: format.height(ele) }),
    t("accuracy", { distance: format.height(accuracyM), time: clockOrDay(new Date(time)) }),
  ];
  return <Figure size="large" label={t("readOut")} value={lines.join("\n")} note={facts.filter(Boolean).join(" · ")} />;
}
