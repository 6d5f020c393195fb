import { dangerAt } from "@gratweg/core/conditions/avalanche";
import { regionAt } from "@gratweg/core/conditions/region-at";
import { listAvalancheRegions } from "@gratweg/core/contract/avalanche";
import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { useNavigation } from "@react-navigation/native";
import { sort } from "d3-array";
import { differenceInDays } from "date-fns/differenceInDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONDITIONS_REFRESH } from "@/api/conditions";
import { Card } from "@/components/layout/card";
import { Notice } from "@/components/status/notice";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useConditionSources } from "@/hooks/conditions/useConditionSources";
import { useNow } from "@/hooks/useNow";
import { RegionRow } from "./region-row";

const AROUND_M = 100;
const MOST_REGIONS = 3;
const ANSWERS_KEPT = 6;
/** After a longer silence the season is taken to be over. */
const SEASON_ENDS_AFTER_DAYS = 14;

interface Props {
  place: Point;
  /** Where one may go from there. */
  goals?: { place: Point }[];
  /** Left out, it is now. */
  at?: string;
}

/** The avalanche danger in the regions of a place and its goals, worst first, during the season. */
export function DangerHere({ place, goals = [], at }: Props): ReactElement | null {
  const { t } = useTranslation("conditions");
  const navigation = useNavigation();
  const now = useNow();
  const points = [place, ...goals.map((goal) => goal.place)];
  const [west, south, east, north] = growBounds(boundsOf(points), AROUND_M);
  const { data, error } = useApiQuery(
    listAvalancheRegions,
    { west, south, east, north },
    { ...CONDITIONS_REFRESH, keep: ANSWERS_KEPT },
  );
  const sources = useConditionSources().data?.items;
  const isInSeason = (time: string): boolean => differenceInDays(now, time) < SEASON_ENDS_AFTER_DAYS;

  if (error && !data) {
    const mayBeIssued = sources?.some(({ kind, dataAt }) => kind === "avalanche" && isInSeason(dataAt)) ?? true;
    return mayBeIssued ? <Notice tone="neutral" icon="help-circle-outline" message={t("dangerNotLoaded")} /> : null;
  }

  const regions = new Set(points.flatMap((point) => regionAt(data?.items ?? [], point) ?? []));
  const rated = [...regions].flatMap(({ id, name, bulletins }) => {
    const danger = dangerAt(bulletins, new Date(at ?? now), now);
    return danger.bulletin && isInSeason(danger.bulletin.validTo)
      ? { id, name, danger, bulletin: danger.bulletin }
      : [];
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
