import { listPhotoSpots, type PhotoSpot } from "@gratweg/core/contract/discover";
import { centreOf } from "@gratweg/core/geo/bounds";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/button";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { OriginRow } from "@/components/places/origin-row";
import { EmptyNotice } from "@/components/status/empty-notice";
import { OfflineLabel } from "@/components/status/offline-label";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useAddPhotoSpot } from "@/hooks/discover/useAddPhotoSpot";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { useOrigin, type Origin } from "@/hooks/places/useOrigin";
import { useFormat } from "@/hooks/useFormat";
import { PHOTO_SPOT_LAYER } from "../layers/discover-layers";
import { ShowLayerButton } from "../show-layer-button";
import { SpotTile } from "./spot-tile";
import { SpotViewer } from "./spot-viewer";

const WITHIN_M = 50_000;
const PAGE_SIZE = 20;

export function PhotoSpotList(): ReactElement {
  const { t } = useTranslation(["discover", "photos"]);
  const format = useFormat();
  const add = useAddPhotoSpot();
  const region = useMapInfo().data?.region;
  const origin: Origin | null = useOrigin() ?? (region ? { kind: "centre", waypoint: centreOf(region.bounds) } : null);
  const from = origin && { lat: origin.waypoint.lat, lon: origin.waypoint.lon };
  const query = useApiQuery(listPhotoSpots, from && { ...from, radiusM: WITHIN_M }, { keep: true });
  const [count, setCount] = useState(PAGE_SIZE);
  const [open, setOpen] = useState<PhotoSpot | null>(null);
  const all = query.data?.items ?? [];
  const spots = all.slice(0, count);

  return (
    <>
      <Card rows>
        <OriginRow origin={origin} subtitle={t("spots.within", { distance: format.distance(WITHIN_M) })} />
      </Card>
      {from && (
        <>
          <Row wrap>
            <Button
              icon="camera-plus-outline"
              label={t("photos:add")}
              onPress={() => add(from)}
              style={styles.button}
            />
            <ShowLayerButton layer={PHOTO_SPOT_LAYER} points={spots} style={styles.button} />
          </Row>
          <OfflineLabel query={query} />
          <QueryState query={query} skeleton={<SkeletonRows />}>
            {() =>
              spots.length === 0 ? (
                <EmptyNotice icon="camera-outline" title={t("spots.empty")} message={t("spots.emptyMessage")} />
              ) : (
                <Row wrap spread gap={0} style={styles.grid}>
                  {spots.map((spot) => (
                    <SpotTile key={spot.id} spot={spot} from={from} onPress={() => setOpen(spot)} />
                  ))}
                </Row>
              )
            }
          </QueryState>
        </>
      )}
      {all.length > count && <Button kind="text" label={t("more")} onPress={() => setCount(count + PAGE_SIZE)} />}
      <SpotViewer spots={all} open={open} onChange={setOpen} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, grid: { alignItems: "flex-start" } });
