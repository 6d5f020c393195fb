import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { regionAt } from "@gratweg/core/conditions/region-at";
import { listAvalancheRegions } from "@gratweg/core/contract/avalanche";
import { growBounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { CONDITIONS_REFRESH } from "@/api/conditions";
import { Card } from "@/components/layout/card";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useNow } from "@/hooks/useNow";
import { RegionRow } from "./region-row";

const AROUND_M = 100;

interface Props {
  place: Point;
  /** Left out, it is now. */
  at?: string;
}

/** The avalanche danger of a place's region, for as long as bulletins are issued for it. */
export function DangerHere({ place: { lat, lon }, at }: Props): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const [west, south, east, north] = growBounds([lon, lat, lon, lat], AROUND_M);
  const { data } = useApiQuery(listAvalancheRegions, { west, south, east, north }, CONDITIONS_REFRESH);
  const region = regionAt(data?.items ?? [], { lat, lon });
  const danger = dangerAt(region?.bulletins ?? [], new Date(at ?? now), now);
  if (!region || !danger.bulletin || danger.status === "expired") return null;

  const link = { id: region.id, issuedAt: danger.bulletin.issuedAt };
  return (
    <Card rows>
      <RegionRow name={region.name} danger={danger} onOpen={() => navigation.navigate("Bulletin", link)} />
    </Card>
  );
}
