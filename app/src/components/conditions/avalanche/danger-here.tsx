import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { regionAt } from "@gratweg/core/conditions/region-at";
import { listAvalancheRegions } from "@gratweg/core/contract/avalanche";
import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { useNavigation } from "@react-navigation/native";
import { sort } from "d3-array";
import type { ReactElement } from "react";
import { CONDITIONS_REFRESH } from "@/api/conditions";
import { Card } from "@/components/layout/card";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useNow } from "@/hooks/useNow";
import { RegionRow } from "./region-row";

const AROUND_M = 100;
const MOST_REGIONS = 3;

interface Props {
  place: Point;
  /** Where one may go from there. */
  goals?: { place: Point }[];
  /** Left out, it is now. */
  at?: string;
}

/** The avalanche danger in the regions of a place and its goals, worst first, for as long as bulletins are issued. */
export function DangerHere({ place, goals = [], at }: Props): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const points = [place, ...goals.map((goal) => goal.place)];
  const [west, south, east, north] = growBounds(boundsOf(points), AROUND_M);
  const { data } = useApiQuery(listAvalancheRegions, { west, south, east, north }, CONDITIONS_REFRESH);
  const regions = new Set(points.flatMap((point) => regionAt(data?.items ?? [], point) ?? []));
  const rated = [...regions].flatMap(({ id, name, bulletins }) => {
    const danger = dangerAt(bulletins, new Date(at ?? now), now);
    return danger.bulletin && danger.status !== "expired" ? { id, name, danger, bulletin: danger.bulletin } : [];
  });
  if (rated.length === 0) return null;

  return (
    <Card rows>
      {sort(rated, ({ bulletin }) => -(bulletin.level ?? 0))
        .slice(0, MOST_REGIONS)
        .map(({ id, name, danger, bulletin: { issuedAt } }) => (
          <RegionRow
            key={id}
            name={name}
            danger={danger}
            onOpen={() => navigation.navigate("Bulletin", { id, issuedAt })}
          />
        ))}
    </Card>
  );
}
