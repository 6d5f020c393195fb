import { listPhotoSpots, type PhotoSpot } from "@gratweg/core/contract/discover";
import { useSetAtom } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { selectedSpotAtom } from "@/atoms/places-atom";
import { Section } from "@/components/layout/section";
import { PhotoStrip } from "@/components/photos/photo-strip";
import type { PlaceProps } from "@/components/places/detail/place-props";
import { QueryState } from "@/components/status/query-state";
import { Skeleton } from "@/components/status/skeleton";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useAddPhotoSpot } from "@/hooks/discover/useAddPhotoSpot";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useGoBack } from "@/hooks/useGoBack";
import { SpotViewer } from "./spot-viewer";

const NEAR_PLACE_M = 300;

export function PhotosSection({ place }: PlaceProps): ReactElement | null {
  const { t } = useTranslation("photos");
  const add = useAddPhotoSpot();
  const goBack = useGoBack();
  const select = useSetAtom(selectedSpotAtom);
  const isOnline = useIsConnected();
  const query = useApiQuery(listPhotoSpots, { lat: place.lat, lon: place.lon, radiusM: NEAR_PLACE_M });
  const [open, setOpen] = useState<PhotoSpot | null>(null);
  if (!isOnline && !query.data) return null;

  function leaveIfGone({ id }: PhotoSpot): void {
    if (id !== place.id) return;
    select(null);
    goBack();
  }

  return (
    <Section title={t("title")}>
      <QueryState query={query} compact skeleton={<Skeleton height={112} />}>
        {({ items }) => (
          <>
            <PhotoStrip photos={items} onOpen={setOpen} onAdd={() => add(place)} />
            <SpotViewer spots={items} open={open} onChange={setOpen} onTakenDown={leaveIfGone} />
          </>
        )}
      </QueryState>
    </Section>
  );
}
