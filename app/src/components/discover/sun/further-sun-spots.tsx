import { listSunnyPlaces } from "@gratweg/core/contract/discover";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { EmptyNotice } from "@/components/status/empty-notice";
import { Notice } from "@/components/status/notice";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSunDay } from "@/hooks/discover/useSunDay";
import { useFormat } from "@/hooks/useFormat";
import { SunSpotRow } from "./sun-spot-row";
import { UncertainSunNote } from "./uncertain-sun-note";

const WITHIN_M = 8000;
const SHOWN = 5;

interface Props {
  from: Point;
  /** Why there is none within a walk. */
  reason: string;
}

/** A valley floor seldom has a sun spot within the hour, so the nearest ones beyond it are offered. */
export function FurtherSunSpots({ from, reason }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const circle = { lat: from.lat, lon: from.lon, radiusM: WITHIN_M };
  const spots = useApiQuery(listSunnyPlaces, { ...circle, day: useSunDay().day }).data?.items.slice(0, SHOWN);
  if (!spots?.length) return <EmptyNotice icon="weather-sunset" title={reason} message={t("sun.elsewhere")} />;

  return (
    <>
      <Notice tone="neutral" icon="weather-sunset" title={reason} message={t("sun.further")} />
      <Card rows>
        {spots.map((spot) => (
          <SunSpotRow
            key={spot.place.id}
            spot={spot}
            way={t("sun.crowFlies", { distance: format.distance(planeDistanceM(from, spot.place)) })}
          />
        ))}
      </Card>
      <UncertainSunNote spots={spots} />
    </>
  );
}
