import type { PlaceDetail } from "@gratweg/core/contract/places";
import type { Reach } from "@gratweg/core/places/reach-in-time";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { ArrivalVerdict } from "./arrival-verdict";
import { OpeningNow } from "./opening-now";
import { PlaceRow } from "./place-row";

export interface HutRowProps {
  place: PlaceDetail;
  /** How far it is, or where on the route. */
  way: string[];
  /** Null where no route leads there. */
  reach: Reach | null;
}

export function HutRow({ place, way, reach }: HutRowProps): ReactElement {
  const { t } = useTranslation("places");
  const clockOrDay = useClockOrDay();
  const arrival = reach ? t("reach.arrive", { time: clockOrDay(reach.arrival) }) : t("reach.noRoute");
  return (
    <PlaceRow place={place} subtitle={[arrival, ...way].join(" · ")}>
      {reach ? <ArrivalVerdict reach={reach} /> : place.opening && <OpeningNow opening={place.opening} />}
    </PlaceRow>
  );
}
