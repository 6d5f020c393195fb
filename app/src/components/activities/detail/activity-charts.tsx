import { lastIndexAtMost } from "@gratweg/core/math/interpolate";
import { useAtom } from "jotai";
import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { activityCursorAtom } from "@/atoms/activities/cursor-atom";
import { Card } from "@/components/layout/card";
import { ElevationProfile } from "@/components/routes/elevation/elevation-profile";
import type { ProfileMark } from "@/components/routes/elevation/profile-parts";
import { distanceAt } from "@/hooks/activities/useCourse";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import type { ActivityProps } from "./activity-props";
import { HeartChart } from "./heart-chart";

export function ActivityCharts({ activity, course }: ActivityProps): ReactElement | null {
  const { t } = useTranslation("activities");
  const { colors, tones } = useTheme();
  const format = useFormat().inZone(activity.timeZone);
  const { track, distancesM } = course;
  const [cursorM, setCursorM] = useAtom(activityCursorAtom);
  useEffect(() => () => setCursorM(null), [setCursorM]);

  const tints = useMemo(
    () => [
      { atM: 0, color: colors.primary },
      { atM: 1, color: colors.primary },
    ],
    [colors],
  );
  const marks = useMemo(
    () =>
      activity.summits.map(({ reachedAt }): ProfileMark => ({
        atM: distanceAt(course, reachedAt),
        symbol: "image-filter-hdr",
        colors: tones.good,
      })),
    [activity.summits, course, tones],
  );
  if (activity.distanceM === 0) return null;

  function describe(atM: number): string[] {
    const { time, hr } = track[lastIndexAtMost(distancesM, atM)]!;
    return [...(hr === null ? [] : [t("bpm", { rate: hr })]), format.clock(time)];
  }

  return (
    <Card>
      <ElevationProfile
        line={track}
        distancesM={distancesM}
        height={88}
        tints={tints}
        marks={marks}
        cursorM={cursorM}
        onScrub={setCursorM}
        describe={describe}
      >
        {(width) => activity.avgHr !== null && <HeartChart course={course} width={width} cursorM={cursorM} />}
      </ElevationProfile>
    </Card>
  );
}
