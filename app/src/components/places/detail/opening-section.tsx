import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { OfflineLabel } from "@/components/status/offline-label";
import { usePlace } from "@/hooks/places/usePlace";
import { useFormat } from "@/hooks/useFormat";
import { OpeningNow } from "../opening-now";
import { OpeningWeek } from "./opening-week";
import type { PlaceProps } from "./place-props";

export function OpeningSection({ place }: PlaceProps): ReactElement | null {
  const { t } = useTranslation("places");
  const format = useFormat();
  const query = usePlace(place.id);
  const { opening, openingHours } = place;
  if (!opening) return null;

  const source = t(`opening.sources.${opening.source}`);
  const notes = [
    place.type === "hut" && !place.unstaffed && t("opening.noBed"),
    openingHours && t("opening.asWritten", { hours: openingHours }),
    opening.sourceAt ? t("opening.asOf", { source, date: format.date(opening.sourceAt) }) : source,
  ];

  return (
    <Section title={t("opening.title")}>
      <Card>
        <OpeningNow opening={opening} />
        <OfflineLabel query={query} />
        <OpeningWeek opening={opening} />
        <Text variant="bodySmall" muted>
          {notes.filter(Boolean).join("\n")}
        </Text>
      </Card>
    </Section>
  );
}
