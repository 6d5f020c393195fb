import { metresPerDegree } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { pointAt } from "@gratweg/core/guidance/course/manoeuvres";
import { pointerToRoute } from "@gratweg/core/guidance/engine/progress";
import { lastIndexAtMost } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { TourProps } from "@/components/guidance/tour-props";
import { useTravelHeading } from "@/hooks/guidance/useTravelHeading";
import { COLORS, DIAL } from "../../kit/look";

const WALKER = { x: DIAL / 2, y: 154 };
/** How much of the dial lies between the walker and the sign, and how much of the way it shows. */
const AHEAD = { points: 60, atLeastM: 120, seconds: 45 };
const STROKE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** The route and the walked track, with the direction of travel up. Off the route, it widens until the route shows. */
export function TourLine({ tour }: TourProps): ReactElement | null {
  const { t } = useTranslation("watch");
  const headingDeg = useTravelHeading(tour);
  const { course, track } = tour;
  const { position, guidance } = tour.state;
  if (!position) return null;

  const { status, alongM, speedMs } = guidance;
  const isAway = status === "approaching" || status === "offRoute" || status === "returning";
  const pointer = course && isAway ? pointerToRoute(course, guidance, position) : null;
  const centre = course && status === "onRoute" ? pointAt(course, alongM) : position;
  const scale = AHEAD.points / Math.max(AHEAD.atLeastM, speedMs * AHEAD.seconds, 1.5 * (pointer?.distanceM ?? 0));
  const path = (line: readonly Point[]): string => pathInSight(line, centre, scale);
  const ahead = course && [
    pointAt(course, alongM),
    ...course.plan.geometry.slice(lastIndexAtMost(course.timeline.distancesM, alongM) + 1),
  ];

  return (
    <View role="img" aria-label={t("tour.line")} style={StyleSheet.absoluteFill}>
      <Svg width={DIAL} height={DIAL} viewBox={`${-WALKER.x} ${-WALKER.y} ${DIAL} ${DIAL}`}>
        <G transform={`rotate(${-(headingDeg ?? 0)})`}>
          {course && <Path {...STROKE} d={path(course.plan.geometry)} stroke={COLORS.outlineVariant} strokeWidth={5} />}
          <Path {...STROKE} d={path(track)} stroke={COLORS.primary} strokeWidth={1.5} />
          {ahead && <Path {...STROKE} d={path(ahead)} stroke={COLORS.route} strokeWidth={5} />}
          {pointer && (
            <Path
              {...STROKE}
              d={path([centre, pointer.point])}
              stroke={COLORS.accent}
              strokeWidth={2}
              strokeDasharray="2 5"
            />
          )}
        </G>
        <G fill={COLORS.onSurface} stroke={COLORS.background} strokeWidth={2} strokeLinejoin="round">
          {headingDeg === null ? <Circle r={7} /> : <Path d="M0-12 9 10 0 5-9 10Z" />}
        </G>
      </Svg>
    </View>
  );
}

/** Only the steps that can touch the dial: a day's line has thousands. */
function pathInSight(line: readonly Point[], centre: Point, pointsPerM: number): string {
  const metres = metresPerDegree(centre.lat);
  const x = ({ lon }: Point): number => (lon - centre.lon) * metres.lon * pointsPerM;
  const y = ({ lat }: Point): number => (centre.lat - lat) * metres.lat * pointsPerM;
  const at = (point: Point): string => `${x(point).toFixed(1)} ${y(point).toFixed(1)}`;
  const spansDial = (from: number, to: number): boolean => Math.min(from, to) < DIAL && Math.max(from, to) > -DIAL;

  let path = "";
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1]!, line[index]!];
    if (spansDial(x(from), x(to)) && spansDial(y(from), y(to))) path += `M${at(from)}L${at(to)}`;
  }
  return path;
}
